import { useMutation } from '@tanstack/react-query';

import { useAccountServices } from '../context/AccountProvider';
import { useAdapters } from '../context/ServicesProvider';
import { UserError } from '../domain/errors';
import { addPhoto } from '../domain/quoteEdits';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePhotoUris } from './usePhotoUris';
import { useQuoteDraft } from './useQuoteDraft';

/** Gives the `<Image>` URL of `photo`; `uri` is null while loading and for an unavailable file. */
export const usePhotoUri = photo => {
  const { urisById, isLoading } = usePhotoUris(photo ? [photo] : []);
  return { uri: urisById[photo?.id] ?? null, isLoading };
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
