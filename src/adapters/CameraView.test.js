import { act, renderAsync } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import CameraView from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { QHD_4_3: { width: 1944, height: 2592 } },
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const photoOutput = { capturePhotoToFile: jest.fn() };

const getCameraProps = () => Camera.mock.lastCall[0];

const renderCameraView = async overrides => {
  const props = {
    ref: createRef(),
    isActive: true,
    isTorchOn: false,
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  await renderAsync(<CameraView {...props} />);
  return props;
};

const startSession = () => act(async () => getCameraProps().onStarted());

beforeEach(() => {
  Camera.mockClear();
  usePhotoOutput.mockReturnValue(photoOutput);
  getDefaultCameraDevice.mockResolvedValue({ id: '0', hasTorch: true });
});

describe('CameraView', () => {
  it('is not ready before the session starts', async () => {
    const { onReady } = await renderCameraView();

    expect(onReady).not.toHaveBeenCalled();
  });

  it('is ready when the session starts', async () => {
    const { onReady } = await renderCameraView();

    await startSession();

    expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
  });

  it('reports a phone without a back camera', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);

    const { onUnavailable } = await renderCameraView();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('does not report a missing camera while devices are loading', async () => {
    getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));

    const { onUnavailable } = await renderCameraView();

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('reports a failure to list the cameras', async () => {
    const error = new Error('CameraUnavailableException');
    getDefaultCameraDevice.mockRejectedValue(error);

    const { onError } = await renderCameraView();

    expect(onError).toHaveBeenCalledWith(error);
  });

  it('reports a session error', async () => {
    const error = new Error('Camera is in use');
    const { onError } = await renderCameraView();

    getCameraProps().onError(error);

    expect(onError).toHaveBeenCalledWith(error);
  });

  it('turns the torch on in a running session', async () => {
    await renderCameraView({ isTorchOn: true });

    await startSession();

    expect(getCameraProps().torchMode).toBe('on');
  });

  it('sets no torch mode before the session starts', async () => {
    await renderCameraView({ isTorchOn: true });

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  it('sets no torch mode on a camera without a torch', async () => {
    getDefaultCameraDevice.mockResolvedValue({ id: '0', hasTorch: false });
    await renderCameraView();

    await startSession();

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  it('captures JPEG instead of the HEIC that iOS defaults to', async () => {
    await renderCameraView();

    expect(usePhotoOutput).toHaveBeenLastCalledWith(
      expect.objectContaining({ containerFormat: 'jpeg' }),
    );
  });

  it('gives a captured photo as a file URL', async () => {
    photoOutput.capturePhotoToFile.mockResolvedValue({
      filePath: '/cache/VisionCamera_1.jpg',
    });
    const { ref } = await renderCameraView();

    expect(await ref.current.takePhoto()).toEqual({
      uri: 'file:///cache/VisionCamera_1.jpg',
    });
  });

  it('rejects a failed capture', async () => {
    photoOutput.capturePhotoToFile.mockRejectedValue(
      new Error('Photo Output is not yet attached to the CameraSession!'),
    );
    const { ref } = await renderCameraView();

    await expect(ref.current.takePhoto()).rejects.toThrow('not yet attached');
  });
});
