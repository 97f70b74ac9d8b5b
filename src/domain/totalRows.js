import { t } from '../i18n';
import { formatPercent } from './decimal';

const appendPercent = (label, percent, locale) =>
  percent === null
    ? label
    : `${label} (${formatPercent(Math.abs(percent), locale)})`;

export const getAdjustmentLabel = (
  { adjustmentNote, adjustmentPct, adjustmentCents },
  locale,
) => {
  const defaultLabel = t(
    (adjustmentPct ?? adjustmentCents) < 0
      ? 'rules:discount'
      : 'rules:surcharge',
  );
  return appendPercent(
    adjustmentNote.trim() || defaultLabel,
    adjustmentPct,
    locale,
  );
};

const getTaxLabel = (quote, shopTaxLabel, locale) => {
  const tax = shopTaxLabel || t('rules:tax');
  return quote.taxExempt
    ? t('rules:tax_exempt', { tax })
    : `${tax} ${formatPercent(quote.taxRatePct, locale)}`;
};

/**
 * The rows under a quote's lines, as `{key, label, amountCents}` in print order. The keys are
 * minimum, subtotal, adjustment, tax, total, deposit and balance; rows that do not apply are omitted.
 */
export const buildTotalRows = ({ quote, totals, taxLabel, locale }) => {
  const { minimumTopUpCents, adjustmentCents, totalCents, depositCents } =
    totals;
  const hasTaxRow = quote.taxExempt || quote.taxRatePct > 0;
  const depositLabel = appendPercent(
    t('rules:deposit'),
    quote.depositPct,
    locale,
  );
  return [
    minimumTopUpCents > 0 && [
      'minimum',
      t('rules:minimum_top_up'),
      minimumTopUpCents,
    ],
    ['subtotal', t('rules:subtotal'), totals.subtotalCents],
    adjustmentCents !== 0 && [
      'adjustment',
      getAdjustmentLabel(quote, locale),
      adjustmentCents,
    ],
    hasTaxRow && ['tax', getTaxLabel(quote, taxLabel, locale), totals.taxCents],
    ['total', t('rules:total'), totalCents],
    depositCents > 0 && ['deposit', depositLabel, depositCents],
    depositCents > 0 && [
      'balance',
      t('rules:balance'),
      totalCents - depositCents,
    ],
  ]
    .filter(Boolean)
    .map(([key, label, amountCents]) => ({ key, label, amountCents }));
};
