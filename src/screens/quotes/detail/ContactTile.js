import { useTranslation } from 'react-i18next';

import ActionTile from '../../../common/ActionTile';
import { useContactActions } from '../../../hooks/useContactActions';

/** Call, or Email for a customer with no phone number. */
const ContactTile = ({ customer }) => {
  const { t } = useTranslation('quotes');
  const { callPhone, sendEmail } = useContactActions();

  if (customer?.phone) {
    return (
      <ActionTile
        icon="phone-outline"
        label={t('call')}
        onPress={() => callPhone(customer.phone)}
      />
    );
  }
  if (customer?.email) {
    return (
      <ActionTile
        icon="email-outline"
        label={t('email')}
        onPress={() => sendEmail(customer.email)}
      />
    );
  }
  return null;
};

export default ContactTile;
