import { useIsFocused } from '@react-navigation/native';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAccountServices } from '../context/AccountProvider';
import { useAdapters } from '../context/ServicesProvider';
import { UserError } from '../domain/errors';
import { addPhoto } from '../domain/quoteEdits';
import { getBackoffDelayMs } from '../utils/backoff';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useQuoteDraft } from './useQuoteDraft';

const DOWNLOAD_BACKOFF = { initialDelayMs: 2000, maxDelayMs: 60000 };

/** Gives the `<Image>` URL of `photo`; `uri` is null while loading and for an unavailable file. */
export const usePhotoUri = photo => {
  const { photoService } = useAccountServices();
  const { files, network } = useAdapters();

  const loadDisplayUri = async () => {
    const fileUri = await photoService.getFileUri(photo);
    return fileUri && files.getDisplayUri(fileUri);
  };

  const { data, isLoading, refetch } = useQuery({
    queryKey: ['photoUri', photo?.id],
    queryFn: photo ? loadDisplayUri : skipToken,
    subscribed: useIsFocused(),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    // A quote can arrive from another phone before that phone has uploaded its photos.
    refetchInterval: ({ state }) =>
      !state.data && getBackoffDelayMs(state.dataUpdateCount, DOWNLOAD_BACKOFF),
  });

  const handleNetworkChange = useEffectEvent(isOnline => {
    if (isOnline && data === null) {
      refetch();
    }
  });
  useEffect(
    () => network.subscribe(isOnline => handleNetworkChange(isOnline)),
    [network],
  );

  return { uri: data ?? null, isLoading };
};

/** Gives 'pending', 'uploaded' or 'failed', or undefined while loading. An unsaved photo is pending. */
export const useUploadState = photoId => {
  const { photoService } = useAccountServices();
  return useDatabaseQuery(
    ['uploadState', photoId],
    async () => (await photoService.getUploadState(photoId)) ?? 'pending',
  ).data;
};

export const useRetryUpload = () => {
  const { photoService } = useAccountServices();
  return useMutation({ mutationFn: photoService.retryUpload });
};

/** Returns a function that opens the gallery and gives `{ uri }`, or null when canceled. */
export const usePickImage = () => {
  const { imagePicker } = useAdapters();
  return () =>
    imagePicker.pickImage().catch(() => {
      throw new UserError('photos:gallery_failed');
    });
};

/** A mutation that stores the image at `{ uri }` and adds it to a draft, or to one of its lines. */
export const useAttachPhoto = (quoteId, lineItemId) => {
  const { photoService } = useAccountServices();
  const { updateQuote } = useQuoteDraft(quoteId);
  return useMutation({
    mutationFn: async ({ uri }) => {
      const photo = await photoService.importPhoto(uri);
      updateQuote(quote => addPhoto(quote, photo, lineItemId));
    },
  });
};

/** A mutation that stores an upright copy of the image at `{ uri }` and gives its photo reference. */
export const useImportPhoto = () => {
  const { photoService } = useAccountServices();
  return useMutation({
    mutationFn: ({ uri }) => photoService.importPhoto(uri),
  });
};
