import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';

const BYTES_PER_PIXEL = 4;
const PNG_SIGNATURE_START = 0x89;
const OPAQUE_GRAY = Buffer.from([128, 128, 128, 255]);

const encodeImage = (image, { format, quality = 80 }) =>
  format === 'png'
    ? PNG.sync.write(image, { filterType: 0 })
    : jpeg.encode(image, quality).data;

/** Gives `{ data, width, height }` in RGBA, or throws for any other format. */
export const decodeImage = bytes =>
  bytes[0] === PNG_SIGNATURE_START
    ? PNG.sync.read(Buffer.from(bytes))
    : jpeg.decode(bytes);

export const encodeTestImage = ({
  width = 64,
  height = 48,
  format = 'jpg',
} = {}) => {
  const data = Buffer.alloc(width * height * BYTES_PER_PIXEL, OPAQUE_GRAY);
  return encodeImage({ data, width, height }, { format });
};

/** Writes a gray image to a temporary file and resolves its URI. */
export const writeTestImage = (files, options = {}) =>
  files.writeTemporaryFile(
    `image.${options.format ?? 'jpg'}`,
    encodeTestImage(options),
  );

// Nearest-neighbor sampling, synchronous so that it runs under fake timers.
const downscaleImage = (image, maxSide) => {
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const sourcePixels = new Uint32Array(new Uint8Array(image.data).buffer);
  const pixels = new Uint32Array(width * height).map((_, index) => {
    const column = Math.floor((index % width) / scale);
    const row = Math.floor(Math.floor(index / width) / scale);
    return sourcePixels[row * image.width + column];
  });
  return { data: Buffer.from(pixels.buffer), width, height };
};

export const createTestImages = files => {
  const readDownscaled = async (uri, maxSide) =>
    downscaleImage(decodeImage(await files.readBytes(uri)), maxSide);

  return {
    async saveResized(sourceUri, targetUri, { maxSide, format, quality }) {
      const image = await readDownscaled(sourceUri, maxSide);
      await files.writeBytes(
        targetUri,
        encodeImage(image, { format, quality }),
      );
      return { width: image.width, height: image.height };
    },
    async readPixels(uri, { maxSide }) {
      const { data, width, height } = await readDownscaled(uri, maxSide);
      return { data: new Uint8Array(data), width, height, pixelFormat: 'RGBA' };
    },
  };
};
