import { formatDecimal } from '../../domain/decimal';
import { formatWholeAmount } from '../../domain/money';
import { t } from '../../i18n';

const MIN_AXIS_CENTS = 10000;
// Half of each step also prints short, for the middle rule.
const AXIS_STEPS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
const UNITS = [
  { size: 1e9, key: 'dashboard:axis_billions' },
  { size: 1e6, key: 'dashboard:axis_millions' },
  { size: 1e3, key: 'dashboard:axis_thousands' },
];

/** The smallest round amount that is at least `largestCents`. */
export const getAxisMaximumCents = largestCents => {
  const cents = Math.max(largestCents, MIN_AXIS_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(cents));
  return AXIS_STEPS.map(step => Math.round(step * magnitude)).find(
    maximum => maximum >= cents,
  );
};

/** `$2.5k`. Hermes on iOS has no compact notation, so the number replaces the digit of a formatted zero. */
export const formatAxisAmount = (cents, currency, locale) => {
  const amount = cents / 100;
  const unit = UNITS.find(({ size }) => amount >= size);
  if (!unit) {
    return formatWholeAmount(cents, currency, locale);
  }
  const compactText = t(unit.key, {
    value: formatDecimal(amount / unit.size, locale),
  });
  return formatWholeAmount(0, currency, locale).replace(
    new Intl.NumberFormat(locale).format(0),
    compactText,
  );
};

/** Evenly spaced bar indexes that end at the last bar. */
export const listLabeledIndexes = (barCount, maxLabelCount) => {
  const interval = Math.ceil(barCount / maxLabelCount);
  return Array.from({ length: barCount }, (_, index) => index).filter(
    index => (barCount - 1 - index) % interval === 0,
  );
};
