import { useAccountServices } from '../context/AccountProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Gives the reason why one of `photos` failed to upload, if any did. */
export const useUploadFailureReason = photos => {
  const { photoService } = useAccountServices();
  const photoIds = photos.map(({ id }) => id);
  return useDatabaseQuery(['uploadFailureReason', photoIds], () =>
    photoService.findFailureReason(photoIds),
  ).data;
};
