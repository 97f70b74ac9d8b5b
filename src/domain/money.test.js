import {
  formatAmount,
  formatAmountInput,
  getCurrencySymbol,
  parseAmountCents,
} from './money';

describe('parseAmountCents', () => {
  it.each([
    ['123,00', 12300],
    ['$1,200', 120000],
    ['1.200,50', 120050],
    ['12,99 €', 1299],
    [' 80 ', 8000],
    ['1,250', 125000],
    ['1\u202f200,50', 120050],
    ["CHF 1'200.50", 120050],
    ['₹1,20,000', 12000000],
    ['１２，０００円', 1200000],
    ['12.', 1200],
    ['١٢٫٥', 1250],
    ['1.15', 115],
    ['99,999,999.99', 9999999999],
  ])('reads %p as %p cents in en-US', (text, expectedCents) => {
    expect(parseAmountCents(text, 'en-US')).toBe(expectedCents);
  });

  it.each([
    '',
    '.',
    '$',
    '12abc',
    '1e3',
    '1.2.3',
    '-5',
    '$-5',
    '1.250',
    '1,2,3',
    '12 50',
    '50¢',
    '1,200,50',
    '100000000',
  ])('rejects %p', text => {
    expect(parseAmountCents(text, 'en-US')).toBeNull();
  });

  it('rejects 1,250 where the comma is the decimal separator', () => {
    expect(parseAmountCents('1,250', 'de-DE')).toBeNull();
  });

  it('reads 1.250 as thousands where the period groups', () => {
    expect(parseAmountCents('1.250', 'de-DE')).toBe(125000);
  });

  it.each(['en-US', 'de-DE', 'fr-FR', 'ar-EG', 'en-IN'])(
    'reads back formatted input in %s',
    locale => {
      expect(
        parseAmountCents(formatAmountInput(123456, 'EUR', locale), locale),
      ).toBe(123456);
    },
  );
});

describe('formatAmount', () => {
  it.each([
    [123120, 'USD', 'en-US', '$1,231.20'],
    [-3000, 'USD', 'en-US', '−$30.00'],
    [5866600, 'JPY', 'en-US', '¥58,666'],
    [120050, 'EUR', 'de-DE', '1.200,50\u00a0€'],
  ])('formats %p %s in %s as %s', (cents, currency, locale, expected) => {
    expect(formatAmount(cents, currency, locale)).toBe(expected);
  });
});

it('finds a currency symbol that follows the number', () => {
  expect(getCurrencySymbol('EUR', 'de-DE')).toBe('€');
});
