import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { readExifOrientation } from './exifOrientation';
import { toFilePath } from './fileUri';

// By EXIF orientation: a clockwise rotation, then a horizontal mirror.
const ORIENTATION_TRANSFORMS = {
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90, isMirrored: false },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270, isMirrored: false },
};

const calculateFittedSize = ({ width, height }, maxSide) => {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

const createResizeStep = (source, maxSide) => {
  const { width, height } = calculateFittedSize(source, maxSide);
  return image => image.resizeAsync(width, height);
};

/**
 * Android scales bilinearly, which aliases thin spokes and lettering below half
 * size, so no step reduces by more than half. It also ignores EXIF orientation.
 */
const buildAndroidSteps = (source, maxSide, orientation) => {
  const longSide = Math.max(source.width, source.height);
  const steps = [createResizeStep(source, maxSide)];
  for (let side = maxSide * 2; side < longSide; side *= 2) {
    steps.unshift(createResizeStep(source, side));
  }

  const { degrees, isMirrored } = ORIENTATION_TRANSFORMS[orientation] ?? {};
  if (degrees) {
    steps.push(image => image.rotateAsync(degrees));
  }
  if (isMirrored) {
    steps.push(image => image.mirrorHorizontallyAsync());
  }
  return steps;
};

// On iOS a resize also makes the pixels upright, so it runs even at full size.
const buildSteps = async (source, uri, maxSide) =>
  Platform.OS === 'ios'
    ? [createResizeStep(source, maxSide)]
    : buildAndroidSteps(source, maxSide, await readExifOrientation(uri));

/**
 * Passes an upright image of at most maxSide pixels to consumeImage. A step can
 * share its input's bitmap, so no image is disposed before the end.
 */
const processUprightImage = async (uri, maxSide, consumeImage) => {
  let image = await Images.loadFromFileAsync(toFilePath(uri));
  const allocatedImages = [image];
  try {
    for (const applyStep of await buildSteps(image, uri, maxSide)) {
      image = await applyStep(image);
      allocatedImages.push(image);
    }
    return await consumeImage(image);
  } finally {
    allocatedImages.forEach(allocatedImage => allocatedImage.dispose());
  }
};

export const images = {
  saveResized: (sourceUri, targetUri, { maxSide, format, quality }) =>
    processUprightImage(sourceUri, maxSide, async image => {
      await image.saveToFileAsync(toFilePath(targetUri), format, quality);
      return { width: image.width, height: image.height };
    }),

  readPixels: (uri, { maxSide }) =>
    processUprightImage(uri, maxSide, async image => {
      const { buffer, width, height, pixelFormat } =
        await image.toRawPixelDataAsync();
      return { data: new Uint8Array(buffer), width, height, pixelFormat };
    }),
};
