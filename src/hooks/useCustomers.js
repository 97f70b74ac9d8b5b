import { keepPreviousData } from '@tanstack/react-query';

import { useAccountServices } from '../context/AccountProvider';
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery';

/** `filters`: searchText, archived. */
export const useCustomers = filters => {
  const { customerService } = useAccountServices();
  return usePagedDatabaseQuery(['customers', filters], page =>
    customerService.listCustomers(filters, page),
  );
};

export const useRecentCustomers = () =>
  useDatabaseQuery(
    ['recentCustomers'],
    useAccountServices().customerService.listRecentCustomers,
  );

/** `data` is null without `customerId` and for a deleted customer. */
export const useCustomer = (customerId = null) => {
  const { customerService } = useAccountServices();
  return useDatabaseQuery(['customer', customerId], () =>
    customerService.getCustomer(customerId),
  );
};

/** `contact`: phone, email, excludedId. The previous match stays while the next one loads. */
export const useMatchingCustomer = contact => {
  const { customerService } = useAccountServices();
  return useDatabaseQuery(
    ['matchingCustomer', contact],
    () => customerService.findMatchingCustomer(contact),
    { placeholderData: keepPreviousData },
  );
};
