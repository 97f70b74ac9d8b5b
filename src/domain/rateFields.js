import { t } from '../i18n';
import { formatDecimal, formatPercent } from './decimal';
import { formatAmount } from './money';

// A rate set nests its bands and sections. Its "fields" are the same values in one flat object.

export const getRateFields = ({
  wheelBaseCentsByBand: { upTo15, upTo18, upTo20, over20 },
  sectionSurchargeCents: { spokes, lip, barrel, face },
  ...rates
}) => ({
  upTo15,
  upTo18,
  upTo20,
  over20,
  spokes,
  lip,
  barrel,
  face,
  stageExtraCents: rates.stageExtraCents,
  strippingPerWheelCents: rates.strippingPerWheelCents,
  partPerSqFtCents: rates.partPerSqFtCents,
  blastPerSqFtCents: rates.blastPerSqFtCents,
  coatMultiplier: rates.coatMultiplier,
  minimumChargeCents: rates.minimumChargeCents,
  minimumPerQuote: rates.minimumPerQuote,
  marginPct: rates.marginPct,
});

export const buildRates = ({
  upTo15,
  upTo18,
  upTo20,
  over20,
  spokes,
  lip,
  barrel,
  face,
  ...otherFields
}) => ({
  wheelBaseCentsByBand: { upTo15, upTo18, upTo20, over20 },
  sectionSurchargeCents: { spokes, lip, barrel, face },
  ...otherFields,
});

/** Lists `{name, previousValue, value, isChanged}` for every field. */
export const compareRates = (previousRates, rates) => {
  const previousFields = getRateFields(previousRates);
  return Object.entries(getRateFields(rates)).map(([name, value]) => ({
    name,
    previousValue: previousFields[name],
    value,
    isChanged: value !== previousFields[name],
  }));
};

/** Returns `rates` with `fields` applied, or null when no value would change. */
export const applyRateFields = (rates, fields) => {
  const updatedRates = buildRates({ ...getRateFields(rates), ...fields });
  return compareRates(rates, updatedRates).some(({ isChanged }) => isChanged)
    ? updatedRates
    : null;
};

export const formatRateField = (name, value, { currency, locale }) => {
  switch (name) {
    case 'coatMultiplier':
      return formatDecimal(value, locale);
    case 'marginPct':
      return formatPercent(value, locale);
    case 'minimumPerQuote':
      return t(
        value ? 'settings:minimum_per_quote' : 'settings:minimum_per_line',
      );
    default:
      return formatAmount(value, currency, locale);
  }
};
