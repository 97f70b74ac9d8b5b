import {
  removeLineItemIfEmpty,
  restoreLineItem,
  upsertLineItem,
} from './lineItemEdits';
import { createPartItem } from './lineItems';
import { removeLineItem } from './quoteEdits';

const EMPTY_PART = createPartItem('part');
const EMPTY_QUOTE = { lineItems: [], photos: [] };
const QUOTE_WITH_PHOTO = {
  lineItems: [EMPTY_PART],
  photos: [{ id: 'photo', lineItemId: 'part' }],
};

it('does not add a new line that is still empty', () => {
  expect(upsertLineItem(EMPTY_QUOTE, EMPTY_PART, part => ({ ...part }))).toBe(
    EMPTY_QUOTE,
  );
});

it('keeps an empty line that has a photo', () => {
  expect(removeLineItemIfEmpty(QUOTE_WITH_PHOTO, 'part')).toBe(
    QUOTE_WITH_PHOTO,
  );
});

it('gives a restored line its photos back', () => {
  const quote = removeLineItem(QUOTE_WITH_PHOTO, 'part');

  expect(restoreLineItem(quote, QUOTE_WITH_PHOTO, 'part')).toEqual(
    QUOTE_WITH_PHOTO,
  );
});

it('does not duplicate a line that is restored twice', () => {
  expect(restoreLineItem(QUOTE_WITH_PHOTO, QUOTE_WITH_PHOTO, 'part')).toEqual(
    QUOTE_WITH_PHOTO,
  );
});
