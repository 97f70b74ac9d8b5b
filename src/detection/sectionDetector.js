import { outlineSections } from './sectionOutlines';
import { locateWheel } from './wheelLocator';

// At this size a wheel that spans a quarter of the photo still fills the crop.
const MAX_PHOTO_SIDE = 640;

const toFraction = (value, extent) => Math.min(Math.max(value / extent, 0), 1);

const normalizeOutline = (outline, photo) =>
  outline.map(polygon =>
    polygon.map(({ x, y }) => ({
      x: toFraction(x, photo.width),
      y: toFraction(y, photo.height),
    })),
  );

/**
 * `detect(photoUri)` resolves the sections of the photo's largest wheel as
 * [{section, confidence, outline}], or [] if it shows none. An outline is a list
 * of closed polygons of {x, y} in 0..1, filled with the even-odd rule.
 */
export const createSectionDetector = ({ images, segmentationModel }) => ({
  detect: async photoUri => {
    const photo = await images.readPixels(photoUri, {
      maxSide: MAX_PHOTO_SIDE,
    });
    const wheel = await locateWheel(segmentationModel, photo);
    if (!wheel) {
      return [];
    }
    return outlineSections(wheel).map(({ section, confidence, outline }) => ({
      section,
      confidence,
      outline: normalizeOutline(outline, photo),
    }));
  },
});
