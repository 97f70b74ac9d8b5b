import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import Illustration from '../../common/Illustration';
import LoadingState from '../../common/LoadingState';
import Screen from '../../common/Screen';
import ScreenContent from '../../common/ScreenContent';
import SignOutFooter from '../../components/SignOutFooter';
import { useAccountServices } from '../../context/AccountProvider';
import { getRestoreState } from '../../domain/backupStatus';
import { getErrorMessage } from '../../domain/errors';
import { useBackupStatus, useSyncActivity } from '../../hooks/useBackup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import RestoreProgress from './RestoreProgress';

const STATE_ICONS = {
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
  outdated: 'cellphone-arrow-down',
};

const RestoreStatus = () => {
  const { t } = useTranslation('backup');
  const { syncService } = useAccountServices();
  const activity = useSyncActivity();
  const isOnline = useIsOnline();
  const needsAppUpdate = useBackupStatus().data?.needsAppUpdate;
  const state = getRestoreState({ activity, needsAppUpdate, isOnline });
  const canRetry = state === 'offline' || state === 'failed';

  if (state === 'checking') {
    return (
      <>
        <Illustration name="wheel" />
        <LoadingState label={t('restore_checking')} style={styles.message} />
      </>
    );
  }
  return (
    <>
      <EmptyState
        illustration="quotes"
        icon={STATE_ICONS[state]}
        title={t(`restore_${state}_title`)}
        message={t(`restore_${state}_message`, {
          reason: getErrorMessage(activity.error),
        })}
        style={styles.message}
      />
      {activity.progress && (
        <RestoreProgress progress={activity.progress} isPaused={canRetry} />
      )}
      {canRetry && (
        <Button
          label={t('common:retry')}
          icon="refresh"
          busy={activity.isSyncing}
          onPress={syncService.syncNow}
          style={styles.retryButton}
        />
      )}
    </>
  );
};

/** Shown until this phone knows whether the account has a backup, and has restored it. */
const RestoreScreen = () => {
  const insets = useSafeAreaInsets();

  return (
    <Screen style={{ paddingTop: insets.top }}>
      <ScreenContent>
        <View style={styles.status}>
          <RestoreStatus />
        </View>
        <SignOutFooter />
      </ScreenContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  message: { flexGrow: 0, alignSelf: 'stretch' },
  retryButton: { marginTop: spacing.md, paddingHorizontal: spacing.xxxl },
});

export default RestoreScreen;
