import { listCurrencyOptions } from './currencyOptions';

const listCodes = (searchText, preferredCodes = []) =>
  listCurrencyOptions(searchText, preferredCodes).map(({ code }) => code);

it('lists preferred currencies before common ones', () => {
  expect(listCodes('', ['PLN', 'JPY']).slice(0, 3)).toEqual([
    'PLN',
    'JPY',
    'USD',
  ]);
});

it('lists a typed code before currencies whose countries contain the same letters', () => {
  expect(listCodes('all').slice(0, 2)).toEqual(['ALL', 'USD']);
});
