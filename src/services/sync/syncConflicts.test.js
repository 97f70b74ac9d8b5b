import { seedQuote } from '../../../dev/seed/seedQuote';
import { createTestAccount } from '../../../tests/support/createTestAccount';
import {
  editQuoteNote,
  listStoredQuotes,
  openSecondDevice,
  syncDevices,
} from '../../../tests/support/syncDevices';
import { STARTER_RATES } from '../../domain/rates';

let first;
let second;
let quote;
let unusedCustomer;

beforeEach(async () => {
  first = await createTestAccount();
  quote = await seedQuote(first.services);
  unusedCustomer = await first.services.customerService.saveCustomer({
    name: 'Apex',
  });
  await syncDevices(first);
  second = await openSecondDevice(first);
  second.adapters.clock.advance(1000);
  second.adapters.network.setOnline(false);
});

const reconnectDevices = async () => {
  await syncDevices(first);
  second.adapters.network.setOnline(true);
  await syncDevices(second, first, second);
};

const editOnBothDevices = async () => {
  await editQuoteNote(first, quote.id, 'Earlier');
  await editQuoteNote(second, quote.id, 'Later');
  await reconnectDevices();
};

it('keeps the other version of an edited quote as a new draft', async () => {
  await editOnBothDevices();

  expect(await listStoredQuotes(first)).toMatchObject([
    { number: 1, note: 'Later' },
    { number: 2, note: 'Earlier', status: 'draft' },
  ]);
});

it('tells the user about a conflict copy on both phones', async () => {
  await editOnBothDevices();

  const expectedNotices = [
    { kind: 'conflict_copy', number: 2, sourceNumber: 1 },
  ];
  expect(await first.services.syncService.listNotices()).toMatchObject(
    expectedNotices,
  );
  expect(await second.services.syncService.listNotices()).toMatchObject(
    expectedNotices,
  );
});

it('syncs Revert to draft as an ordinary change', async () => {
  await first.services.quoteStatusService.markSent(quote.id);
  await reconnectDevices();

  await first.services.quoteStatusService.revertToDraft(quote.id);
  await syncDevices(first, second);

  expect(await listStoredQuotes(second)).toMatchObject([{ status: 'draft' }]);
});

it('renumbers an unshared draft whose number the other phone sent', async () => {
  await seedQuote(first.services);
  await seedQuote(second.services, { status: 'sent' });
  await reconnectDevices();

  expect(await listStoredQuotes(first)).toMatchObject([
    { number: 1 },
    { number: 2, status: 'sent' },
    { number: 3, status: 'draft' },
  ]);
});

it('flags two sent quotes that share a number', async () => {
  await seedQuote(first.services, { status: 'sent' });
  await seedQuote(second.services, { status: 'sent' });
  await reconnectDevices();

  const flaggedQuote = { number: 2, hasDuplicateNumber: true };
  expect(
    (await first.services.quoteService.listQuotes({ status: 'sent' })).items,
  ).toMatchObject([flaggedQuote, flaggedQuote]);
});

it('restores a deleted customer that a quote refers to', async () => {
  await first.services.customerService.deleteCustomer(unusedCustomer.id);
  await seedQuote(second.services, { customerId: unusedCustomer.id });
  await reconnectDevices();

  expect(
    await first.services.customerService.getCustomer(unusedCustomer.id),
  ).toMatchObject({ name: 'Apex' });
});

it('keeps a third phone’s edit of a customer that was deleted and restored', async () => {
  const third = await openSecondDevice(first);
  third.adapters.network.setOnline(false);
  await third.services.customerService.saveCustomer({
    id: unusedCustomer.id,
    name: 'Edited',
  });
  await second.services.customerService.deleteCustomer(unusedCustomer.id);
  await seedQuote(first.services, { customerId: unusedCustomer.id });
  await reconnectDevices();

  third.adapters.network.setOnline(true);
  await syncDevices(third);

  expect(
    await third.services.customerService.getCustomer(unusedCustomer.id),
  ).toMatchObject({ name: 'Edited' });
});

it('keeps the later edit of the shop', async () => {
  await first.services.shopService.saveShop({ name: 'Earlier' });
  await second.services.shopService.saveShop({ name: 'Later' });
  await reconnectDevices();

  expect((await first.services.shopService.getShop()).name).toBe('Later');
});

it('keeps every rate version in the same order on both phones', async () => {
  await first.services.rateService.saveRates({
    ...STARTER_RATES,
    marginPct: 10,
  });
  await second.services.rateService.saveRates({
    ...STARTER_RATES,
    marginPct: 20,
  });
  await reconnectDevices();

  const expectedRateSets = [
    { marginPct: 20 },
    { marginPct: 10 },
    { marginPct: 0 },
  ];
  expect(await first.services.rateService.listRateSets()).toMatchObject(
    expectedRateSets,
  );
  expect(await second.services.rateService.listRateSets()).toMatchObject(
    expectedRateSets,
  );
});
