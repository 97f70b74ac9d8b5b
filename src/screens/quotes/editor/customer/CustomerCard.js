import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../common/AppText';
import Avatar from '../../../../common/Avatar';
import Card from '../../../../common/Card';
import Chip from '../../../../common/Chip';
import IconTile from '../../../../common/IconTile';
import ListRow from '../../../../common/ListRow';
import Touchable from '../../../../common/Touchable';
import { joinDetails } from '../../../../domain/lineItemText';
import {
  useCustomer,
  useRecentCustomers,
} from '../../../../hooks/useCustomers';
import { useIsNarrowLayout } from '../../../../hooks/useIsNarrowLayout';
import { colors, spacing } from '../../../../theme';

const SHORTCUT_COUNT = 5;
// In a narrow layout each shortcut takes a whole row.
const NARROW_SHORTCUT_COUNT = 2;
const AVATAR_MIN_WIDTH = 296;

const CustomerChoices = ({ onSelect, onOpenPicker, onCreate }) => {
  const { t } = useTranslation('editor');
  const { data: recentCustomers = [] } = useRecentCustomers();
  const shortcutCount = useIsNarrowLayout()
    ? NARROW_SHORTCUT_COUNT
    : SHORTCUT_COUNT;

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
        {recentCustomers.slice(0, shortcutCount).map(customer => (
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
  const hasAvatar = !useIsNarrowLayout(AVATAR_MIN_WIDTH);
  const avatar = customer ? (
    <Avatar name={name} />
  ) : (
    <IconTile icon="account-outline" />
  );
  const details =
    customer &&
    joinDetails([
      customer.phone || customer.email,
      t('other_quotes', {
        count: Math.max(0, customer.quoteCount - (isQuoteCounted ? 1 : 0)),
      }),
    ]);

  return (
    <Touchable
      aria-label={t('change_customer', { name })}
      accessibilityHint={details ?? undefined}
      onPress={onPress}
      style={styles.selected}
    >
      {hasAvatar && avatar}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {details}
        </AppText>
      </View>
      <AppText variant="label" color={colors.primaryText}>
        {t('change')}
      </AppText>
    </Touchable>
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
  selected: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    paddingBottom: spacing.sm,
  },
});

export default CustomerCard;
