import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import IconButton from '../../common/IconButton';
import Touchable from '../../common/Touchable';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { colors, radii, sizes, spacing } from '../../theme';

const SHUTTER_SIZE = 76;

const CameraControls = ({
  isReady,
  isBusy,
  hasTorch,
  isTorchOn,
  onPick,
  onTakePhoto,
  onToggleTorch,
}) => {
  const { t } = useTranslation('photos');
  const paddingBottom = useBottomPadding();

  return (
    <View style={[styles.controls, { paddingBottom }]}>
      <IconButton
        icon="image-outline"
        label={t('choose_from_gallery')}
        variant="onDark"
        disabled={isBusy}
        onPress={onPick}
        style={styles.sideControl}
      />
      <Touchable
        aria-label={t('take_photo')}
        disabled={!isReady}
        busy={isBusy}
        onPress={onTakePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
        </View>
      </Touchable>
      {hasTorch ? (
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={t(isTorchOn ? 'torch_off' : 'torch_on')}
          variant={isTorchOn ? 'tint' : 'onDark'}
          repeatable
          onPress={onToggleTorch}
          style={styles.sideControl}
        />
      ) : (
        <View style={styles.sideControl} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingTop: spacing.xl,
  },
  sideControl: { width: sizes.control, height: sizes.control },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});

export default CameraControls;
