import { Fraction } from 'fraction.js';

import {
  normalizeNumberText,
  readDecimal,
  roundHalfUp,
  toFraction,
} from './decimal';

const METRIC_DECIMAL_COUNT = 4;
// Six decimals hold every fraction down to 1/64 exactly.
const IMPERIAL_DECIMAL_COUNT = 6;
const MILLIMETERS_BY_UNIT = { mm: 1, cm: 10, m: 1000 };

const METRIC_PATTERN = /^(.+?) ?(mm|cm|m)$/;
const FEET_PATTERN = /^([^']+?) ?(?:'|ft\.?|feet|foot)(?: ?-? ?(.+))?$/;
const INCH_UNIT_PATTERN = / ?(?:"|in\.?|inch|inches)$/;
const COMMON_FRACTION_PATTERN = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?([1-9]\d*)$/;
const AREA_UNIT_PATTERN = /(?:ft²|ft2|sq\.? ?ft\.?|square feet)$/i;

const normalizeLengthText = text =>
  normalizeNumberText(
    text
      .toLowerCase()
      .replace(/[¼-¾⅐-⅞]/g, glyph => ` ${glyph.normalize('NFKD')}`)
      .replace(/⁄/g, '/')
      .replace(/[‘’′]/g, "'")
      .replace(/[“”″]|''/g, '"'),
  );

const parseMagnitude = (text, locale) => {
  const match = COMMON_FRACTION_PATTERN.exec(text);
  if (match) {
    const [, whole = '0', numerator, denominator] = match;
    const fraction = new Fraction(BigInt(numerator), BigInt(denominator));
    // An improper fraction is a typing error: "121/2" stands for 12 1/2, not for 60.5.
    return fraction.lt(1) ? fraction.add(BigInt(whole)) : null;
  }
  const { value } = readDecimal(text, locale, {
    maxDecimals: IMPERIAL_DECIMAL_COUNT,
  });
  return Number.isFinite(value) ? toFraction(value) : null;
};

const roundToDecimals = (fraction, decimalCount) =>
  roundHalfUp(fraction.mul(10 ** decimalCount)) / 10 ** decimalCount;

const parseMetricInches = ([, numberText, unit], locale) => {
  const millimeters = parseMagnitude(numberText, locale)?.mul(
    MILLIMETERS_BY_UNIT[unit],
  );
  return millimeters
    ? roundToDecimals(millimeters.div('25.4'), METRIC_DECIMAL_COUNT)
    : null;
};

const parseImperialInches = (feetText, inchesText, locale) => {
  const feet = parseMagnitude(feetText, locale);
  const inches = parseMagnitude(
    inchesText.replace(INCH_UNIT_PATTERN, ''),
    locale,
  );
  return feet && inches
    ? roundToDecimals(feet.mul(12).add(inches), IMPERIAL_DECIMAL_COUNT)
    : null;
};

/** Parses all of `text` as inches, feet and inches, or a metric length. Returns null when invalid. */
export const parseLengthInches = (text, locale) => {
  const normalized = normalizeLengthText(text);
  const metricMatch = METRIC_PATTERN.exec(normalized);
  if (metricMatch) {
    return parseMetricInches(metricMatch, locale);
  }
  const feetMatch = FEET_PATTERN.exec(normalized);
  return feetMatch
    ? parseImperialInches(feetMatch[1], feetMatch[2] ?? '0', locale)
    : parseImperialInches('0', normalized, locale);
};

export const readAreaSqFt = (text, locale) =>
  readDecimal(text.trim().replace(AREA_UNIT_PATTERN, ''), locale, {
    maxDecimals: 4,
  });
