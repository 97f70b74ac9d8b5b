import { useAccountServices } from '../context/AccountProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

export const usePriceList = () =>
  useDatabaseQuery(
    ['priceList'],
    useAccountServices().priceListService.listItems,
  );
