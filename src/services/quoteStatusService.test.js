import { buildFixedLine, buildPartLine } from '../../dev/seed/lineItemBuilders';
import { seedQuote } from '../../dev/seed/seedQuote';
import { createTestAccount } from '../../tests/support/createTestAccount';
import { TEST_NOW } from '../../tests/support/createTestAdapters';

const DAY_MS = 24 * 60 * 60 * 1000;

let services;
let clock;
let statusService;

beforeEach(async () => {
  ({
    services,
    adapters: { clock },
  } = await createTestAccount({ shop: { taxRatePct: 8 } }));
  statusService = services.quoteStatusService;
});

const shareQuote = async id =>
  statusService.recordShare(await services.quoteService.getQuoteDetails(id));

it('counts validity from the local date of sending', async () => {
  clock.set('2027-01-31T20:30:00-08:00');

  expect(await seedQuote(services, { status: 'sent' })).toMatchObject({
    sentOn: '2027-01-31',
    validUntil: '2027-03-02',
  });
});

it('freezes the shop, customer, tax and currency of a sent quote', async () => {
  const { id, customerId } = await seedQuote(services, {
    status: 'sent',
    lineItems: [buildFixedLine({ unitPriceCents: 10000 })],
  });

  await services.shopService.saveShop({
    name: 'Renamed',
    taxRatePct: 10,
    currency: 'EUR',
  });
  await services.customerService.saveCustomer({
    id: customerId,
    name: 'Renamed',
  });

  expect(await services.quoteService.getQuoteDetails(id)).toMatchObject({
    quote: { currency: 'USD' },
    totals: { totalCents: 10800 },
    snapshot: {
      shop: { name: 'Ridgeway Coatings' },
      customer: { name: 'Harbor Auto Body' },
    },
  });
});

it('keeps the status and dates when a sent quote is shared again', async () => {
  const { id, sentAt, validUntil } = await seedQuote(services, {
    status: 'sent',
  });
  clock.advance(5 * DAY_MS);

  expect(await shareQuote(id)).toMatchObject({
    status: 'sent',
    sentAt,
    validUntil,
  });
});

it('marks an unchanged draft as sent at the time it was shared', async () => {
  const { id } = await seedQuote(services);
  await shareQuote(id);
  clock.advance(2 * DAY_MS);

  expect(await statusService.markSent(id)).toMatchObject({
    sentAt: TEST_NOW,
    validUntil: '2027-02-14',
  });
});

it('marks a draft edited after its share as sent now', async () => {
  const { id } = await seedQuote(services);
  await shareQuote(id);
  await services.quoteService.updateDraft(id, quote => ({
    ...quote,
    note: 'Edited',
  }));
  clock.advance(2 * DAY_MS);

  expect(await statusService.markSent(id)).toMatchObject({
    sentAt: clock.now(),
    validUntil: '2027-02-16',
  });
});

it('clears both dates but not lastSharedAt on revert', async () => {
  const { id } = await seedQuote(services, { status: 'sent' });
  await shareQuote(id);

  expect(await statusService.revertToDraft(id)).toMatchObject({
    sentAt: null,
    validUntil: null,
    lastSharedAt: TEST_NOW,
  });
});

it('undoes an acceptance within 10 seconds', async () => {
  const { id } = await seedQuote(services, { status: 'accepted' });
  clock.advance(9999);

  expect(await statusService.undoAcceptance(id)).toMatchObject({
    status: 'sent',
    acceptedAt: null,
  });
});

it('rejects an undo after 10 seconds', async () => {
  const { id } = await seedQuote(services, { status: 'accepted' });
  clock.advance(10001);

  await expect(statusService.undoAcceptance(id)).rejects.toThrow(
    'undo_expired',
  );
});

it.each([
  ['markSent', 'sent'],
  ['markSent', 'accepted'],
  ['markAccepted', 'draft'],
  ['markAccepted', 'accepted'],
  ['undoAcceptance', 'draft'],
  ['undoAcceptance', 'sent'],
  ['revertToDraft', 'draft'],
  ['revertToDraft', 'accepted'],
])('rejects %s when the status is %s', async (transition, status) => {
  const { id } = await seedQuote(services, { status });

  await expect(statusService[transition](id)).rejects.toThrow(
    'rules:requires_',
  );
});

it.each([
  ['needs_customer', { customerId: null }],
  ['needs_line', { lineItems: [] }],
  ['needs_part_size', { lineItems: [buildPartLine({ widthIn: null })] }],
  ['negative_total', { adjustmentCents: -48001 }],
  [
    'total_too_large',
    { lineItems: [buildFixedLine({ qty: 2, unitPriceCents: 9999999999 })] },
  ],
])('refuses to send an incomplete draft with %s', async (errorKey, fields) => {
  const { id } = await seedQuote(services, fields);

  await expect(statusService.markSent(id)).rejects.toThrow(errorKey);
});
