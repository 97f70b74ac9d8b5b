import { useTranslation } from 'react-i18next';

import ListCard from '../../common/ListCard';
import Notice from '../../common/Notice';
import QueryState from '../../common/QueryState';
import SectionTitle from '../../common/SectionTitle';
import { useAccountServices } from '../../context/AccountProvider';
import { useDialog } from '../../context/DialogProvider';
import { useBackupStatus } from '../../hooks/useBackup';
import { usePressGuard } from '../../hooks/usePressGuard';
import BackupStatusRow from './BackupStatusRow';
import BackupSwitch from './BackupSwitch';

const BackupSection = () => {
  const { t } = useTranslation('backup');
  const dialog = useDialog();
  const { syncService } = useAccountServices();
  const statusQuery = useBackupStatus();

  const confirmTurnOff = () =>
    dialog.confirm({
      title: t('turn_off_title'),
      message: t('turn_off_message'),
      confirmLabel: t('turn_off'),
      cancelLabel: t('keep_on'),
      icon: 'cloud-off-outline',
      destructive: true,
    });

  // A switch repeats on a double tap, which would queue the dialog twice.
  const handleToggle = usePressGuard(async () => {
    const shouldEnable = !statusQuery.data.isEnabled;
    if (shouldEnable || (await confirmTurnOff())) {
      await syncService.setBackupEnabled(shouldEnable).catch(dialog.showError);
    }
  });

  return (
    <>
      <SectionTitle title={t('title')} />
      <QueryState query={statusQuery}>
        {status => (
          <>
            {status.needsAppUpdate && (
              <Notice
                tone="warning"
                icon="cellphone-arrow-down"
                title={t('update_title')}
                message={t('update_message')}
              />
            )}
            <ListCard>
              <BackupSwitch
                value={status.isEnabled}
                onValueChange={() => handleToggle()}
              />
              {status.isEnabled && <BackupStatusRow status={status} />}
            </ListCard>
          </>
        )}
      </QueryState>
    </>
  );
};

export default BackupSection;
