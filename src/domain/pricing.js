import { toFraction } from './decimal';
import { listPartCosts, listWheelCosts, sumCosts } from './lineCosts';
import { isLineItemPriced } from './lineItems';
import { roundAmountCents } from './money';

const UNPRICED_LINE = {
  unitPriceCents: null,
  lineTotalCents: 0,
  minimumApplied: false,
};

const calculatePercentageCents = (amountCents, percent, currency) =>
  roundAmountCents(
    toFraction(amountCents).mul(toFraction(percent)).div(100),
    currency,
  );

const addMarginCents = (exactCents, rateSet, currency) =>
  roundAmountCents(
    exactCents.mul(toFraction(rateSet.marginPct).add(100)).div(100),
    currency,
  );

// A unit price is printed only where quantity × unit price equals the line total.
const getPrintableUnitPriceCents = (unitPriceCents, qty, lineTotalCents) =>
  toFraction(qty)
    .mul(toFraction(unitPriceCents))
    .equals(toFraction(lineTotalCents))
    ? unitPriceCents
    : null;

export const calculateWheelUnitPriceCents = (wheel, rateSet, currency) =>
  addMarginCents(sumCosts(listWheelCosts(wheel, rateSet)), rateSet, currency);

const priceWheelLine = (wheel, rateSet, currency) => {
  const unitPriceCents = calculateWheelUnitPriceCents(wheel, rateSet, currency);
  return {
    unitPriceCents,
    lineTotalCents: unitPriceCents * wheel.qty,
    minimumApplied: false,
  };
};

const pricePartLine = (part, rateSet, currency) => {
  const costCents = sumCosts(listPartCosts(part, rateSet));
  const minimumCents = toFraction(rateSet.minimumChargeCents);
  const minimumApplied = !rateSet.minimumPerQuote && costCents.lt(minimumCents);
  const lineTotalCents = addMarginCents(
    minimumApplied ? minimumCents : costCents,
    rateSet,
    currency,
  );
  const unitPriceCents = roundAmountCents(
    toFraction(lineTotalCents).div(part.qty),
    currency,
  );
  return {
    unitPriceCents: getPrintableUnitPriceCents(
      unitPriceCents,
      part.qty,
      lineTotalCents,
    ),
    lineTotalCents,
    minimumApplied,
  };
};

const priceFixedLine = ({ qty, unitPriceCents }, currency) => {
  const lineTotalCents = roundAmountCents(
    toFraction(qty).mul(unitPriceCents),
    currency,
  );
  return {
    unitPriceCents: getPrintableUnitPriceCents(
      unitPriceCents,
      qty,
      lineTotalCents,
    ),
    lineTotalCents,
    minimumApplied: false,
  };
};

export const priceLineItem = (lineItem, rateSet, currency) => {
  if (!isLineItemPriced(lineItem)) {
    return UNPRICED_LINE;
  }
  switch (lineItem.kind) {
    case 'wheel':
      return priceWheelLine(lineItem, rateSet, currency);
    case 'part':
      return pricePartLine(lineItem, rateSet, currency);
    default:
      return priceFixedLine(lineItem, currency);
  }
};

const calculateMinimumTopUpCents = (
  { rateSet, lineItems, currency },
  linesCents,
) => {
  if (!rateSet.minimumPerQuote || !lineItems.some(isLineItemPriced)) {
    return 0;
  }
  const minimumCents = addMarginCents(
    toFraction(rateSet.minimumChargeCents),
    rateSet,
    currency,
  );
  return Math.max(0, minimumCents - linesCents);
};

const resolveAmountCents = ({ cents, percent }, baseCents, currency) =>
  typeof percent === 'number'
    ? calculatePercentageCents(baseCents, percent, currency)
    : roundAmountCents(toFraction(cents ?? 0), currency);

/**
 * The one price calculation behind every screen, document and export.
 * `input` is a quote plus its `rateSet`; docs/pricing.md states the rules.
 */
export const calculateQuoteTotals = input => {
  const { rateSet, lineItems, currency } = input;
  const lines = lineItems.map(lineItem =>
    priceLineItem(lineItem, rateSet, currency),
  );
  const lineTotalsCents = lines.map(line => line.lineTotalCents);
  const linesCents = lineTotalsCents.reduce((sum, cents) => sum + cents, 0);
  const minimumTopUpCents = calculateMinimumTopUpCents(input, linesCents);
  const subtotalCents = linesCents + minimumTopUpCents;

  const adjustment = {
    cents: input.adjustmentCents,
    percent: input.adjustmentPct,
  };
  const adjustmentCents = resolveAmountCents(
    adjustment,
    subtotalCents,
    currency,
  );
  const taxableCents = subtotalCents + adjustmentCents;
  const taxCents = input.taxExempt
    ? 0
    : calculatePercentageCents(taxableCents, input.taxRatePct, currency);
  const totalCents = taxableCents + taxCents;

  const deposit = { cents: input.depositCents, percent: input.depositPct };
  const requestedDepositCents = resolveAmountCents(
    deposit,
    totalCents,
    currency,
  );

  return {
    lines,
    lineTotalsCents,
    minimumTopUpCents,
    subtotalCents,
    adjustmentCents,
    taxCents,
    totalCents,
    depositCents: Math.max(0, Math.min(requestedDepositCents, totalCents)),
  };
};
