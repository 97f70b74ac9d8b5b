import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';

const DEFAULT_LOCALE = 'en-US';

// One locale for each common format: 1,234.5  1.234,5  1 234,5  1’234.5
const FALLBACK_LOCALES = [DEFAULT_LOCALE, 'en-DE', 'en-FI', 'en-CH'];

// The system and Intl can use different space and apostrophe characters.
const normalizeSeparator = separator =>
  separator?.replace(/\s/, ' ').replace('’', "'");

const readSeparators = tag => {
  const sample = new Intl.NumberFormat(tag).format(1234567.8);
  const [, grouping, decimal] = sample.match(/(\D)567(\D)8$/) ?? [];
  return { tag, decimal, grouping: normalizeSeparator(grouping) };
};

/**
 * The language and the number format are separate settings: a phone in US
 * English can have a decimal comma, which is then the only separator on its keypad.
 */
const resolveLocale = () => {
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  const [{ languageTag, languageCode }] = getLocales();
  const candidates = [
    languageTag,
    `${languageCode}-${getCountry()}`,
    ...FALLBACK_LOCALES,
  ]
    .map(readSeparators)
    .filter(({ decimal }) => decimal === decimalSeparator);
  const exactMatch = candidates.find(
    ({ grouping }) => grouping === normalizeSeparator(groupingSeparator),
  );
  return (exactMatch ?? candidates[0])?.tag ?? DEFAULT_LOCALE;
};

export const createLocale = () => {
  const tag = resolveLocale();

  return {
    getLocale: () => tag,
    getCountry,
    getCurrency: () => getCurrencies()[0],
  };
};
