import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

// Every committed write invalidates the 'database' key. Only the focused screen reads again at
// once; the others do when they regain focus.

const selectItems = ({ pages }) => pages.flatMap(page => page.items);

export const useDatabaseQuery = (key, queryFn, options) =>
  useQuery({
    queryKey: ['database', ...key],
    queryFn,
    subscribed: useIsFocused(),
    ...options,
  });

/** `fetchPage({cursor})` resolves `{items, nextCursor}`. The result's `data` is one flat list. */
export const usePagedDatabaseQuery = (key, fetchPage) =>
  useInfiniteQuery({
    queryKey: ['database', ...key],
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
