import { CURRENCIES, getDecimalCount } from './currencies';
import {
  formatDecimal,
  normalizeNumberText,
  readDecimal,
  roundHalfUp,
} from './decimal';
import { MAX_AMOUNT_CENTS } from './limits';

const CURRENCY_MARKS = [
  '[a-z]{0,3}[$€£¥￥₹₩₽₺₪₫₱฿₴₦]',
  ...CURRENCIES.map(({ code }) => code),
  'kr\\.?|rs\\.?|zł|kč|lei|円|元|원',
].join('|');
const CURRENCY_MARK_PATTERN = new RegExp(
  `^(?:${CURRENCY_MARKS})|(?:${CURRENCY_MARKS})$`,
  'i',
);

const formatsByKey = new Map();

const getCurrencyFormat = (currency, locale, decimalCount) => {
  const key = `${currency} ${locale} ${decimalCount}`;
  if (!formatsByKey.has(key)) {
    const format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    formatsByKey.set(key, format);
  }
  return formatsByKey.get(key);
};

/** Rounds an exact amount in hundredths to the smallest unit of `currency`. */
export const roundAmountCents = (exactCents, currency) =>
  roundHalfUp(exactCents, getDecimalCount(currency) === 0 ? 100 : 1);

/** Returns `{value}` in cents, or `{error}` with a `readDecimal` code or 'amount_too_large'. */
export const readAmountCents = (text, locale) => {
  const numberText = normalizeNumberText(text).replace(
    CURRENCY_MARK_PATTERN,
    '',
  );
  const { value, error } = readDecimal(numberText, locale, { maxDecimals: 2 });
  if (error) {
    return { error };
  }
  const cents = Math.round(value * 100);
  return cents > MAX_AMOUNT_CENTS
    ? { error: 'amount_too_large' }
    : { value: cents };
};

export const parseAmountCents = (text, locale) =>
  readAmountCents(text, locale).value ?? null;

// A rate entered before a change to a zero-decimal currency can still hold hundredths.
const countDisplayDecimals = (cents, currency) =>
  cents % 100 === 0 ? getDecimalCount(currency) : 2;

export const formatAmount = (cents, currency, locale) => {
  const format = getCurrencyFormat(
    currency,
    locale,
    countDisplayDecimals(cents, currency),
  );
  return `${cents < 0 ? '−' : ''}${format.format(Math.abs(cents) / 100)}`;
};

/** Formats to the nearest whole unit, for dashboard figures. */
export const formatWholeAmount = (cents, currency, locale) =>
  getCurrencyFormat(currency, locale, 0).format(Math.round(cents / 100));

/** Formats the text of an amount field: no symbol and no grouping. */
export const formatAmountInput = (cents, currency, locale) =>
  formatDecimal(
    (cents / 100).toFixed(countDisplayDecimals(cents, currency)),
    locale,
  );

export const getCurrencySymbol = (currency, locale) =>
  formatWholeAmount(0, currency, locale)
    .replace(new Intl.NumberFormat(locale).format(0), '')
    .trim();
