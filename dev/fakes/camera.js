import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { createObservableValue } from './observableValue';

/**
 * `promptForPermission()` resolves the user's answer, `capturePhoto()` resolves
 * a temporary file's URI, and `Viewfinder` draws what the camera sees.
 */
export const createFakeCamera = ({
  promptForPermission,
  capturePhoto,
  Viewfinder,
}) => {
  const permission = createObservableValue('undetermined');
  let condition = 'working';

  const canStart = () =>
    permission.get() === 'granted' &&
    ['working', 'captureFailing'].includes(condition);

  const CameraView = ({
    ref,
    isActive,
    isTorchOn,
    style,
    onReady,
    onUnavailable,
    onError,
  }) => {
    const startSession = useEffectEvent(() => {
      if (condition === 'unavailable') {
        onUnavailable();
      } else if (canStart()) {
        onReady({ hasTorch: true });
      } else {
        onError(new Error('The camera session failed to start'));
      }
    });

    useEffect(() => {
      if (isActive) {
        startSession();
      }
    }, [isActive]);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (!isActive || !canStart() || condition === 'captureFailing') {
          throw new Error('The camera failed to capture a photo');
        }
        return { uri: await capturePhoto() };
      },
    }));

    return (
      <Viewfinder
        isStreaming={canStart()}
        isTorchOn={isTorchOn}
        style={style}
      />
    );
  };

  return {
    CameraView,
    getPermissionStatus: async () => permission.get(),
    // The system shows its prompt only until the user has answered it.
    async requestPermission() {
      if (permission.get() === 'undetermined') {
        permission.set((await promptForPermission()) ? 'granted' : 'denied');
      }
      return permission.get() === 'granted';
    },
    setPermission: permission.set,
    subscribeToPermission: permission.subscribe,
    /** `value` is 'working', 'unavailable', 'failing' or 'captureFailing'. */
    setCondition(value) {
      condition = value;
    },
  };
};
