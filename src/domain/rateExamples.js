import { t } from '../i18n';
import { formatPercent, toFraction } from './decimal';
import { createPartItem, createWheelItem } from './lineItems';
import { formatAmount, roundAmountCents } from './money';
import { calculateQuoteTotals } from './pricing';

const MARGIN_EXAMPLE_COST_CENTS = 10000;

const defineWheelExample = (labelKey, fields) => ({
  labelKey,
  lineItem: createWheelItem(labelKey, { qty: 4, diameterIn: 18, ...fields }),
});

const defineBandExample = diameterIn =>
  defineWheelExample('example_wheels', { diameterIn });

const defineTwoToneExample = section =>
  defineWheelExample(`example_${section}`, {
    sections: [{ section, stage: 2 }],
  });

const definePartExample = (labelKey, fields) => ({
  labelKey,
  lineItem: createPartItem(labelKey, { lengthIn: 48, widthIn: 36, ...fields }),
});

// For each rate field, a job whose price depends on it.
const EXAMPLES_BY_FIELD = {
  upTo15: defineBandExample(15),
  upTo18: defineBandExample(18),
  upTo20: defineBandExample(20),
  over20: defineBandExample(22),
  spokes: defineTwoToneExample('spokes'),
  lip: defineTwoToneExample('lip'),
  barrel: defineTwoToneExample('barrel'),
  face: defineTwoToneExample('face'),
  stageExtraCents: defineWheelExample('example_stages', { stageCount: 2 }),
  strippingPerWheelCents: defineWheelExample('example_stripping', {
    stripping: true,
  }),
  partPerSqFtCents: definePartExample('example_panel'),
  blastPerSqFtCents: definePartExample('example_blast', { blast: true }),
  coatMultiplier: definePartExample('example_coats', { coats: 2 }),
  minimumChargeCents: definePartExample('example_bracket', {
    lengthIn: 6,
    widthIn: 4,
  }),
  marginPct: defineBandExample(18),
};

export const describeRateExample = fieldName => {
  const { labelKey, lineItem } = EXAMPLES_BY_FIELD[fieldName];
  return t(`settings:${labelKey}`, { diameter: lineItem.diameterIn });
};

/** The price before tax of the example job for `fieldName`. */
export const calculateRateExampleCents = (fieldName, rateSet, currency) =>
  calculateQuoteTotals({
    rateSet,
    currency,
    taxRatePct: 0,
    lineItems: [EXAMPLES_BY_FIELD[fieldName].lineItem],
  }).subtotalCents;

export const explainCoatMultiplier = (coatMultiplier, { locale }) =>
  t('settings:coat_multiplier_hint', {
    percent: formatPercent(
      toFraction(coatMultiplier).mul(100).valueOf(),
      locale,
    ),
  });

export const explainMargin = (marginPct, { currency, locale }) => {
  const priceCents = roundAmountCents(
    toFraction(marginPct).add(100).mul(MARGIN_EXAMPLE_COST_CENTS).div(100),
    currency,
  );
  return t('settings:margin_hint', {
    margin: formatPercent(marginPct, locale),
    cost: formatAmount(MARGIN_EXAMPLE_COST_CENTS, currency, locale),
    price: formatAmount(priceCents, currency, locale),
  });
};
