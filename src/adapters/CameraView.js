import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { toFileUri } from './fileUri';

const CameraView = ({
  ref,
  isActive,
  isTorchOn,
  style,
  onReady,
  onUnavailable,
  onError,
}) => {
  const [device, setDevice] = useState(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    // The smallest preset above the 2,048 px of a stored photo.
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  const handleDeviceResult = useEffectEvent(backDevice =>
    backDevice ? setDevice(backDevice) : onUnavailable(),
  );
  const handleDeviceError = useEffectEvent(error => onError(error));

  // useCameraDevice gives undefined both while loading and without a camera.
  useEffect(() => {
    let isMounted = true;
    getDefaultCameraDevice('back').then(
      backDevice => isMounted && handleDeviceResult(backDevice),
      error => isMounted && handleDeviceError(error),
    );
    return () => {
      isMounted = false;
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return { uri: toFileUri(filePath) };
      },
    }),
    [photoOutput],
  );

  if (!device) {
    return <View style={style} />;
  }

  const handleStarted = () => {
    setIsRunning(true);
    onReady({ hasTorch: device.hasTorch });
  };

  // CameraX rejects any torch mode, even 'off', without a torch or an open session.
  const canSetTorch = isActive && isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={style}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
};

export default CameraView;
