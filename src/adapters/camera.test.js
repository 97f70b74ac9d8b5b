import { VisionCamera } from 'react-native-vision-camera';

import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

describe('camera permission', () => {
  it.each([
    ['authorized', 'granted'],
    ['not-determined', 'undetermined'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('reports %s as %s', async (status, expected) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await camera.getPermissionStatus()).toBe(expected);
  });

  it('reports a granted request', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(true);

    expect(await camera.requestPermission()).toBe(true);
  });

  it('reports a first refusal on Android, where the status stays not-determined', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockResolvedValue(false);

    expect(await camera.requestPermission()).toBe(false);
  });
});
