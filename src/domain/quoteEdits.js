import { UserError } from './errors';
import { MAX_LINE_COUNT, MAX_PHOTO_COUNT } from './limits';

// Each function returns a new quote and keeps the identity of the lines that it does not change.

const insertLineItem = (quote, index, lineItem) => {
  if (quote.lineItems.length >= MAX_LINE_COUNT) {
    throw new UserError('rules:too_many_lines', { max: MAX_LINE_COUNT });
  }
  const lineItems = [...quote.lineItems];
  lineItems.splice(index, 0, lineItem);
  return { ...quote, lineItems };
};

export const findLineItem = (quote, lineItemId) =>
  quote.lineItems.find(({ id }) => id === lineItemId) ?? null;

export const addLineItem = (quote, lineItem) =>
  insertLineItem(quote, quote.lineItems.length, lineItem);

/** `update` maps the current line item to the new one. */
export const updateLineItem = (quote, lineItemId, update) => ({
  ...quote,
  lineItems: quote.lineItems.map(lineItem =>
    lineItem.id === lineItemId ? update(lineItem) : lineItem,
  ),
});

export const copyLineItem = (quote, lineItemId, copyId) => {
  const index = quote.lineItems.findIndex(({ id }) => id === lineItemId);
  return index < 0
    ? quote
    : insertLineItem(quote, index + 1, {
        ...quote.lineItems[index],
        id: copyId,
      });
};

/** The line's photos stay on the quote. */
export const removeLineItem = (quote, lineItemId) => ({
  ...quote,
  lineItems: quote.lineItems.filter(({ id }) => id !== lineItemId),
  photos: quote.photos.map(photo =>
    photo.lineItemId === lineItemId ? { ...photo, lineItemId: null } : photo,
  ),
});

export const addPhoto = (quote, photo, lineItemId = null) => {
  if (quote.photos.length >= MAX_PHOTO_COUNT) {
    throw new UserError('rules:too_many_photos', { max: MAX_PHOTO_COUNT });
  }
  const attachedPhoto = {
    ...photo,
    lineItemId: findLineItem(quote, lineItemId)?.id ?? null,
  };
  return { ...quote, photos: [...quote.photos, attachedPhoto] };
};

export const removePhoto = (quote, photoId) => ({
  ...quote,
  photos: quote.photos.filter(({ id }) => id !== photoId),
});

/**
 * The quote takes the customer's tax exemption. An exemption set on the quote before any customer
 * was chosen stays.
 */
export const setCustomer = (quote, customer) => {
  const keepsExemption =
    quote.customerId === null || quote.customerId === customer.id;
  return {
    ...quote,
    customerId: customer.id,
    taxExempt: customer.taxExempt || (keepsExemption && quote.taxExempt),
  };
};

export const applyCurrentRates = (quote, { shop, rateSet }) => ({
  ...quote,
  rateSetId: rateSet.id,
  taxRatePct: shop.taxRatePct,
  currency: shop.currency,
});

export const hasOutdatedRates = (quote, { shop, rateSet }) =>
  quote.rateSetId !== rateSet.id ||
  quote.taxRatePct !== shop.taxRatePct ||
  quote.currency !== shop.currency;
