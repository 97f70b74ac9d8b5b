import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../common/AppText';
import Badge from '../../../common/Badge';
import ListCard from '../../../common/ListCard';
import Row from '../../../common/Row';
import ColorDot from '../../../components/ColorDot';
import LineItemThumbnail from '../../../components/LineItemThumbnail';
import TotalsTable from '../../../components/TotalsTable';
import {
  formatQuantity,
  getLineItemTitle,
  joinDetails,
  listFinishRows,
  listLineItemOptions,
} from '../../../domain/lineItemText';
import { buildTotalRows } from '../../../domain/totalRows';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

const LineItemRow = ({ lineItem, price, currency }) => {
  const { t } = useTranslation('quotes');
  const { locale, formatAmount } = useFormatters();
  const hasUnitPrice = price.unitPriceCents !== null && lineItem.qty !== 1;
  const detailText = joinDetails([
    ...listLineItemOptions(lineItem, locale),
    hasUnitPrice &&
      t('unit_price', {
        quantity: formatQuantity(lineItem, locale),
        price: formatAmount(price.unitPriceCents, currency),
      }),
  ]);

  return (
    <Row accessible align="flex-start" gap={spacing.md} style={styles.section}>
      <LineItemThumbnail lineItem={lineItem} />
      <View style={styles.description}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {getLineItemTitle(lineItem, locale)}
          </AppText>
          <AppText variant="bodyStrong" tabular>
            {formatAmount(price.lineTotalCents, currency)}
          </AppText>
        </View>
        {listFinishRows(lineItem).map(({ colorHex, text }) => (
          <Row key={text} gap={6}>
            <ColorDot hex={colorHex} />
            <AppText variant="secondary" style={styles.finish}>
              {text}
            </AppText>
          </Row>
        ))}
        {detailText ? (
          <AppText variant="secondary">{detailText}</AppText>
        ) : null}
        {price.minimumApplied ? (
          <Badge
            label={t('minimum_charge')}
            tone="warning"
            style={styles.badge}
          />
        ) : null}
      </View>
    </Row>
  );
};

const ItemsCard = ({ details: { quote, totals, snapshot } }) => {
  const { t } = useTranslation('quotes');
  const { locale, formatAmount } = useFormatters();
  const totalRows = buildTotalRows({
    quote,
    totals,
    taxLabel: snapshot.shop.taxLabel,
    locale,
  }).map(({ key, label, amountCents }) => ({
    label,
    value: formatAmount(amountCents, quote.currency),
    emphasized: key === 'total',
  }));

  return (
    <ListCard>
      {quote.lineItems.map((lineItem, index) => (
        <LineItemRow
          key={lineItem.id}
          lineItem={lineItem}
          price={totals.lines[index]}
          currency={quote.currency}
        />
      ))}
      {quote.lineItems.length === 0 && (
        <AppText variant="secondary" style={styles.section}>
          {t('no_items')}
        </AppText>
      )}
      <TotalsTable rows={totalRows} style={styles.section} />
    </ListCard>
  );
};

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
  description: { flex: 1, alignSelf: 'center' },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: 104 },
  finish: { flex: 1 },
  badge: { marginTop: spacing.xs },
});

export default ItemsCard;
