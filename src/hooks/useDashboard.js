import { keepPreviousData } from '@tanstack/react-query';

import { useAccountServices } from '../context/AccountProvider';
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

export const useDashboard = period => {
  const { dashboardService } = useAccountServices();
  return useDatabaseQuery(
    ['dashboard', period, useToday()],
    () => dashboardService.getDashboard(period),
    { enabled: period !== undefined, placeholderData: keepPreviousData },
  );
};

export const useFollowUps = () =>
  usePagedDatabaseQuery(
    ['followUps', useToday()],
    useAccountServices().dashboardService.listFollowUps,
  );
