import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../../common/AppText';
import Button from '../../../../common/Button';
import Touchable from '../../../../common/Touchable';
import { isLineItemPriced } from '../../../../domain/lineItems';
import { priceLineItem } from '../../../../domain/pricing';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../../../hooks/useIsNarrowLayout';
import { colors, sizes, typography } from '../../../../theme';
import ActiveSheet from '../shared/ActiveSheet';
import TotalActionRow from '../shared/TotalActionRow';
import { useActiveSheet } from '../shared/useActiveSheet';
import BreakdownSheet from './BreakdownSheet';
import { useUnitPriceFormatter } from './useUnitPriceFormatter';

const SHEETS = { breakdown: BreakdownSheet };
// Below this width, a detail beside the Breakdown link would push Done to its own row.
const DETAIL_MIN_WIDTH = 296;
const TOUCH_OVERHANG = sizes.touchTarget - typography.secondary.lineHeight;

const PriceCaption = ({ lineItem, price, currency, onOpenBreakdown }) => {
  const { t } = useTranslation('editor');
  const formatUnitPrice = useUnitPriceFormatter(currency);
  const isNarrow = useIsNarrowLayout(DETAIL_MIN_WIDTH);

  if (lineItem.kind === 'fixed') {
    return <AppText variant="secondary">{t('line_total')}</AppText>;
  }
  const unitPriceText =
    lineItem.qty > 1 &&
    price.unitPriceCents !== null &&
    formatUnitPrice(price.unitPriceCents);
  const detail = price.minimumApplied ? t('minimum') : unitPriceText;
  return (
    <Touchable
      aria-label={t('breakdown')}
      accessibilityHint={detail || undefined}
      onPress={onOpenBreakdown}
      style={styles.breakdown}
    >
      <AppText variant="secondary">
        {detail && !isNarrow ? `${detail} · ` : null}
        <AppText variant="label" color={colors.primaryText}>
          {t('breakdown')}
        </AppText>
      </AppText>
    </Touchable>
  );
};

const LineItemFooter = ({ line, hasFieldError, onDone }) => {
  const { t } = useTranslation('editor');
  const { formatAmount } = useFormatters();
  const sheet = useActiveSheet();
  const { lineItem, draft } = line;
  const { currency } = draft.quote;
  const price = priceLineItem(lineItem, draft.rateSet, currency);
  const hasPrice = isLineItemPriced(lineItem) && !hasFieldError;

  const caption = hasPrice ? (
    <PriceCaption
      lineItem={lineItem}
      price={price}
      currency={currency}
      onOpenBreakdown={() => sheet.open('breakdown')}
    />
  ) : (
    <AppText
      variant="secondary"
      color={hasFieldError ? colors.danger : colors.textSecondary}
    >
      {t(hasFieldError ? 'check_fields' : `unpriced_${lineItem.kind}`)}
    </AppText>
  );

  return (
    <TotalActionRow
      label={t('line_total')}
      caption={caption}
      total={
        hasPrice ? formatAmount(price.lineTotalCents, currency) : t('no_price')
      }
    >
      <Button label={t('done')} onPress={onDone} />
      <ActiveSheet
        components={SHEETS}
        sheet={sheet}
        line={line}
        price={price}
      />
    </TotalActionRow>
  );
};

const styles = StyleSheet.create({
  breakdown: { paddingBottom: TOUCH_OVERHANG, marginBottom: -TOUCH_OVERHANG },
});

export default LineItemFooter;
