import { useIsFocused } from '@react-navigation/native';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountServices } from '../context/AccountProvider';
import { useAdapters } from '../context/ServicesProvider';
import { getBackoffDelayMs } from '../utils/backoff';

const DOWNLOAD_BACKOFF = { initialDelayMs: 2000, maxDelayMs: 60000 };
const UNAVAILABLE_PHOTO_FILTER = {
  queryKey: ['photoUri'],
  type: 'active',
  predicate: ({ state }) => state.data === null,
};

/** `urisById` holds the `<Image>` URL of each photo, or null while loading and for an unavailable file. */
export const usePhotoUris = photos => {
  const { photoService } = useAccountServices();
  const { files, network } = useAdapters();
  const queryClient = useQueryClient();

  const loadDisplayUri = async photo => {
    const fileUri = await photoService.getFileUri(photo);
    return fileUri && files.getDisplayUri(fileUri);
  };

  useEffect(
    () =>
      network.subscribe(
        isOnline =>
          isOnline && queryClient.refetchQueries(UNAVAILABLE_PHOTO_FILTER),
      ),
    [network, queryClient],
  );

  return useQueries({
    subscribed: useIsFocused(),
    queries: photos.map(photo => ({
      queryKey: ['photoUri', photo.id],
      queryFn: () => loadDisplayUri(photo),
      staleTime: ({ state }) => (state.data ? Infinity : 0),
      // A quote can arrive from another phone before that phone has uploaded its photos.
      refetchInterval: ({ state }) =>
        !state.data &&
        getBackoffDelayMs(state.dataUpdateCount, DOWNLOAD_BACKOFF),
    })),
    combine: results => ({
      urisById: Object.fromEntries(
        photos.map(({ id }, index) => [id, results[index]?.data ?? null]),
      ),
      isLoading: results.some(({ isLoading }) => isLoading),
    }),
  });
};
