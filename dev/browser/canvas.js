export const drawToCanvas = (source, width, height) => {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas;
};

/** `format` is 'jpg' or 'png', and `quality` is 0–100. */
export const encodeCanvas = async (canvas, { format, quality = 100 }) => {
  const blob = await canvas.convertToBlob({
    type: format === 'png' ? 'image/png' : 'image/jpeg',
    quality: quality / 100,
  });
  return new Uint8Array(await blob.arrayBuffer());
};
