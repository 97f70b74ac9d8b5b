import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Avatar from '../../common/Avatar';
import Badge from '../../common/Badge';
import Card from '../../common/Card';
import Divider from '../../common/Divider';
import Row from '../../common/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, spacing } from '../../theme';

const TotalRow = ({ label, value, variant = 'title' }) => {
  const { t } = useTranslation();

  return (
    <Row
      accessible
      role="group"
      aria-label={t('labeled_value', { label, value })}
      wrap
      gap={0}
    >
      <AppText color={colors.textSecondary}>{label}</AppText>
      <AppText variant={variant} tabular style={styles.total}>
        {value}
      </AppText>
    </Row>
  );
};

const AcceptedTotals = ({ totals }) => {
  const { t } = useTranslation('customers');
  const { formatAmount } = useFormatters();

  if (totals.length === 0) {
    return (
      <TotalRow
        label={t('accepted_total')}
        value={t('nothing_accepted')}
        variant="bodyStrong"
      />
    );
  }
  return totals.map(({ currency, totalCents }) => (
    <TotalRow
      key={currency}
      label={
        totals.length > 1
          ? t('accepted_in_currency', { currency })
          : t('accepted_total')
      }
      value={formatAmount(totalCents, currency)}
      variant={totals.length > 1 ? 'header' : 'title'}
    />
  ));
};

const CustomerSummary = ({ customer }) => {
  const { t } = useTranslation('customers');
  const { name, phone, email, archived, taxExempt, acceptedTotals } = customer;

  return (
    <Card style={styles.card}>
      <Row gap={spacing.md}>
        <Avatar name={name} size={56} style={styles.avatar} />
        <View style={styles.identity}>
          <AppText variant="header" role="heading">
            {name}
          </AppText>
          {[phone, email].filter(Boolean).map(contact => (
            <AppText key={contact} variant="secondary" selectable>
              {contact}
            </AppText>
          ))}
          {(archived || taxExempt) && (
            <Row wrap gap={spacing.xs} style={styles.badges}>
              {archived && (
                <Badge label={t('archived')} icon="archive-outline" />
              )}
              {taxExempt && <Badge label={t('tax_exempt')} tone="info" />}
            </Row>
          )}
        </View>
      </Row>
      <Divider />
      <AcceptedTotals totals={acceptedTotals} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  avatar: { alignSelf: 'flex-start' },
  identity: { flex: 1 },
  badges: { marginTop: spacing.xs },
  total: { marginLeft: 'auto', paddingLeft: spacing.sm },
});

export default CustomerSummary;
