import { buildWheelLine } from '../../dev/seed/lineItemBuilders';
import { seedQuote } from '../../dev/seed/seedQuote';
import { createTestAccount } from '../../tests/support/createTestAccount';
import { updateLineItem } from '../domain/quoteEdits';

let services;
let adapters;
let draft;
let store;

beforeEach(async () => {
  ({ services, adapters } = await createTestAccount());
  draft = await seedQuote(services, {
    lineItems: [buildWheelLine(), buildWheelLine()],
  });
  store = services.draftService.getDraftStore(draft.id);
  store.subscribe(() => {});
  await store.flushUpdates();
});

const appendNote = text =>
  store.updateQuote(quote => ({ ...quote, note: quote.note + text }));
const readStoredQuote = () =>
  services.quoteService.getQuoteForEditing(draft.id);

it('shows an update before it is saved', () => {
  appendNote('a');

  expect(store.getState()).toMatchObject({
    quote: { note: 'a' },
    isSaving: true,
  });
});

it('saves an update made during a save exactly once', async () => {
  appendNote('a');
  await Promise.resolve();
  appendNote('b');
  await store.flushUpdates();

  expect((await readStoredQuote()).note).toBe('ab');
});

it('keeps a failed update visible and reports the error', async () => {
  adapters.storageFaults.set({ failure: 'writes' });

  appendNote('a');
  await store.flushUpdates();

  expect(store.getState()).toMatchObject({
    quote: { note: 'a' },
    saveError: expect.any(Error),
  });
});

it('saves a failed update with the next one', async () => {
  adapters.storageFaults.set({ failure: 'writes' });
  appendNote('a');
  await store.flushUpdates();
  adapters.storageFaults.set({ failure: 'none' });

  appendNote('b');
  await store.flushUpdates();

  expect((await readStoredQuote()).note).toBe('ab');
});

it('does not overwrite a concurrent write to another field', async () => {
  services.quoteService.updateDraft(draft.id, quote => ({
    ...quote,
    taxExempt: true,
  }));
  appendNote('a');
  await store.flushUpdates();

  expect(await readStoredQuote()).toMatchObject({ note: 'a', taxExempt: true });
});

it('keeps the identity of an unchanged line across a save', async () => {
  const [editedLine, otherLine] = store.getState().quote.lineItems;

  store.updateQuote(quote =>
    updateLineItem(quote, editedLine.id, line => ({ ...line, qty: 2 })),
  );
  await store.flushUpdates();

  expect(store.getState().quote.lineItems[1]).toBe(otherLine);
});

it('shows the stored quote when it was sent before an update saved', async () => {
  services.quoteStatusService.markSent(draft.id);
  appendNote('a');
  await store.flushUpdates();

  expect(store.getState().quote).toMatchObject({ status: 'sent', note: '' });
});
