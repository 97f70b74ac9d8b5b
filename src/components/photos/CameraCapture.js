import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '../../domain/errors';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { usePickImage } from '../../hooks/usePhotos';
import CameraFallback from './CameraFallback';
import DarkScreen from './DarkScreen';
import LiveCamera from './LiveCamera';

/**
 * A whole screen that calls `onCapture({ uri })` with a temporary file from the
 * camera or the gallery. `overlay` is drawn over the live view.
 */
const CameraCapture = ({
  title,
  hint,
  overlay,
  isBusy = false,
  errorMessage,
  onCapture,
  onClose,
}) => {
  const permission = useCameraPermission();
  const pickImage = usePickImage();
  const [cameraFailure, setCameraFailure] = useState(null);
  const capture = useMutation({ mutationFn: getImage => getImage() });
  const fallbackReason = permission === 'denied' ? 'denied' : cameraFailure;

  // A callback passed to `mutate` does not run once the screen has been closed.
  const captureImage = getImage =>
    capture.mutate(getImage, { onSuccess: image => image && onCapture(image) });

  const sharedProps = {
    isBusy: isBusy || capture.isPending,
    errorMessage: capture.error ? getErrorMessage(capture.error) : errorMessage,
    onPick: () => captureImage(pickImage),
  };

  return (
    <DarkScreen title={title} onClose={onClose}>
      {fallbackReason ? (
        <CameraFallback
          {...sharedProps}
          reason={fallbackReason}
          onRetry={() => setCameraFailure(null)}
        />
      ) : (
        <LiveCamera
          {...sharedProps}
          hasPermission={permission === 'granted'}
          hint={hint}
          overlay={overlay}
          onShutter={captureImage}
          onUnavailable={() => setCameraFailure('unavailable')}
          onError={() => setCameraFailure('failed')}
        />
      )}
    </DarkScreen>
  );
};

export default CameraCapture;
