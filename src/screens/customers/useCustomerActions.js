import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../context/AccountProvider';
import { useDialog } from '../../context/DialogProvider';
import { useToast } from '../../context/ToastProvider';

export const useCustomerActions = ({ id, name, archived, quoteCount }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const dialog = useDialog();
  const { showToast } = useToast();
  const { customerService } = useAccountServices();

  const saveArchived = (isArchived, toast) =>
    customerService
      .saveCustomer({ id, archived: isArchived })
      .then(() => showToast(toast), dialog.showError);

  const restoreCustomer = () =>
    saveArchived(false, { message: t('restore_done') });

  const archiveCustomer = () =>
    saveArchived(true, { message: t('archive_done') });

  const explainBlockedDelete = async () => {
    const title = t('delete_blocked_title');
    const values = { name, quotes: t('quote_count', { count: quoteCount }) };
    if (archived) {
      const message = t('delete_blocked_archived_message', values);
      await dialog.alert({ title, message });
      return;
    }
    const shouldArchive = await dialog.confirm({
      title,
      message: t('delete_blocked_message', values),
      confirmLabel: t('archive_instead'),
      icon: 'archive-outline',
    });
    if (shouldArchive) {
      await archiveCustomer();
    }
  };

  const confirmAndDelete = async () => {
    const isConfirmed = await dialog.confirm({
      title: t('delete_title', { name }),
      message: t('delete_message'),
      confirmLabel: t('delete_confirm'),
      icon: 'trash-can-outline',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await customerService.deleteCustomer(id);
      showToast({ message: t('delete_done') });
      navigation.goBack();
    } catch (error) {
      dialog.showError(error);
    }
  };

  return {
    archiveCustomer,
    restoreCustomer,
    deleteCustomer: quoteCount > 0 ? explainBlockedDelete : confirmAndDelete,
  };
};
