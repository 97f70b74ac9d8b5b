import { CELL_COUNT, INPUT_SIZE, PADDING_VALUE } from './modelFormat';

const BYTES_PER_PIXEL = 4;
const SAMPLE_SCALE = 1 / (4 * 255);

/**
 * Returns the range of cells along one axis that lie on the photo, and for each
 * cell the byte offsets of the pixels at one and three quarters of its extent.
 */
const planAxis = ({ start, extent, pixelCount, byteStride }) => {
  const cellSize = extent / INPUT_SIZE;
  const listOffsets = fraction =>
    Array.from({ length: INPUT_SIZE }, (_, cell) => {
      const pixel = Math.floor(start + (cell + fraction) * cellSize);
      return Math.min(Math.max(pixel, 0), pixelCount - 1) * byteStride;
    });
  return {
    firstCell: Math.max(Math.round(-start / cellSize), 0),
    endCell: Math.min(Math.round((pixelCount - start) / cellSize), INPUT_SIZE),
    nearOffsets: listOffsets(0.25),
    farOffsets: listOffsets(0.75),
  };
};

/** Resamples `region` of `photo` to interleaved RGB in 0..1, four samples a cell. */
export const buildModelInput = (photo, region) => {
  if (photo.pixelFormat.length !== BYTES_PER_PIXEL) {
    throw new Error(`Unsupported pixelFormat "${photo.pixelFormat}"`);
  }
  const [red, green, blue] = ['R', 'G', 'B'].map(channel =>
    photo.data.subarray(photo.pixelFormat.indexOf(channel)),
  );
  const { firstCell, endCell, nearOffsets, farOffsets } = planAxis({
    start: region.left,
    extent: region.width,
    pixelCount: photo.width,
    byteStride: BYTES_PER_PIXEL,
  });
  const rows = planAxis({
    start: region.top,
    extent: region.height,
    pixelCount: photo.height,
    byteStride: photo.width * BYTES_PER_PIXEL,
  });

  const input = new Float32Array(CELL_COUNT * 3).fill(PADDING_VALUE);
  for (let row = rows.firstCell; row < rows.endCell; row++) {
    const upper = rows.nearOffsets[row];
    const lower = rows.farOffsets[row];
    let index = (row * INPUT_SIZE + firstCell) * 3;
    // Hermes has no JIT, so this loop avoids function calls.
    for (let column = firstCell; column < endCell; column++) {
      const left = nearOffsets[column];
      const right = farOffsets[column];
      const a = upper + left;
      const b = upper + right;
      const c = lower + left;
      const d = lower + right;
      input[index++] = (red[a] + red[b] + red[c] + red[d]) * SAMPLE_SCALE;
      input[index++] =
        (green[a] + green[b] + green[c] + green[d]) * SAMPLE_SCALE;
      input[index++] = (blue[a] + blue[b] + blue[c] + blue[d]) * SAMPLE_SCALE;
    }
  }
  return input;
};
