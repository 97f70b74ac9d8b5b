import { useTranslation } from 'react-i18next';

import ActionTile from '../../../common/ActionTile';
import { useDialog } from '../../../context/DialogProvider';
import { useAdapters } from '../../../context/ServicesProvider';
import { getDialableNumber } from '../../../domain/contact';

/** Call, or Email for a customer with no phone number. */
const ContactTile = ({ customer }) => {
  const { t } = useTranslation('quotes');
  const { linking } = useAdapters();
  const dialog = useDialog();

  const openContactUrl = (url, contact) =>
    linking.openUrl(url).catch(() =>
      dialog.alert({
        title: t('contact_failed_title'),
        message: t('contact_failed_message', { contact }),
      }),
    );

  if (customer?.phone) {
    return (
      <ActionTile
        icon="phone-outline"
        label={t('call')}
        onPress={() =>
          openContactUrl(
            `tel:${getDialableNumber(customer.phone)}`,
            customer.phone,
          )
        }
      />
    );
  }
  if (customer?.email) {
    return (
      <ActionTile
        icon="email-outline"
        label={t('email')}
        onPress={() =>
          openContactUrl(`mailto:${customer.email}`, customer.email)
        }
      />
    );
  }
  return null;
};

export default ContactTile;
