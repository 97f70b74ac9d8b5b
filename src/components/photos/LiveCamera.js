import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Notice from '../../common/Notice';
import { useAdapters } from '../../context/ServicesProvider';
import { UserError } from '../../domain/errors';
import { useIsForeground } from '../../hooks/useIsForeground';
import { colors, radii, spacing } from '../../theme';
import CameraControls from './CameraControls';

/** The viewfinder and its controls. `onShutter` receives the function that takes the photo. */
const LiveCamera = ({
  hasPermission,
  hint,
  overlay,
  errorMessage,
  isBusy,
  onShutter,
  onPick,
  onUnavailable,
  onError,
}) => {
  const { t } = useTranslation('photos');
  const { CameraView } = useAdapters().camera;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const cameraRef = useRef(null);
  const [device, setDevice] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const caption = device ? hint : t('camera_starting');

  const takePhoto = () =>
    cameraRef.current.takePhoto().catch(() => {
      throw new UserError('photos:capture_failed');
    });

  return (
    <>
      <View style={styles.viewfinder}>
        {hasPermission && (
          <CameraView
            ref={cameraRef}
            isActive={isFocused && isForeground}
            isTorchOn={isTorchOn}
            onReady={setDevice}
            onUnavailable={onUnavailable}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          {device && overlay}
        </View>
        <View style={styles.messages}>
          {errorMessage ? (
            <Notice tone="danger" message={errorMessage} />
          ) : null}
          {caption && !errorMessage ? (
            <View style={styles.caption}>
              <AppText variant="label" color={colors.onPrimary} align="center">
                {caption}
              </AppText>
            </View>
          ) : null}
        </View>
      </View>
      <CameraControls
        isReady={device !== null}
        isBusy={isBusy}
        hasTorch={device?.hasTorch}
        isTorchOn={isTorchOn}
        onPick={onPick}
        onTakePhoto={() => onShutter(takePhoto)}
        onToggleTorch={() => setIsTorchOn(current => !current)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.onDarkFill,
  },
  overlay: { pointerEvents: 'none' },
  messages: { padding: spacing.page, pointerEvents: 'none' },
  caption: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
});

export default LiveCamera;
