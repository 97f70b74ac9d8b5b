import { captureRef } from 'react-native-view-shot';

import { disk } from '../../tests/support/native/reactNativeFs';
import { setPlatform } from '../../tests/support/native/setPlatform';
import { viewCapture } from './viewCapture';

jest.mock('react-native-fs', () =>
  require('../../tests/support/native/reactNativeFs'),
);
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW_REF = { current: {} };

const captureQuote = () =>
  viewCapture.captureToFile(VIEW_REF, 'file:///share/Q-0001.png', {
    width: 1080,
    height: 1920,
  });

describe.each([
  ['ios', '/tmp/snapshot.png', 'EUNSPECIFIED'],
  ['android', 'file:///tmp/snapshot.png', 'E_UNABLE_TO_SNAPSHOT'],
])('viewCapture on %s', (platform, result, errorCode) => {
  setPlatform(platform);
  beforeEach(() => {
    disk.clear();
    disk.addFile('/tmp/snapshot.png', 'image');
    captureRef.mockResolvedValue(result);
  });

  it('moves the snapshot to the target', async () => {
    await captureQuote();

    expect(disk.readText('/share/Q-0001.png')).toBe('image');
  });

  it('requests the size in pixels', async () => {
    await captureQuote();

    expect(captureRef).toHaveBeenLastCalledWith(
      VIEW_REF,
      expect.objectContaining({ width: 1080, height: 1920, sizeUnit: 'px' }),
    );
  });

  it('passes on a failed capture', async () => {
    const error = Object.assign(new Error('Failed to capture view snapshot'), {
      code: errorCode,
    });
    captureRef.mockRejectedValue(error);

    await expect(captureQuote()).rejects.toBe(error);
  });
});
