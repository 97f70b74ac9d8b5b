import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Notice from '../../common/Notice';
import { getPhoneKey } from '../../domain/contact';
import { useMatchingCustomer } from '../../hooks/useCustomers';

/** Offers the customer, other than `customerId`, who has the typed phone or email. */
const MatchingCustomerNotice = ({ control, customerId, onOpenMatch }) => {
  const { t } = useTranslation('customers');
  const [phone, email] = useWatch({ control, name: ['phone', 'email'] });
  const { data: match } = useMatchingCustomer({
    phone,
    email,
    excludedId: customerId,
  });

  if (!match) {
    return null;
  }
  const isPhoneMatch =
    match.phone !== '' && getPhoneKey(match.phone) === getPhoneKey(phone);
  const name = match.archived
    ? t('archived_name', { name: match.name })
    : match.name;

  return (
    <Notice
      icon="account-check-outline"
      message={t(isPhoneMatch ? 'match_phone' : 'match_email', { name })}
      actionLabel={t(customerId ? 'view_match' : 'use_match')}
      onAction={() => onOpenMatch(match)}
    />
  );
};

export default MatchingCustomerNotice;
