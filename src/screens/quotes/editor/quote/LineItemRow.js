import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../common/AppText';
import Badge from '../../../../common/Badge';
import Divider from '../../../../common/Divider';
import IconButton from '../../../../common/IconButton';
import Row from '../../../../common/Row';
import Touchable from '../../../../common/Touchable';
import ColorDot from '../../../../components/ColorDot';
import LineItemThumbnail from '../../../../components/LineItemThumbnail';
import { isLineItemPriced } from '../../../../domain/lineItems';
import {
  getLineItemTitle,
  joinDetails,
  listFinishRows,
  listLineItemOptions,
} from '../../../../domain/lineItemText';
import { useFormatters } from '../../../../hooks/useFormatters';
import { colors, radii, spacing } from '../../../../theme';
import { useUnitPriceFormatter } from '../line/useUnitPriceFormatter';

// A longer title moves a wide total to the next row instead of wrapping beside it.
const SHORT_TITLE_LENGTH = 28;

/** One segment of the items card. Its price comes as primitive props, so `memo` can skip it. */
const LineItemRow = ({
  lineItem,
  unitPriceCents,
  lineTotalCents,
  minimumApplied,
  currency,
  isFirst,
  isLast,
  onOpen,
  onOpenOptions,
}) => {
  const { t } = useTranslation('editor');
  const { locale, formatAmount } = useFormatters();
  const formatUnitPrice = useUnitPriceFormatter(currency);
  const title = getLineItemTitle(lineItem, locale);
  const isPriced = isLineItemPriced(lineItem);
  const totalText = isPriced && formatAmount(lineTotalCents, currency);
  const finishRows = listFinishRows(lineItem);
  const details = joinDetails([
    ...listLineItemOptions(lineItem, locale),
    unitPriceCents !== null &&
      (lineItem.qty !== 1 || lineItem.kind === 'fixed') &&
      formatUnitPrice(unitPriceCents, lineItem.unit),
  ]);
  const badgeText = isPriced
    ? minimumApplied && t('minimum_charge')
    : t(`unpriced_${lineItem.kind}`);

  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider style={styles.divider} />}
      <View>
        <Touchable
          aria-label={joinDetails([
            title,
            totalText,
            ...finishRows.map(({ text }) => text),
            details,
            badgeText,
          ])}
          onPress={() => onOpen(lineItem)}
          onLongPress={() => onOpenOptions(lineItem)}
          style={styles.line}
        >
          <LineItemThumbnail lineItem={lineItem} />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <AppText
                variant="bodyStrong"
                numberOfLines={3}
                style={[
                  styles.title,
                  title.length > SHORT_TITLE_LENGTH && styles.longTitle,
                ]}
              >
                {title}
              </AppText>
              <AppText variant="bodyStrong" tabular>
                {totalText}
              </AppText>
            </View>
            {finishRows.map(({ colorHex, text }) => (
              <Row key={text} align="flex-start" gap={6}>
                <ColorDot hex={colorHex} style={styles.dot} />
                <AppText variant="secondary" style={styles.text}>
                  {text}
                </AppText>
              </Row>
            ))}
            {details ? <AppText variant="secondary">{details}</AppText> : null}
            {badgeText ? (
              <Badge
                label={badgeText}
                tone={isPriced ? 'warning' : 'danger'}
                style={styles.badge}
              />
            ) : null}
          </View>
        </Touchable>
        <IconButton
          icon="dots-vertical"
          variant="plain"
          label={t('line_options', { title })}
          onPress={() => onOpenOptions(lineItem)}
          style={styles.options}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  segment: { backgroundColor: colors.surface },
  first: {
    paddingTop: spacing.xxs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.xxs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { marginHorizontal: spacing.lg },
  line: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingRight: spacing.xl,
  },
  title: { flexGrow: 1, flexBasis: 96 },
  longTitle: { flexBasis: 150 },
  dot: { marginTop: spacing.xs },
  badge: { marginTop: spacing.xs },
  options: { position: 'absolute', top: 0, right: 0 },
});

export default memo(LineItemRow);
