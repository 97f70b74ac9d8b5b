import { useAccountServices } from '../context/AccountProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useRecentColors = () =>
  useDatabaseQuery(
    ['recentColors'],
    useAccountServices().colorService.listRecentColors,
  );
