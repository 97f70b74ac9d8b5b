import { Images } from 'react-native-nitro-image';

import { disk } from '../../tests/support/native/reactNativeFs';
import { setPlatform } from '../../tests/support/native/setPlatform';
import { images } from './images';

jest.mock('react-native-fs', () =>
  require('../../tests/support/native/reactNativeFs'),
);
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const SOURCE_URI = 'file:///tmp/source.jpg';
const TARGET_URI = 'file:///photos/target.jpg';
const SAVE_OPTIONS = { maxSide: 2048, format: 'jpg', quality: 85 };
const SAVE_OPERATION = 'save /photos/target.jpg jpg 85';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const JPEG_WITHOUT_EXIF = Buffer.from(
  'ffd8ffe000104a46494600010100000100010000ffd9',
  'hex',
);

const buildJpeg = orientation =>
  Buffer.from(
    [
      'ffd8', // Start of image
      'ffe10022457869660000', // EXIF segment header
      '4d4d002a000000080001', // Big-endian TIFF header, one entry
      `0112000300000001000${orientation}0000`, // Orientation entry
      '00000000ffd9', // No further entries, end of image
    ].join(''),
    'hex',
  );

let operations;
let liveImageCount;

const createImage = (width, height, pixelFormat) => {
  const deriveImage = (operation, newWidth, newHeight) => {
    operations.push(operation);
    return createImage(newWidth, newHeight, pixelFormat);
  };
  liveImageCount += 1;

  return {
    width,
    height,
    resizeAsync: async (newWidth, newHeight) =>
      deriveImage(`resize ${newWidth}x${newHeight}`, newWidth, newHeight),
    rotateAsync: async degrees =>
      degrees === 180
        ? deriveImage('rotate 180', width, height)
        : deriveImage(`rotate ${degrees}`, height, width),
    mirrorHorizontallyAsync: async () => deriveImage('mirror', width, height),
    saveToFileAsync: async (path, format, quality) => {
      operations.push(`save ${path} ${format} ${quality}`);
    },
    toRawPixelDataAsync: async () => ({
      buffer: new ArrayBuffer(width * height * 4),
      width,
      height,
      pixelFormat,
    }),
    dispose: () => {
      liveImageCount -= 1;
    },
  };
};

const addSource = ({
  width = 4000,
  height = 3000,
  bytes = buildJpeg(1),
  pixelFormat = 'RGBA',
} = {}) => {
  disk.addFile('/tmp/source.jpg', bytes);
  const image = createImage(width, height, pixelFormat);
  Images.loadFromFileAsync.mockResolvedValue(image);
  return image;
};

const saveSource = () =>
  images.saveResized(SOURCE_URI, TARGET_URI, SAVE_OPTIONS);

beforeEach(() => {
  operations = [];
  liveImageCount = 0;
});

describe.each([
  ['ios', 'BGRA'],
  ['android', 'RGBA'],
])('images on %s', (platform, pixelFormat) => {
  setPlatform(platform);

  it('reduces the long side to maxSide in proportion', async () => {
    addSource();

    expect(await saveSource()).toEqual({ width: 2048, height: 1536 });
  });

  it('does not enlarge a small image', async () => {
    addSource({ width: 300, height: 200 });

    expect(await saveSource()).toEqual({ width: 300, height: 200 });
  });

  it('keeps at least one pixel on the short side', async () => {
    addSource({ width: 9000, height: 1 });

    expect(await saveSource()).toEqual({ width: 2048, height: 1 });
  });

  it('reads pixels in the byte order of the platform', async () => {
    addSource({ pixelFormat });

    expect(await images.readPixels(SOURCE_URI, { maxSide: 4 })).toEqual({
      data: new Uint8Array(4 * 3 * 4),
      width: 4,
      height: 3,
      pixelFormat,
    });
  });

  it('rejects an unreadable file', async () => {
    Images.loadFromFileAsync.mockRejectedValue(
      new Error('Failed to load Image from file!'),
    );

    await expect(saveSource()).rejects.toThrow('Failed to load Image');
  });

  it('disposes every image after saving', async () => {
    addSource({ bytes: buildJpeg(5) });

    await saveSource();

    expect(liveImageCount).toBe(0);
  });

  it('disposes the source when a resize fails', async () => {
    jest
      .spyOn(addSource(), 'resizeAsync')
      .mockRejectedValue(new Error('OutOfMemoryError'));

    await expect(saveSource()).rejects.toThrow('OutOfMemoryError');
    expect(liveImageCount).toBe(0);
  });
});

describe('image processing on ios', () => {
  setPlatform('ios');

  it('makes a small sideways photo upright with a resize alone', async () => {
    addSource({ width: 300, height: 400, bytes: buildJpeg(6) });

    await saveSource();

    expect(operations).toEqual(['resize 300x400', SAVE_OPERATION]);
  });
});

describe('image processing on android', () => {
  setPlatform('android');

  it.each([
    [0, []],
    [1, []],
    [2, ['mirror']],
    [3, ['rotate 180']],
    [4, ['rotate 180', 'mirror']],
    [5, ['rotate 90', 'mirror']],
    [6, ['rotate 90']],
    [7, ['rotate 270', 'mirror']],
    [8, ['rotate 270']],
  ])('corrects EXIF orientation %i with %j', async (orientation, expected) => {
    addSource({ bytes: buildJpeg(orientation) });

    await saveSource();

    expect(operations).toEqual([
      'resize 2048x1536',
      ...expected,
      SAVE_OPERATION,
    ]);
  });

  it('reports the upright size of a sideways photo', async () => {
    addSource({ bytes: buildJpeg(6) });

    expect(await saveSource()).toEqual({ width: 1536, height: 2048 });
  });

  it.each([
    ['a PNG', PNG_SIGNATURE],
    ['a JPEG without EXIF', JPEG_WITHOUT_EXIF],
    ['a JPEG with truncated EXIF', buildJpeg(6).subarray(0, 24)],
    ['a JPEG with corrupt EXIF', buildJpeg(6).fill(0x7f, 12, 30)],
  ])('does not rotate %s', async (description, bytes) => {
    addSource({ bytes });

    await saveSource();

    expect(operations).toEqual(['resize 2048x1536', SAVE_OPERATION]);
  });

  it('reduces by at most half in each step', async () => {
    addSource({ width: 2048, height: 1536 });

    await images.readPixels(SOURCE_URI, { maxSide: 320 });

    expect(operations).toEqual([
      'resize 1280x960',
      'resize 640x480',
      'resize 320x240',
    ]);
  });
});
