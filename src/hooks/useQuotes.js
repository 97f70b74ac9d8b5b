import { useAccountServices } from '../context/AccountProvider';
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

/** `filters`: searchText, status, fromDate, toDate, customerId. */
export const useQuotes = filters => {
  const { quoteService } = useAccountServices();
  return usePagedDatabaseQuery(['quotes', filters], page =>
    quoteService.listQuotes(filters, page),
  );
};

/** `data` is null for a deleted quote. A draft's snapshot follows today's date. */
export const useQuoteDetails = quoteId => {
  const { quoteService } = useAccountServices();
  return useDatabaseQuery(['quoteDetails', quoteId, useToday()], () =>
    quoteService.getQuoteDetails(quoteId),
  );
};
