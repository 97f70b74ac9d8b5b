import isoCurrencies from 'currency-codes/data';

import { matchesSearch } from './search';

// ISO 4217 also lists metals, funds and accounting units, which no shop charges in.
const NON_CIRCULATING_PATTERN =
  /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/;

export const CURRENCIES = isoCurrencies
  .filter(({ code }) => !NON_CIRCULATING_PATTERN.test(code))
  .map(({ code, currency, digits, countries }) => ({
    code,
    name: currency,
    countries,
    decimalCount: digits === 0 ? 0 : 2,
  }));

const currenciesByCode = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

export const findCurrency = code => currenciesByCode.get(code) ?? null;

export const getDecimalCount = code => findCurrency(code)?.decimalCount ?? 2;

export const searchCurrencies = searchText =>
  CURRENCIES.filter(({ code, name, countries }) =>
    matchesSearch([code, name, ...countries].join(' '), searchText),
  );
