import { usePhotoUris } from './usePhotoUris';

/** `imageUris` maps the id of the document's logo and of each photo to its URL, or to null. */
export const useDocumentImageUris = ({ logo, photos }) => {
  const { urisById, isLoading } = usePhotoUris(
    [logo, ...photos.items].filter(Boolean),
  );
  return { imageUris: urisById, isLoading };
};
