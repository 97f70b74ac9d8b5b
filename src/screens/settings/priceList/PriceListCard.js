import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../common/Card';
import ListRow from '../../../common/ListRow';
import { formatQuantity, joinDetails } from '../../../domain/lineItemText';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';

const UNIT_ICONS = {
  each: 'tag-text-outline',
  ft: 'ruler',
  m: 'ruler',
  hour: 'clock-outline',
};

const PriceListCard = ({ item, currency, onPress }) => {
  const { t } = useTranslation('settings');
  const { locale, formatAmount } = useFormatters();
  const { description, unit, unitPriceCents, defaultQty } = item;
  const unitPrice = t('editor:unit_price', {
    price: formatAmount(unitPriceCents, currency),
    per: t(`editor:per_${unit}`),
  });
  const quantity = formatQuantity({ qty: defaultQty, unit }, locale);

  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        icon={UNIT_ICONS[unit]}
        title={description}
        subtitle={joinDetails([
          unitPrice,
          defaultQty !== 1 && t('item_usual_quantity', { quantity }),
        ])}
        onPress={onPress}
        style={styles.row}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs },
  row: { paddingHorizontal: spacing.md },
});

export default PriceListCard;
