import { buildWheelLine } from '../../../dev/seed/lineItemBuilders';
import { seedQuote } from '../../../dev/seed/seedQuote';
import { createTestAccount } from '../../../tests/support/createTestAccount';
import { createTestAdapters } from '../../../tests/support/createTestAdapters';
import { pushNewerRecord } from '../../../tests/support/newerRecord';
import {
  editQuoteNote,
  listStoredQuotes,
  openSecondDevice,
  syncDevices,
} from '../../../tests/support/syncDevices';
import {
  MAX_LINE_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../domain/limits';

let first;
let quote;

beforeEach(async () => {
  first = await createTestAccount();
  quote = await seedQuote(first.services);
  await syncDevices(first);
});

const pushNewerVersion = async kind => {
  await first.services.close();
  await pushNewerRecord(first, kind);
};

describe('restore', () => {
  it('brings back a sent quote with identical details', async () => {
    await first.services.quoteStatusService.markSent(quote.id);
    await syncDevices(first);

    const second = await openSecondDevice(first);

    expect(
      await second.services.quoteService.getQuoteDetails(quote.id),
    ).toEqual(await first.services.quoteService.getQuoteDetails(quote.id));
  });

  it('applies a quote whose shop and customer have later revisions', async () => {
    await first.services.shopService.saveShop({ name: 'Renamed' });
    await first.services.customerService.saveCustomer({
      id: quote.customerId,
      name: 'Renamed',
    });
    await syncDevices(first);

    expect(await listStoredQuotes(await openSecondDevice(first))).toEqual([
      quote,
    ]);
  });

  it('continues numbering after a deleted quote', async () => {
    await first.services.quoteService.deleteDraft(quote.id);
    await syncDevices(first);

    const second = await openSecondDevice(first);

    expect((await seedQuote(second.services)).number).toBe(2);
  });

  it('stays at the restore step while the server fails', async () => {
    const adapters = createTestAdapters({ server: first.adapters.server });
    adapters.connection.failRequests({ route: 'GET /sync/pull', status: 500 });
    const second = await createTestAccount({ adapters });
    await second.services.syncService.syncNow();

    expect(await second.services.shopService.getSetupStep()).toBe('restore');
  });

  it('stays at the restore step when sync stops before its first request', async () => {
    const adapters = createTestAdapters({ server: first.adapters.server });
    adapters.connection.failRequests({ route: 'GET /sync/pull', status: 500 });
    const { services } = await createTestAccount({ adapters });
    await services.syncService.syncNow();

    const canceledSync = services.syncService.syncNow();
    services.syncService.stop();
    await canceledSync;

    expect(await services.shopService.getSetupStep()).toBe('restore');
  });

  it('moves a new account on to Shop Setup', async () => {
    const device = await createTestAccount({ isSetUp: false });
    await syncDevices(device);

    expect(await device.services.shopService.getSetupStep()).toBe('shop');
  });
});

describe('a record from a newer app version', () => {
  it('prompts for an update', async () => {
    await pushNewerVersion('quote');

    const { services } = await openSecondDevice(first);

    expect(await services.syncService.getBackupStatus()).toMatchObject({
      needsAppUpdate: true,
    });
  });

  it('keeps its quote number reserved', async () => {
    await pushNewerVersion('quote');

    const { services } = await openSecondDevice(first);

    expect((await seedQuote(services)).number).toBe(2);
  });

  it('is not overwritten by a local edit', async () => {
    const second = await openSecondDevice(first);
    await pushNewerVersion('quote');

    await editQuoteNote(second, quote.id, 'Old app');
    await syncDevices(second);

    const records = first.adapters.server.listRecords(first.account.email);
    expect(records.find(({ kind }) => kind === 'quote').schemaVersion).toBe(2);
  });

  it('does not make a restored shop look new', async () => {
    await pushNewerVersion('shop');

    const { services } = await openSecondDevice(first);

    expect(await services.shopService.getSetupStep()).toBe('restore');
  });
});

describe('pushing', () => {
  it('uploads one record for one edit', async () => {
    const pushSpy = jest.spyOn(first.api.sync, 'pushChanges');

    await editQuoteNote(first, quote.id, 'Edited');
    await syncDevices(first);

    expect(pushSpy.mock.calls).toMatchObject([
      [[{ kind: 'quote', id: quote.id }]],
    ]);
  });

  it('fits the largest quote that the app allows in one record', async () => {
    const name = '王'.repeat(MAX_NAME_LENGTH);
    const text = '王'.repeat(MAX_NOTES_LENGTH);
    const sectionColors = { spokes: name, lip: name, barrel: name, face: name };
    await first.services.shopService.saveShop({ terms: text });
    await seedQuote(first.services, {
      status: 'sent',
      note: text,
      lineItems: Array.from({ length: MAX_LINE_COUNT }, () =>
        buildWheelLine({ description: name, color: name, sectionColors }),
      ),
    });

    await syncDevices(first);

    expect(await first.services.syncService.countPendingChanges()).toBe(0);
  });

  it('makes no conflict copy after a lost response', async () => {
    first.adapters.connection.dropResponses({
      route: 'POST /sync/push',
      count: 1,
    });
    await editQuoteNote(first, quote.id, 'First');
    await first.services.syncService.syncNow();

    await editQuoteNote(first, quote.id, 'Second');
    await syncDevices(first);

    expect(await listStoredQuotes(first)).toMatchObject([{ note: 'Second' }]);
  });

  it('sends no request while backup is off', async () => {
    await first.services.syncService.setBackupEnabled(false);
    const requestCount = first.adapters.connection.requests.length;

    await editQuoteNote(first, quote.id, 'Private');
    await syncDevices(first);

    expect(first.adapters.connection.requests).toHaveLength(requestCount);
  });

  it('sends the changes made while backup was off once it is on', async () => {
    await first.services.syncService.setBackupEnabled(false);
    await editQuoteNote(first, quote.id, 'Later');

    await first.services.syncService.setBackupEnabled(true);
    await syncDevices(first);

    expect(await listStoredQuotes(await openSecondDevice(first))).toMatchObject(
      [{ note: 'Later' }],
    );
  });

  it('sends smaller batches after a proxy refused the size of one', async () => {
    first.adapters.connection.failRequests({
      route: 'POST /sync/push',
      status: 413,
      count: 1,
    });
    for (const name of 'ABCDEFGHIJKL') {
      await first.services.customerService.saveCustomer({ name });
    }
    const pushSpy = jest.spyOn(first.api.sync, 'pushChanges');

    await first.services.syncService.syncNow();
    await syncDevices(first);

    expect(pushSpy.mock.calls.map(([changes]) => changes.length)).toEqual([
      12, 10, 2,
    ]);
  });
});
