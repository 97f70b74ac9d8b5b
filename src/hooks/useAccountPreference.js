import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../context/ServicesProvider';
import {
  readAccountPreferences,
  writeAccountPreferences,
} from '../services/accountPreferences';
import { useSession } from './useSession';

const QUERY_KEY = ['accountPreferences'];

/** Like `useState`, but stored on this device for the signed-in account. The value is undefined while it loads. */
export const useAccountPreference = (name, defaultValue) => {
  const { preferences } = useAdapters();
  const { account } = useSession();
  const queryClient = useQueryClient();

  const { data: values, isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readAccountPreferences(preferences, account.id),
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const { mutate: setValue } = useMutation({
    // Mutations in one scope run in order, so none overwrites another's value.
    scope: { id: 'accountPreferences' },
    onMutate: value => {
      queryClient.setQueryData(QUERY_KEY, current => ({
        ...current,
        [name]: value,
      }));
    },
    mutationFn: () =>
      writeAccountPreferences(
        preferences,
        account.id,
        queryClient.getQueryData(QUERY_KEY),
      ),
  });

  return [isPending ? undefined : values?.[name] ?? defaultValue, setValue];
};
