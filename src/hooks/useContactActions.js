import { useTranslation } from 'react-i18next';

import { useDialog } from '../context/DialogProvider';
import { useAdapters } from '../context/ServicesProvider';
import { getDialableNumber } from '../domain/contact';

// An address can contain "?" or "%", which have a meaning in a mailto: URL.
const encodeEmail = email => email.split('@').map(encodeURIComponent).join('@');

/** Opens the phone's dialer, messages or mail app, or shows the contact when there is none. */
export const useContactActions = () => {
  const { t } = useTranslation('customers');
  const { linking } = useAdapters();
  const dialog = useDialog();

  const openUrl = (url, contact) =>
    linking.openUrl(url).catch(() =>
      dialog.alert({
        title: t('contact_failed_title'),
        message: t('contact_failed_message', { contact }),
      }),
    );

  return {
    callPhone: phone => openUrl(`tel:${getDialableNumber(phone)}`, phone),
    textPhone: phone => openUrl(`sms:${getDialableNumber(phone)}`, phone),
    sendEmail: email => openUrl(`mailto:${encodeEmail(email)}`, email),
  };
};
