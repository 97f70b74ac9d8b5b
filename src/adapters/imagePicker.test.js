import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';
import { DISMISS_DURATION_MS } from './systemSheet';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const pickImage = async () => {
  const [image] = await Promise.all([
    imagePicker.pickImage(),
    jest.advanceTimersByTimeAsync(DISMISS_DURATION_MS),
  ]);
  return image;
};

beforeEach(() => jest.useFakeTimers());

describe('imagePicker', () => {
  it.each([
    [
      'ios',
      { uri: 'file:///tmp/8F2C.jpg', type: 'image/jpg', fileName: '8F2C.jpg' },
    ],
    [
      'android',
      {
        uri: 'file:///cache/rn_image_picker_lib_temp_8f2c.jpg',
        type: 'image/jpeg',
        fileName: '1000042.heic',
      },
    ],
  ])('gives the uri of a photo picked on %s', async (platform, asset) => {
    launchImageLibrary.mockResolvedValue({ assets: [asset] });

    expect(await pickImage()).toEqual({ uri: asset.uri });
  });

  it('reports nothing while the iOS picker is still closing', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
    const handleError = jest.fn();

    imagePicker.pickImage().catch(handleError);
    await jest.advanceTimersByTimeAsync(DISMISS_DURATION_MS - 1);

    expect(handleError).not.toHaveBeenCalled();
  });

  it('gives null when the picker is canceled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await pickImage()).toBeNull();
  });

  it.each([
    { errorCode: 'permission' },
    { errorCode: 'others', errorMessage: 'Activity error' },
  ])('rejects the resolved error $errorCode', async response => {
    launchImageLibrary.mockResolvedValue(response);

    await expect(pickImage()).rejects.toThrow(response.errorCode);
  });

  it.each([{ assets: [] }, { assets: [{ width: 0, height: 0 }] }])(
    'rejects %j, which has no file',
    async response => {
      launchImageLibrary.mockResolvedValue(response);

      await expect(pickImage()).rejects.toThrow('no asset with a uri');
    },
  );
});
