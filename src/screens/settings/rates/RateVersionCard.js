import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../common/AppText';
import Badge from '../../../common/Badge';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Divider from '../../../common/Divider';
import Row from '../../../common/Row';
import { joinDetails } from '../../../domain/lineItemText';
import { compareRates, formatRateField } from '../../../domain/rateFields';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import ValueChangeRow from './ValueChangeRow';

/** Lists what changed since `previousRateSet`, or every rate for the first version. */
const RateVersionCard = ({ rateSet, previousRateSet, currency, isCurrent }) => {
  const { t } = useTranslation('settings');
  const { locale, formatDate, formatTime, getLocalDate } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(!previousRateSet);
  const rows = compareRates(previousRateSet ?? rateSet, rateSet).filter(
    ({ isChanged }) => isExpanded || isChanged,
  );
  const numberFormat = { currency, locale };

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <View style={styles.titles}>
          <AppText variant="section" role="heading">
            {t('version', { version: rateSet.version })}
          </AppText>
          <AppText variant="secondary">
            {joinDetails([
              formatDate(getLocalDate(rateSet.createdAt)),
              formatTime(rateSet.createdAt),
            ])}
          </AppText>
        </View>
        {isCurrent && <Badge label={t('current_version')} tone="success" />}
      </Row>
      <Divider style={styles.divider} />
      {rows.map(({ name, value, previousValue }) => (
        <ValueChangeRow
          key={name}
          label={t([`standalone_rate_labels.${name}`, `rate_labels.${name}`])}
          value={formatRateField(name, value, numberFormat)}
          previousValue={formatRateField(name, previousValue, numberFormat)}
        />
      ))}
      {rows.length === 0 && (
        <AppText variant="secondary">{t('unchanged_version')}</AppText>
      )}
      {previousRateSet && (
        <Button
          variant="text"
          compact
          label={t(isExpanded ? 'show_rate_changes' : 'show_all_rates')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  titles: { flex: 1 },
  divider: { marginVertical: spacing.sm },
  toggle: {
    justifyContent: 'flex-start',
    marginBottom: -spacing.md,
    paddingHorizontal: 0,
  },
});

export default RateVersionCard;
