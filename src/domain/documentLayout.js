import { UserError } from './errors';

const IMAGE_WIDTH_PX = 1080;
// Taller views can capture blank: many phones limit a texture to 8,192 px.
const MAX_IMAGE_HEIGHT_PX = 8000;

const PAGE_MARGIN_POINTS = 40;
const A4_PAGE = { pageWidth: 595, pageHeight: 842 };
const LETTER_PAGE = { pageWidth: 612, pageHeight: 792 };
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The PDF's page size and margin, in points. */
export const getPageLayout = country => ({
  ...(LETTER_COUNTRIES.includes(country) ? LETTER_PAGE : A4_PAGE),
  margin: PAGE_MARGIN_POINTS,
});

/** The pixel size of the image of a document view that measures `width` × `height`. */
export const calculateImageSize = ({ width, height }) => {
  const imageHeight = Math.round((IMAGE_WIDTH_PX * height) / width);
  if (imageHeight > MAX_IMAGE_HEIGHT_PX) {
    throw new UserError('document:image_too_tall', { imageHeight });
  }
  return { width: IMAGE_WIDTH_PX, height: imageHeight };
};

/** The largest size with the proportions of `image` that fits in `bounds`. */
export const fitImage = (image, bounds) => {
  const scale = Math.min(
    bounds.width / image.width,
    bounds.height / image.height,
  );
  return { width: image.width * scale, height: image.height * scale };
};
