import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Badge from '../../common/Badge';
import Button from '../../common/Button';
import IconButton from '../../common/IconButton';
import Row from '../../common/Row';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoUri, useUploadState } from '../../hooks/usePhotos';
import { colors, spacing } from '../../theme';
import UploadFailureNotice from './UploadFailureNotice';
import { UPLOAD_STATE_STYLES } from './uploadStates';

const UploadStateDetail = ({ uploadState }) => {
  const { t } = useTranslation('photos');
  const isOnline = useIsOnline();
  const isWaitingForNetwork = uploadState === 'pending' && !isOnline;

  return (
    <>
      <Badge
        {...UPLOAD_STATE_STYLES[uploadState]}
        label={t(`state_${uploadState}`)}
        style={styles.badge}
      />
      <AppText
        variant="secondary"
        color={colors.onHeroSecondary}
        align="center"
      >
        {t(isWaitingForNetwork ? 'detail_offline' : `detail_${uploadState}`)}
      </AppText>
    </>
  );
};

const PhotoViewerFooter = ({ photos, index, onIndexChange, onRetry }) => {
  const { t } = useTranslation('photos');
  const paddingBottom = useBottomPadding();
  const photo = photos[index];
  const uploadState = useUploadState(photo.id);
  const { uri } = usePhotoUri(photo);
  const hasOtherPhotos = photos.length > 1;

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <UploadFailureNotice photos={[photo]} />
      {uploadState === 'failed' && (
        <Button
          label={t('retry_upload')}
          icon="refresh"
          variant="light"
          onPress={() => onRetry(photo)}
        />
      )}
      <Row gap={spacing.md}>
        {hasOtherPhotos && (
          <IconButton
            icon="chevron-left"
            label={t('previous_photo')}
            variant="onDark"
            repeatable
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
        )}
        <View style={styles.detail}>
          {uri && uploadState && (
            <UploadStateDetail uploadState={uploadState} />
          )}
        </View>
        {hasOtherPhotos && (
          <IconButton
            icon="chevron-right"
            label={t('next_photo')}
            variant="onDark"
            repeatable
            disabled={index === photos.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        )}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: spacing.page },
  detail: { flex: 1, minHeight: 68, justifyContent: 'center', gap: spacing.xs },
  badge: { alignSelf: 'center' },
});

export default PhotoViewerFooter;
