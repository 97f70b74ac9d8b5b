import { buildFixedLine } from '../../dev/seed/lineItemBuilders';
import {
  addLineItem,
  addPhoto,
  copyLineItem,
  removeLineItem,
  setCustomer,
} from './quoteEdits';

it('refuses line 101', () => {
  const quote = {
    lineItems: Array.from({ length: 100 }, () => buildFixedLine()),
  };

  expect(() => addLineItem(quote, buildFixedLine())).toThrow('too_many_lines');
});

it('refuses photo 21', () => {
  const quote = {
    lineItems: [],
    photos: Array.from({ length: 20 }, (_, id) => ({ id })),
  };

  expect(() => addPhoto(quote, { id: 20 })).toThrow('too_many_photos');
});

it('inserts a copied line after its original', () => {
  const quote = copyLineItem(
    { lineItems: [{ id: 'a' }, { id: 'b' }] },
    'a',
    'copy',
  );

  expect(quote.lineItems.map(({ id }) => id)).toEqual(['a', 'copy', 'b']);
});

it('keeps the photos of a removed line on the quote', () => {
  const quote = {
    lineItems: [{ id: 'a' }],
    photos: [{ id: 'photo', lineItemId: 'a' }],
  };

  expect(removeLineItem(quote, 'a').photos).toEqual([
    { id: 'photo', lineItemId: null },
  ]);
});

it('takes the tax exemption of the chosen customer', () => {
  expect(
    setCustomer(
      { customerId: null, taxExempt: false },
      { id: 'a', taxExempt: true },
    ).taxExempt,
  ).toBe(true);
});

it('drops the exemption when the quote moves to a taxed customer', () => {
  expect(
    setCustomer(
      { customerId: 'a', taxExempt: true },
      { id: 'b', taxExempt: false },
    ).taxExempt,
  ).toBe(false);
});
