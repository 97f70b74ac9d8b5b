import { useAccountServices } from '../context/AccountProvider';
import { useDialog } from '../context/DialogProvider';
import { useServices } from '../context/ServicesProvider';
import { t } from '../i18n';

const describeUnsentWork = (changeCount, photoCount) => {
  const changes = t('account:change_count', { count: changeCount });
  const photos = t('account:photo_count', { count: photoCount });
  if (changeCount > 0 && photoCount > 0) {
    return t('account:changes_and_photos', { changes, photos });
  }
  return changeCount > 0 ? changes : photos;
};

const buildConfirmation = (changeCount, photoCount) =>
  changeCount + photoCount > 0
    ? {
        title: t('account:sign_out_waiting_title', {
          waiting: describeUnsentWork(changeCount, photoCount),
        }),
        message: t('account:sign_out_waiting_message'),
        confirmLabel: t('account:sign_out_anyway'),
        icon: 'cloud-alert-outline',
        destructive: true,
      }
    : {
        title: t('account:sign_out_title'),
        message: t('account:sign_out_message'),
        confirmLabel: t('account:sign_out'),
        icon: 'logout',
      };

/** Returns a function that asks for confirmation, naming any unsent work, and then signs out. */
export const useSignOut = () => {
  const { sessionService } = useServices();
  const { photoService, syncService } = useAccountServices();
  const dialog = useDialog();

  return async () => {
    // Signing out deletes nothing, so an unreadable database does not prevent it.
    const [changeCount, photoCount] = await Promise.all([
      syncService.countPendingChanges(),
      photoService.countUnsentPhotos(),
    ]).catch(() => [0, 0]);
    if (await dialog.confirm(buildConfirmation(changeCount, photoCount))) {
      await sessionService.signOut().catch(dialog.showError);
    }
  };
};
