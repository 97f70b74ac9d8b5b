import { seedQuote } from '../../dev/seed/seedQuote';
import { writeTestImage } from './testImages';

/** Creates a quote with `photoCount` imported photos. Other options go to `seedQuote`. */
export const seedPhotoQuote = async (
  services,
  adapters,
  { photoCount = 1, ...quoteOptions } = {},
) => {
  const photos = [];
  while (photos.length < photoCount) {
    const sourceUri = await writeTestImage(adapters.files);
    const photo = await services.photoService.importPhoto(sourceUri);
    photos.push({ ...photo, lineItemId: null });
  }
  return seedQuote(services, { ...quoteOptions, photos });
};
