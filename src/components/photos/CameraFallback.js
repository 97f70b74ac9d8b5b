import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import BottomActionBar from '../../common/BottomActionBar';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import { useDialog } from '../../context/DialogProvider';
import { useAdapters } from '../../context/ServicesProvider';
import DarkMessage from './DarkMessage';

const CONTENT_BY_REASON = {
  denied: {
    icon: 'camera-lock-outline',
    titleKey: 'denied_title',
    messageKey: 'denied_message',
  },
  unavailable: {
    icon: 'camera-off-outline',
    titleKey: 'no_camera_title',
    messageKey: 'no_camera_message',
  },
  failed: {
    icon: 'alert-circle-outline',
    titleKey: 'camera_failed_title',
    messageKey: 'camera_failed_message',
  },
};

/** Explains why there is no live view, and offers the gallery instead. */
const CameraFallback = ({ reason, errorMessage, isBusy, onPick, onRetry }) => {
  const { t } = useTranslation('photos');
  const { linking } = useAdapters();
  const dialog = useDialog();
  const { icon, titleKey, messageKey } = CONTENT_BY_REASON[reason];

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <DarkMessage icon={icon} title={t(titleKey)} message={t(messageKey)} />
      </ScrollView>
      <BottomActionBar>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Button
          label={t('choose_from_gallery')}
          icon="image-outline"
          busy={isBusy}
          onPress={onPick}
        />
        {reason === 'denied' && (
          <Button
            label={t('open_settings')}
            icon="cog-outline"
            variant="secondary"
            onPress={() => linking.openSettings().catch(dialog.showError)}
          />
        )}
        {reason === 'failed' && (
          <Button
            label={t('try_again')}
            icon="refresh"
            variant="secondary"
            onPress={onRetry}
          />
        )}
      </BottomActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default CameraFallback;
