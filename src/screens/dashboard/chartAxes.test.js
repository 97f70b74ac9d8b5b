import {
  formatAxisAmount,
  getAxisMaximumCents,
  listLabeledIndexes,
} from './chartAxes';

describe('getAxisMaximumCents', () => {
  it.each([
    [0, 10000],
    [412000, 500000],
    [500000, 500000],
    [999999, 1000000],
    [1000001, 1200000],
  ])('rounds %d up to %d', (largestCents, expectedCents) => {
    expect(getAxisMaximumCents(largestCents)).toBe(expectedCents);
  });
});

describe('formatAxisAmount', () => {
  it.each([
    [60000, 'USD', 'en-US', '$600'],
    [250000, 'USD', 'en-US', '$2.5k'],
    [120000000, 'USD', 'en-US', '$1.2M'],
    [250000, 'EUR', 'de-DE', '2,5k\u00a0€'],
  ])(
    'formats %d cents of %s for %s as %s',
    (cents, currency, locale, expectedText) => {
      expect(formatAxisAmount(cents, currency, locale)).toBe(expectedText);
    },
  );
});

describe('listLabeledIndexes', () => {
  it('spaces labels evenly back from the last bar', () => {
    expect(listLabeledIndexes(14, 4)).toEqual([1, 5, 9, 13]);
  });
});
