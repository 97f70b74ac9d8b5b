import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../common/AppText';
import Avatar from '../../../../common/Avatar';
import Card from '../../../../common/Card';
import Chip from '../../../../common/Chip';
import ListRow from '../../../../common/ListRow';
import { joinDetails } from '../../../../domain/lineItemText';
import {
  useCustomer,
  useRecentCustomers,
} from '../../../../hooks/useCustomers';
import { colors, spacing } from '../../../../theme';

const SHORTCUT_COUNT = 5;

const CustomerChoices = ({ onSelect, onOpenPicker, onCreate }) => {
  const { t } = useTranslation('editor');
  const { data: recentCustomers = [] } = useRecentCustomers();

  return (
    <>
      <ListRow
        aria-label={t('choose_customer')}
        icon="account-search-outline"
        title={t('choose_customer')}
        subtitle={t('choose_customer_hint')}
        onPress={onOpenPicker}
      />
      <View style={styles.shortcuts}>
        {recentCustomers.slice(0, SHORTCUT_COUNT).map(customer => (
          <Chip
            key={customer.id}
            label={customer.name}
            onPress={() => onSelect(customer)}
          />
        ))}
        <Chip icon="plus" label={t('new_customer')} onPress={onCreate} />
      </View>
    </>
  );
};

const SelectedCustomer = ({ customerId, isQuoteCounted, onPress }) => {
  const { t } = useTranslation('editor');
  const { data: customer } = useCustomer(customerId);
  const name = customer?.name ?? t('customer');
  const details =
    customer &&
    joinDetails([
      customer.phone || customer.email,
      t('earlier_quotes', {
        count: Math.max(0, customer.quoteCount - (isQuoteCounted ? 1 : 0)),
      }),
    ]);

  return (
    <ListRow
      aria-label={t('change_customer', { name })}
      accessibilityHint={details ?? undefined}
      icon={customer ? undefined : 'account-outline'}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={details}
      trailing={
        <AppText variant="label" color={colors.primaryText}>
          {t('change')}
        </AppText>
      }
      onPress={onPress}
    />
  );
};

/** `customerId` can be a customer that `quote` has not stored yet. */
const CustomerCard = ({ quote, customerId, ...choiceProps }) => (
  <Card padded={false} style={styles.card}>
    {customerId ? (
      <SelectedCustomer
        customerId={customerId}
        isQuoteCounted={quote.customerId === customerId}
        onPress={choiceProps.onOpenPicker}
      />
    ) : (
      <CustomerChoices {...choiceProps} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    paddingBottom: spacing.sm,
  },
});

export default CustomerCard;
