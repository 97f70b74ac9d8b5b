import { disk } from '../../tests/support/native/reactNativeFs';
import { setPlatform } from '../../tests/support/native/setPlatform';
import { files } from './files';

jest.mock('react-native-fs', () =>
  require('../../tests/support/native/reactNativeFs'),
);

const SOURCE_PATH = '/app data/cache/source.txt';
const SOURCE_URI = `${files.cacheDirectoryUri}/source.txt`;
const DIRECTORY_URI = `${files.documentDirectoryUri}/photos/1`;
const TARGET_PATH = '/app data/files/photos/1/target.txt';
const TARGET_URI = `${DIRECTORY_URI}/target.txt`;

describe.each(['ios', 'android'])('files on %s', platform => {
  setPlatform(platform);
  beforeEach(disk.clear);

  it('gives directories as encoded file URLs', () => {
    expect(files.documentDirectoryUri).toBe('file:///app%20data/files');
  });

  it('writes UTF-8 text into a directory that does not exist yet', async () => {
    await files.writeText(TARGET_URI, 'Łukasz ₹');

    expect(disk.readText(TARGET_PATH)).toBe('Łukasz ₹');
  });

  it('reads back the bytes that it wrote', async () => {
    await files.writeBase64(TARGET_URI, '/9j/4A==');

    expect(await files.readBase64(TARGET_URI)).toBe('/9j/4A==');
  });

  it('rejects a read of a missing file', async () => {
    await expect(files.readBase64(TARGET_URI)).rejects.toThrow('ENOENT');
  });

  it('rejects a uri that is not a file URL', async () => {
    await expect(files.exists('content://media/1')).rejects.toThrow(
      'uri must start with file://',
    );
  });

  it.each(['copy', 'move'])('%s replaces the target', async method => {
    disk.addFile(SOURCE_PATH, 'new');
    disk.addFile(TARGET_PATH, 'old');

    await files[method](SOURCE_URI, TARGET_URI);

    expect(disk.readText(TARGET_PATH)).toBe('new');
  });

  it.each(['copy', 'move'])(
    '%s keeps the target when the source is missing',
    async method => {
      disk.addFile(TARGET_PATH, 'old');

      await expect(files[method](SOURCE_URI, TARGET_URI)).rejects.toThrow(
        'sourceUri does not exist',
      );
      expect(disk.readText(TARGET_PATH)).toBe('old');
    },
  );

  it('removes the source of a move', async () => {
    disk.addFile(SOURCE_PATH, 'photo');

    await files.move(SOURCE_URI, TARGET_URI);

    expect(await files.exists(SOURCE_URI)).toBe(false);
  });

  it('lists the file names in a directory', async () => {
    disk.addFile(TARGET_PATH, 'photo');

    expect(await files.list(DIRECTORY_URI)).toEqual(['target.txt']);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await files.list(DIRECTORY_URI)).toEqual([]);
  });

  it('removes a directory with its files', async () => {
    disk.addFile(TARGET_PATH, 'photo');

    await files.remove(DIRECTORY_URI);

    expect(await files.exists(TARGET_URI)).toBe(false);
  });

  it('accepts the removal of a missing path', async () => {
    await expect(files.remove(TARGET_URI)).resolves.toBeUndefined();
  });

  it('reads a bundled font', async () => {
    disk.addAsset('fonts/Manrope-Bold.ttf', 'font');

    expect(await files.readFontBase64('Manrope-Bold.ttf')).toBe('Zm9udA==');
  });

  it('rejects a font that is not bundled', async () => {
    await expect(files.readFontBase64('Other.ttf')).rejects.toThrow('ENOENT');
  });

  it('builds the file part that React Native uploads', async () => {
    const metadata = { name: 'photo.jpg', type: 'image/jpeg' };

    expect(await files.createUploadPart(TARGET_URI, metadata)).toEqual({
      uri: TARGET_URI,
      ...metadata,
    });
  });
});

describe.each([
  {
    platform: 'ios',
    directoryPath: '/app data/tmp',
    imageNames: [
      'E621E1F8-C36C-495A-93FC-0C247A3E6E5F.jpeg',
      '0B9A7C52-1D3E-4F60-8A7B-9C0D1E2F3A4B.jpg',
    ],
  },
  {
    platform: 'android',
    directoryPath: '/app data/cache',
    imageNames: ['VisionCamera_4711.jpg', 'rn_image_picker_lib_temp_8f2c.png'],
  },
])(
  'temporary images on $platform',
  ({ platform, directoryPath, imageNames }) => {
    setPlatform(platform);
    beforeEach(disk.clear);

    it('removes only the files of the camera and the picker', async () => {
      [...imageNames, 'Q-0001.pdf'].forEach(fileName =>
        disk.addFile(`${directoryPath}/${fileName}`, 'content'),
      );

      await files.removeTemporaryImages();

      expect(await files.list(`file://${directoryPath}`)).toEqual([
        'Q-0001.pdf',
      ]);
    });
  },
);
