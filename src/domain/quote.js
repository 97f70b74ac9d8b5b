import { UserError } from './errors';
import { MAX_AMOUNT_CENTS } from './limits';
import { isLineItemPriced } from './lineItems';
import { applyCurrentRates } from './quoteEdits';

// Content is what the user edits in a draft. Number, status and dates are not content.
const EMPTY_CONTENT = {
  customerId: null,
  taxExempt: false,
  adjustmentCents: 0,
  adjustmentPct: null,
  adjustmentNote: '',
  depositCents: null,
  depositPct: null,
  note: '',
  lineItems: [],
  photos: [],
};
const CONTENT_FIELDS = [
  ...Object.keys(EMPTY_CONTENT),
  'rateSetId',
  'taxRatePct',
  'currency',
];

export const UNSENT_STATE = {
  status: 'draft',
  // True once a customer may have seen the number; such a quote is never renumbered.
  numberLocked: false,
  // What was printed besides the content: frozen on a sent quote, cleared by an edit of a draft.
  snapshot: null,
  validUntil: null,
  sentAt: null,
  sentOn: null,
  acceptedAt: null,
  lastSharedAt: null,
};

export const getQuoteContent = quote =>
  Object.fromEntries(CONTENT_FIELDS.map(field => [field, quote[field]]));

export const createDraftQuote = ({ id, shop, rateSet, now, today }) =>
  applyCurrentRates(
    {
      ...EMPTY_CONTENT,
      ...UNSENT_STATE,
      id,
      shopId: shop.id,
      number: null,
      // Replaced at every content edit, so a merge can tell which phone changed the content.
      contentId: id,
      conflictSourceNumber: null,
      createdAt: now,
      createdOn: today,
      updatedAt: now,
      deleted: false,
    },
    { shop, rateSet },
  );

/** A deleted quote keeps its row, so that its number is never reused. */
export const createQuoteTombstone = quote => ({
  ...quote,
  ...EMPTY_CONTENT,
  snapshot: null,
  deleted: true,
});

/** The first reason that the quote cannot be previewed or sent, as a UserError, or null. */
export const findSendError = (quote, totals) => {
  const unpricedLineItem = quote.lineItems.find(
    lineItem => !isLineItemPriced(lineItem),
  );
  const hasLines = quote.lineItems.length > 0;
  if (!quote.customerId) {
    return new UserError(
      hasLines ? 'rules:needs_customer' : 'rules:needs_customer_and_line',
    );
  }
  if (!hasLines) {
    return new UserError('rules:needs_line');
  }
  if (unpricedLineItem) {
    return new UserError(
      unpricedLineItem.kind === 'part'
        ? 'rules:needs_part_size'
        : 'rules:needs_line_price',
    );
  }
  if (totals.totalCents < 0) {
    return new UserError('rules:negative_total');
  }
  if (Math.max(totals.subtotalCents, totals.totalCents) > MAX_AMOUNT_CENTS) {
    return new UserError('rules:total_too_large');
  }
  return null;
};

/** Every image file that the quote needs: its photos and its frozen logo. */
export const listQuotePhotos = quote =>
  [...quote.photos, quote.snapshot?.shop.logo].filter(Boolean);
