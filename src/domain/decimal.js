import { Fraction } from 'fraction.js';

// Code points of zero in the Arabic, Persian, Devanagari and Bengali digit sets.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const SEPARATOR_EQUIVALENTS = { '٫': '.', '٬': ' ' };
// Japanese and Chinese keyboards type these forms of the ASCII characters.
const FULL_WIDTH_PATTERN = /[！-～]/g;
const NUMBER_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three, or the Indian form 1,20,000, then an optional decimal part.
const GROUPED_NUMBER_PATTERN =
  /^([1-9]\d{0,2}([., '’])(?:\d{3}\2)*\d{3}|[1-9]\d?(,)(?:\d{2},)+\d{3})(?:([.,])(\d*))?$/;

const separatorsByLocale = new Map();

const getSeparators = locale => {
  if (!separatorsByLocale.has(locale)) {
    const sample = new Intl.NumberFormat(locale).format(1234567.5);
    separatorsByLocale.set(locale, {
      decimal: sample[sample.length - 2],
      group: sample[sample.length - 6],
    });
  }
  return separatorsByLocale.get(locale);
};

const convertToAscii = character => {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero
    ? String(codePoint - zero)
    : SEPARATOR_EQUIVALENTS[character] ?? character;
};

export const normalizeNumberText = text =>
  text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .replace(/[^ -~]/g, convertToAscii);

const splitDigits = (text, groupSeparator) => {
  const plainMatch = NUMBER_PATTERN.exec(text);
  const groupedMatch = GROUPED_NUMBER_PATTERN.exec(text);
  if (groupedMatch) {
    const [, whole, westernSeparator, indianSeparator, point, decimals = ''] =
      groupedMatch;
    const separator = westernSeparator ?? indianSeparator;
    // Text such as "1,250" matches both patterns, and the device's convention decides.
    if (separator !== point && (!plainMatch || separator === groupSeparator)) {
      return { whole: whole.replace(/\D/g, ''), decimals };
    }
  }
  if (plainMatch && /\d/.test(text)) {
    return { whole: plainMatch[1] || '0', decimals: plainMatch[2] ?? '' };
  }
  return null;
};

/**
 * Parses all of `text` as a non-negative number with either decimal separator.
 * Returns `{value}`, or `{error}` with 'negative', 'not_a_number' or 'too_many_decimals'.
 * With `preferDecimal`, "8,875" is 8.875 in every locale.
 */
export const readDecimal = (
  text,
  locale,
  { maxDecimals, preferDecimal = false },
) => {
  const normalized = normalizeNumberText(text);
  if (/^[-−–]/.test(normalized)) {
    return { error: 'negative' };
  }
  const groupSeparator = preferDecimal ? null : getSeparators(locale).group;
  const digits = splitDigits(normalized, groupSeparator);
  if (!digits) {
    return { error: 'not_a_number' };
  }
  if (digits.decimals.length > maxDecimals) {
    return { error: 'too_many_decimals' };
  }
  return { value: Number(`${digits.whole}.${digits.decimals}`) };
};

export const readPercent = (text, locale) =>
  readDecimal(normalizeNumberText(text).replace(/^%|%$/, ''), locale, {
    maxDecimals: 3,
    preferDecimal: true,
  });

/** Formats without grouping, so `readDecimal` gives the same value back. */
export const formatDecimal = (value, locale) =>
  String(value).replace('.', getSeparators(locale).decimal);

export const formatPercent = (value, locale) =>
  `${formatDecimal(value, locale)}%`;

/** The exact rational for the decimal digits of `value`, not for its binary approximation. */
export const toFraction = value =>
  new Fraction(Number.isInteger(value) ? BigInt(value) : String(value));

/** Rounds the magnitude of `fraction` half-up to a multiple of the integer `step`. */
export const roundHalfUp = (fraction, step = 1) => {
  const divisor = fraction.d * BigInt(step);
  const stepCount = (2n * fraction.n + divisor) / (2n * divisor);
  return Number(fraction.s * stepCount) * step;
};
