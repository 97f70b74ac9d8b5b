import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';

const MIN_TWO_COLUMN_WIDTH = 300;

/** The outcome of the scan, and the price of one wheel with the selected sections. */
const ScanSummary = ({ review }) => {
  const { t } = useTranslation('scan');
  const { formatAmount } = useFormatters();
  const isStacked = useIsNarrowLayout(MIN_TWO_COLUMN_WIDTH);
  const { status, detectionCount, unitPriceCents, currency } = review;
  const title = t(`${status}_title`, { count: detectionCount });
  const price = formatAmount(unitPriceCents, currency);
  useAnnouncement(title);

  return (
    <View style={!isStacked && styles.columns}>
      <View style={!isStacked && styles.outcomeColumn}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText variant="secondary">{t(`${status}_message`)}</AppText>
      </View>
      <View
        accessible
        role="group"
        aria-label={t('unit_price_label', { price })}
        style={isStacked ? styles.priceRow : styles.priceColumn}
      >
        <AppText variant="header" tabular>
          {price}
        </AppText>
        <AppText variant="secondary">{t('per_wheel')}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  outcomeColumn: { flex: 1 },
  priceColumn: { alignItems: 'flex-end' },
  priceRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});

export default ScanSummary;
