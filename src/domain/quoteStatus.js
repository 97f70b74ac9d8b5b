import { addCalendarDays } from './calendar';
import { UserError } from './errors';

export const QUOTE_STATUSES = ['draft', 'sent', 'accepted'];
export const UNDO_WINDOW_MS = 10000;

export const assertStatus = (quote, expectedStatus) => {
  if (quote.status !== expectedStatus) {
    throw new UserError(`rules:requires_${expectedStatus}`, {
      status: quote.status,
    });
  }
};

/** The shop and customer details and the dates that a document issued on `today` prints. */
export const buildSnapshot = ({ shop, customer, today, locale }) => ({
  issuedOn: today,
  validUntil: addCalendarDays(today, shop.validityDays),
  locale,
  shop: {
    name: shop.name,
    phone: shop.phone,
    email: shop.email,
    address: shop.address,
    taxNumber: shop.taxNumber,
    taxLabel: shop.taxLabel,
    accentColor: shop.accentColor,
    terms: shop.terms,
    logo: shop.logo,
  },
  customer: customer && {
    name: customer.name,
    phone: customer.phone,
    email: customer.email,
  },
});

/** Records that the share sheet opened with a document that printed `snapshot`. */
export const recordShare = (quote, { snapshot, now }) => ({
  ...quote,
  snapshot: quote.status === 'draft' ? snapshot : quote.snapshot,
  lastSharedAt: now,
  numberLocked: true,
});

/** A draft that is unchanged since it was shared is sent as of that share, with what it printed. */
export const markSent = (quote, { snapshot: currentSnapshot, now }) => {
  assertStatus(quote, 'draft');
  const snapshot = quote.snapshot ?? currentSnapshot;
  return {
    ...quote,
    status: 'sent',
    numberLocked: true,
    snapshot,
    sentAt: quote.snapshot ? quote.lastSharedAt : now,
    sentOn: snapshot.issuedOn,
    validUntil: snapshot.validUntil,
  };
};

export const markAccepted = (quote, now) => {
  assertStatus(quote, 'sent');
  return { ...quote, status: 'accepted', acceptedAt: now };
};

export const getUndoRemainingMs = (quote, now) => {
  const elapsedMs = now - quote.acceptedAt;
  return quote.status === 'accepted' && elapsedMs >= 0
    ? Math.max(0, UNDO_WINDOW_MS - elapsedMs)
    : 0;
};

export const undoAcceptance = (quote, now) => {
  assertStatus(quote, 'accepted');
  if (getUndoRemainingMs(quote, now) === 0) {
    throw new UserError('rules:undo_expired');
  }
  return { ...quote, status: 'sent', acceptedAt: null };
};

export const revertToDraft = quote => {
  assertStatus(quote, 'sent');
  return {
    ...quote,
    status: 'draft',
    snapshot: null,
    sentAt: null,
    sentOn: null,
    validUntil: null,
  };
};

export const isQuoteExpired = ({ status, validUntil }, today) =>
  status === 'sent' && validUntil < today;
