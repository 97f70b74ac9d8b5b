import { dequal as isDeepEqual } from 'dequal';

import { createFixedItem, createPartItem, createWheelItem } from './lineItems';
import {
  addLineItem,
  findLineItem,
  removeLineItem,
  updateLineItem,
} from './quoteEdits';

const FACTORIES_BY_KIND = {
  wheel: createWheelItem,
  part: createPartItem,
  fixed: createFixedItem,
};

export const createLineItem = (kind, id) => FACTORIES_BY_KIND[kind](id);

/** A wheel is never empty, because its defaults have a price. */
export const isLineItemEmpty = lineItem =>
  lineItem.kind !== 'wheel' &&
  isDeepEqual(lineItem, createLineItem(lineItem.kind, lineItem.id));

export const addLineItemIfMissing = (quote, lineItem) =>
  findLineItem(quote, lineItem.id) ? quote : addLineItem(quote, lineItem);

/** Applies `update` to the line. A line that the quote lacks is added unless the result is empty. */
export const upsertLineItem = (quote, { kind, id }, update) => {
  if (findLineItem(quote, id)) {
    return updateLineItem(quote, id, update);
  }
  const lineItem = update(createLineItem(kind, id));
  return isLineItemEmpty(lineItem) ? quote : addLineItem(quote, lineItem);
};

/** A line with a photo stays. */
export const removeLineItemIfEmpty = (quote, lineItemId) => {
  const lineItem = findLineItem(quote, lineItemId);
  const hasPhoto = quote.photos.some(photo => photo.lineItemId === lineItemId);
  return lineItem && isLineItemEmpty(lineItem) && !hasPhoto
    ? removeLineItem(quote, lineItemId)
    : quote;
};

/** Undoes `removeLineItem`: the line takes the index and the photos that it had in `previousQuote`. */
export const restoreLineItem = (quote, previousQuote, lineItemId) => {
  const index = previousQuote.lineItems.findIndex(
    ({ id }) => id === lineItemId,
  );
  const lineItem = previousQuote.lineItems[index];
  const lineItems = addLineItemIfMissing(quote, lineItem).lineItems.filter(
    ({ id }) => id !== lineItemId,
  );
  lineItems.splice(index, 0, lineItem);

  const photoIds = previousQuote.photos
    .filter(photo => photo.lineItemId === lineItemId)
    .map(({ id }) => id);
  const photos = quote.photos.map(photo =>
    photoIds.includes(photo.id) ? { ...photo, lineItemId } : photo,
  );
  return { ...quote, lineItems, photos };
};
