import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import Touchable from '../../common/Touchable';
import { getPhoneKey } from '../../domain/contact';
import { useMatchingCustomer } from '../../hooks/useCustomers';
import { radii, spacing, tones } from '../../theme';

/**
 * Offers the customer, other than `customerId`, who has the typed phone or email.
 * It is limited to two lines because it shares the space above the keyboard with the focused field.
 */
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
  const reason = t(isPhoneMatch ? 'match_phone' : 'match_email');
  const name = match.archived
    ? t('archived_name', { name: match.name })
    : match.name;
  const action = t(customerId ? 'view_match' : 'use_match');

  return (
    <Touchable
      aria-label={t('match_label', { reason, name, action })}
      aria-live="polite"
      onPress={() => onOpenMatch(match)}
      style={styles.notice}
    >
      <View style={styles.text}>
        <AppText variant="caption" color={tones.info.text} numberOfLines={1}>
          {reason}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
      </View>
      <AppText variant="label" color={tones.info.text}>
        {action}
      </AppText>
      <Icon name="chevron-right" size={20} color={tones.info.text} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.info.fill,
  },
  text: { flex: 1, marginRight: spacing.sm },
});

export default MatchingCustomerNotice;
