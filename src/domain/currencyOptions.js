import { searchCurrencies } from './currencies';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD'];

/** Matching currencies: an exact code, `preferredCodes`, common currencies, then the rest by code. */
export const listCurrencyOptions = (searchText, preferredCodes) => {
  const rankedCodes = [
    searchText.trim().toUpperCase(),
    ...preferredCodes,
    ...COMMON_CODES,
  ];
  const getRank = ({ code }) =>
    rankedCodes.includes(code) ? rankedCodes.indexOf(code) : rankedCodes.length;
  return searchCurrencies(searchText).sort(
    (first, second) =>
      getRank(first) - getRank(second) || (first.code < second.code ? -1 : 1),
  );
};
