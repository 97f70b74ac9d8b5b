import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Divider from '../../../common/Divider';
import Icon from '../../../common/Icon';
import Row from '../../../common/Row';
import Touchable from '../../../common/Touchable';
import StatusChip from '../../../components/StatusChip';
import { joinDetails } from '../../../domain/lineItemText';
import { formatCompactDate } from '../../../domain/quoteListDates';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { colors, spacing } from '../../../theme';
import StatusTimeline from './StatusTimeline';

const MAX_HERO_CHARACTER_COUNT = 10;

const CustomerLink = ({ customer }) => {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();

  if (!customer) {
    return (
      <AppText variant="bodyStrong" color={colors.textSecondary}>
        {t('no_customer')}
      </AppText>
    );
  }
  return (
    <Touchable
      aria-label={t('view_customer', { name: customer.name })}
      onPress={() =>
        navigation.navigate('CustomerDetail', { customerId: customer.id })
      }
      style={styles.customerLink}
    >
      <AppText variant="bodyStrong" style={styles.customerName}>
        {customer.name}
      </AppText>
      <Icon name="chevron-right" size={22} color={colors.iconMuted} />
    </Touchable>
  );
};

const SummaryCard = ({
  details: { quote, customer, rateSet, totals, snapshot },
}) => {
  const { t } = useTranslation('quotes');
  const { locale, formatAmount } = useFormatters();
  const today = useToday();
  const totalText = formatAmount(totals.totalCents, quote.currency);
  const printedName = snapshot.customer?.name;
  const validity =
    quote.validUntil &&
    t(quote.validUntil < today ? 'expired_on' : 'valid_until', {
      date: formatCompactDate(quote.validUntil, today, locale),
    });

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <View style={styles.customer}>
          <CustomerLink customer={customer} />
        </View>
        <StatusChip status={quote.status} />
      </Row>
      {printedName && printedName !== customer?.name ? (
        <AppText variant="secondary">
          {t('sent_as', { name: printedName })}
        </AppText>
      ) : null}
      <AppText
        variant={totalText.length > MAX_HERO_CHARACTER_COUNT ? 'title' : 'hero'}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {totalText}
      </AppText>
      <AppText variant="secondary">
        {joinDetails([
          validity,
          t('rate_version', { version: rateSet.version }),
        ])}
      </AppText>
      <Divider style={styles.divider} />
      <StatusTimeline quote={quote} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  customer: { flex: 1 },
  // The padding makes a full touch target; the margin cancels its effect on the layout.
  customerLink: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  customerName: { flexShrink: 1 },
  divider: { marginVertical: spacing.md },
});

export default SummaryCard;
