import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import Row from '../../common/Row';
import Touchable from '../../common/Touchable';
import { usePhotoUri, useUploadState } from '../../hooks/usePhotos';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { UPLOAD_STATE_STYLES } from './uploadStates';

const THUMBNAIL_SIZE = 92;

const UploadStateLabel = ({ uploadState }) => {
  const { t } = useTranslation('photos');
  const { icon, tone } = UPLOAD_STATE_STYLES[uploadState];

  return (
    <Row gap={spacing.xs}>
      <Icon name={icon} size={15} color={tones[tone].text} />
      <AppText variant="chip" color={tones[tone].text}>
        {t(`state_${uploadState}`)}
      </AppText>
    </Row>
  );
};

const PhotoThumbnail = ({ photo, position, onPress, onRetry }) => {
  const { t } = useTranslation('photos');
  const { uri, isLoading } = usePhotoUri(photo);
  const uploadState = useUploadState(photo.id);
  const label = uploadState
    ? t('thumbnail_label_with_state', {
        position,
        state: t(`state_${uploadState}`),
      })
    : t('thumbnail_label', { position });

  return (
    <View>
      <Touchable aria-label={label} onPress={onPress} style={styles.thumbnail}>
        <View style={styles.frame}>
          {uri && (
            // Without resizeMethod, Android decodes each thumbnail at full size.
            <Image
              source={{ uri }}
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
          )}
          {isLoading && (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
          {!uri && !isLoading && (
            <Icon name="image-off-outline" size={28} color={colors.iconMuted} />
          )}
        </View>
        {uploadState && <UploadStateLabel uploadState={uploadState} />}
      </Touchable>
      {uploadState === 'failed' && (
        <Touchable
          aria-label={t('retry_upload_label', { position })}
          onPress={onRetry}
          style={styles.retryButton}
        >
          <View style={styles.retryIcon}>
            <Icon name="refresh" size={20} color={colors.onPrimary} />
          </View>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: { minHeight: THUMBNAIL_SIZE + spacing.xxl, gap: 6 },
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.chip,
    backgroundColor: colors.fieldFill,
  },
  retryButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  retryIcon: {
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});

export default PhotoThumbnail;
