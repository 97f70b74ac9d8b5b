import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Button from '../../common/Button';
import IconTile from '../../common/IconTile';
import Row from '../../common/Row';
import { useAccountServices } from '../../context/AccountProvider';
import { useDialog } from '../../context/DialogProvider';
import { describeBackup, getBackupState } from '../../domain/backupStatus';
import { getErrorMessage } from '../../domain/errors';
import { useSyncActivity } from '../../hooks/useBackup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';

const REFRESH_INTERVAL_MS = 30 * 1000;
const FAILURE_STATES = ['failed', 'photos_failed', 'over_quota'];
const STATE_APPEARANCES = {
  current: { icon: 'cloud-check-outline', tone: 'success' },
  syncing: { icon: 'cloud-sync-outline', tone: 'info' },
  pending: { icon: 'cloud-upload-outline', tone: 'info' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
  photos_failed: { icon: 'cloud-alert-outline', tone: 'danger' },
  over_quota: { icon: 'cloud-alert-outline', tone: 'danger' },
};

const BackupStatusRow = ({ status }) => {
  const { t } = useTranslation('backup');
  const dialog = useDialog();
  const { syncService } = useAccountServices();
  const activity = useSyncActivity();
  const isOnline = useIsOnline();
  const now = useNow(REFRESH_INTERVAL_MS);
  const state = getBackupState({ status, activity, isOnline });
  const canRetry = isOnline
    ? FAILURE_STATES.includes(state)
    : status.pendingCount + status.unsentPhotoCount > 0;

  return (
    <View style={styles.container}>
      <Row accessible gap={spacing.md} align="flex-start">
        <IconTile {...STATE_APPEARANCES[state]} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{describeBackup(status, now)}</AppText>
          <AppText variant="secondary">
            {t(`state_${state}`, { reason: getErrorMessage(activity.error) })}
          </AppText>
        </View>
      </Row>
      {canRetry && (
        <Button
          label={t('common:retry')}
          icon="refresh"
          variant="secondary"
          compact
          busy={activity.isSyncing}
          onPress={() => syncService.retryBackup().catch(dialog.showError)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  text: { flex: 1 },
});

export default BackupStatusRow;
