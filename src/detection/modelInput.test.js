import { INPUT_SIZE, PADDING_VALUE } from './modelFormat';
import { buildModelInput } from './modelInput';
import { getOverviewRegion } from './regions';

const MIDDLE = INPUT_SIZE / 2;

const buildPhoto = ({ width, height, pixelFormat = 'RGBA', getPixel }) => {
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    data.set(getPixel(index % width), index * 4);
  }
  return { data, width, height, pixelFormat };
};

const readCell = (input, column, row) => {
  const start = (row * INPUT_SIZE + column) * 3;
  return Array.from(input.subarray(start, start + 3));
};

describe('buildModelInput', () => {
  it.each([
    ['RGBA', [255, 51, 0, 7]],
    ['BGRA', [0, 51, 255, 7]],
    ['ARGB', [7, 255, 51, 0]],
    ['ABGR', [7, 0, 51, 255]],
  ])('converts %s pixels to RGB in 0..1', (pixelFormat, pixel) => {
    const getPixel = () => pixel;
    const photo = buildPhoto({ width: 4, height: 4, pixelFormat, getPixel });

    const input = buildModelInput(photo, getOverviewRegion(photo));

    const lastCell = readCell(input, INPUT_SIZE - 1, INPUT_SIZE - 1);
    expect(lastCell).toEqual([1, expect.closeTo(0.2), 0]);
  });

  it('rejects a pixel format without four channels', () => {
    const getPixel = () => [0, 0, 0];
    const photo = buildPhoto({
      width: 4,
      height: 4,
      pixelFormat: 'RGB',
      getPixel,
    });

    expect(() => buildModelInput(photo, getOverviewRegion(photo))).toThrow(
      'pixelFormat "RGB"',
    );
  });

  it('pads the part of the region that lies outside the photo', () => {
    const getPixel = () => [0, 0, 0, 255];
    const photo = buildPhoto({ width: 8, height: 4, getPixel });

    const input = buildModelInput(photo, getOverviewRegion(photo));

    const firstPhotoRow = INPUT_SIZE / 4;
    expect(readCell(input, MIDDLE, firstPhotoRow - 1)[0]).toBe(PADDING_VALUE);
    expect(readCell(input, MIDDLE, firstPhotoRow)[0]).toBe(0);
  });

  it('averages the pixels of a cell when it downsamples', () => {
    const side = 2 * INPUT_SIZE;
    const getPixel = x => [(x % 2) * 102, 0, 0, 255];
    const photo = buildPhoto({ width: side, height: side, getPixel });

    const input = buildModelInput(photo, getOverviewRegion(photo));

    expect(readCell(input, MIDDLE, MIDDLE)[0]).toBeCloseTo(0.2);
  });
});
