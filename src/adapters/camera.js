import { VisionCamera } from 'react-native-vision-camera';

import CameraView from './CameraView';

const PERMISSION_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const camera = {
  getPermissionStatus: async () =>
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: async () => VisionCamera.requestCameraPermission(),
  CameraView,
};
