import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import { useAccountServices } from '../context/AccountProvider';
import { useDialog } from '../context/DialogProvider';
import { describeSyncNotice } from '../domain/backupStatus';
import { useBackupStatus, useSyncNotices } from '../hooks/useBackup';
import { sizes } from '../theme';

// Dismissing one reveals the next, so a long list cannot push the Dashboard off the screen.
const MAX_VISIBLE_NOTICE_COUNT = 3;
const NOTICE_APPEARANCES = {
  conflict_copy: { tone: 'warning', icon: 'content-copy' },
  renumbered: { tone: 'info', icon: 'pound' },
};

const DismissibleNotice = ({ onDismiss, ...noticeProps }) => {
  const { t } = useTranslation('backup');

  return (
    <View>
      <Notice {...noticeProps} style={styles.notice} />
      <IconButton
        icon="close"
        variant="plain"
        label={t('dismiss_notice', { title: noticeProps.title })}
        onPress={onDismiss}
        style={styles.dismissButton}
      />
    </View>
  );
};

/** Reports what sync did to the user's quotes. Renders nothing when there is nothing to report. */
const SyncNotices = () => {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const dialog = useDialog();
  const { syncService } = useAccountServices();
  const { data: notices = [] } = useSyncNotices();
  const { data: status } = useBackupStatus();
  const [isUpdateDismissed, setIsUpdateDismissed] = useState(false);

  const dismissNotice = notice =>
    syncService.dismissNotice(notice).catch(dialog.showError);

  const openQuote = notice => {
    navigation.navigate('QuoteDetail', { quoteId: notice.quoteId });
    return dismissNotice(notice);
  };

  return (
    <>
      {status?.needsAppUpdate && !isUpdateDismissed && (
        <DismissibleNotice
          tone="warning"
          icon="cellphone-arrow-down"
          title={t('update_title')}
          message={t('update_message')}
          onDismiss={() => setIsUpdateDismissed(true)}
        />
      )}
      {notices.slice(0, MAX_VISIBLE_NOTICE_COUNT).map(notice => (
        <DismissibleNotice
          key={`${notice.kind} ${notice.quoteId}`}
          {...NOTICE_APPEARANCES[notice.kind]}
          {...describeSyncNotice(notice)}
          onAction={() => openQuote(notice)}
          onDismiss={() => dismissNotice(notice)}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { paddingRight: sizes.touchTarget },
  dismissButton: { position: 'absolute', top: 0, right: 0 },
});

export default SyncNotices;
