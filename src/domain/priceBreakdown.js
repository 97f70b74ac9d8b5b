import { t } from '../i18n';
import { formatPercent, toFraction } from './decimal';
import { listPartCosts, listWheelCosts, sumCosts } from './lineCosts';
import { isLineItemPriced } from './lineItems';
import { roundAmountCents } from './money';
import { priceLineItem } from './pricing';
import { getHighestStage } from './wheelFinish';

/**
 * Rows of `{key, label, amountCents}` for the shop's eyes only. They sum to a wheel's unit price
 * or a part's line total: each row is the difference between two rounded running totals.
 */
export const buildPriceBreakdown = (
  lineItem,
  { rateSet, currency, locale },
) => {
  if (lineItem.kind === 'fixed' || !isLineItemPriced(lineItem)) {
    return [];
  }
  const isWheel = lineItem.kind === 'wheel';
  const costs = isWheel
    ? listWheelCosts(lineItem, rateSet)
    : listPartCosts(lineItem, rateSet);
  const price = priceLineItem(lineItem, rateSet, currency);

  const runningTotals = costs.map(({ component }, index) => ({
    key: component,
    cents: roundAmountCents(sumCosts(costs.slice(0, index + 1)), currency),
  }));
  if (price.minimumApplied) {
    const cents = roundAmountCents(
      toFraction(rateSet.minimumChargeCents),
      currency,
    );
    runningTotals.push({ key: 'minimum', cents });
  }
  if (rateSet.marginPct > 0) {
    runningTotals.push({
      key: 'margin',
      cents: isWheel ? price.unitPriceCents : price.lineTotalCents,
    });
  }

  const labelValues = {
    count: (isWheel ? getHighestStage(lineItem) : lineItem.coats) - 1,
    margin: formatPercent(rateSet.marginPct, locale),
  };
  return runningTotals.map(({ key, cents }, index) => ({
    key,
    label: t(`rules:cost_${key}`, labelValues),
    amountCents: cents - (runningTotals[index - 1]?.cents ?? 0),
  }));
};
