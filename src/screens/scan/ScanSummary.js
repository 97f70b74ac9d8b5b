import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Row from '../../common/Row';
import { useFormatters } from '../../hooks/useFormatters';

/** The outcome of the scan, beside the price of one wheel with the selected sections. */
const ScanSummary = ({ review }) => {
  const { t } = useTranslation('scan');
  const { formatAmount } = useFormatters();
  const { status, detectionCount, unitPriceCents, currency } = review;
  const title = t(`${status}_title`, { count: detectionCount });
  const price = formatAmount(unitPriceCents, currency);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Row align="flex-start">
      <View style={styles.outcome}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText variant="secondary">{t(`${status}_message`)}</AppText>
      </View>
      <View
        accessible
        role="group"
        aria-label={t('unit_price_label', { price })}
        style={styles.price}
      >
        <AppText variant="header" tabular>
          {price}
        </AppText>
        <AppText variant="secondary">{t('per_wheel')}</AppText>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  outcome: { flex: 1 },
  price: { alignItems: 'flex-end' },
});

export default ScanSummary;
