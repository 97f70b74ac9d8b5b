import { useAccountServices } from '../context/AccountProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useShop = () =>
  useDatabaseQuery(['shop'], useAccountServices().shopService.getShop);
