import { useQuery } from '@tanstack/react-query';

import { useAccountServices } from '../context/AccountProvider';
import { useAdapters } from '../context/ServicesProvider';

const NO_URIS = {};

/** `imageUris` maps the id of the document's logo and of each photo to its URL, or to null. */
export const useDocumentImageUris = ({ logo, photos }) => {
  const { photoService } = useAccountServices();
  const { files } = useAdapters();
  const images = [logo, ...photos.items].filter(Boolean);

  const loadEntry = async image => {
    const fileUri = await photoService.getFileUri(image);
    return [image.id, fileUri && (await files.getDisplayUri(fileUri))];
  };

  const { data = NO_URIS, isLoading } = useQuery({
    queryKey: ['documentImageUris', images.map(({ id }) => id)],
    queryFn: async () =>
      Object.fromEntries(await Promise.all(images.map(loadEntry))),
    enabled: images.length > 0,
  });
  return { imageUris: data, isLoading };
};
