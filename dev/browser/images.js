import { drawToCanvas, encodeCanvas } from './canvas';

export const createBrowserImages = files => {
  // createImageBitmap applies the EXIF orientation.
  const readDownscaled = async (uri, maxSide) => {
    const bytes = await files.readBytes(uri);
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
    return drawToCanvas(
      bitmap,
      Math.max(1, Math.round(bitmap.width * scale)),
      Math.max(1, Math.round(bitmap.height * scale)),
    );
  };

  return {
    async saveResized(sourceUri, targetUri, { maxSide, format, quality }) {
      const canvas = await readDownscaled(sourceUri, maxSide);
      const bytes = await encodeCanvas(canvas, { format, quality });
      await files.writeBytes(targetUri, bytes);
      return { width: canvas.width, height: canvas.height };
    },
    async readPixels(uri, { maxSide }) {
      const canvas = await readDownscaled(uri, maxSide);
      const { width, height } = canvas;
      const image = canvas.getContext('2d').getImageData(0, 0, width, height);
      const data = new Uint8Array(image.data.buffer);
      return { data, width, height, pixelFormat: 'RGBA' };
    },
  };
};
