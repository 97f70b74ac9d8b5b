import { seedQuote } from '../../../dev/seed/seedQuote';
import { createTestAccount } from '../../../tests/support/createTestAccount';
import { seedPhotoQuote } from '../../../tests/support/seedPhotoQuote';
import {
  backUpServer,
  editQuoteNote,
  flushBackgroundWork,
  listServerPhotoIds,
  listStoredQuotes,
  openSecondDevice,
  syncDevices,
} from '../../../tests/support/syncDevices';

describe('after the server is restored from an older backup', () => {
  let first;
  let quote;
  let restoreServer;

  beforeEach(async () => {
    first = await createTestAccount();
    quote = await seedQuote(first.services);
    await syncDevices(first);
    restoreServer = backUpServer(first);
  });

  const pushNote = async (device, note) => {
    await editQuoteNote(device, quote.id, note);
    await syncDevices(device);
  };

  it('a phone sends a lost edit again although the epoch was not increased', async () => {
    await pushNote(first, 'Lost');

    restoreServer({ increasesEpoch: false });
    await syncDevices(first);

    expect(await listStoredQuotes(await openSecondDevice(first))).toMatchObject(
      [{ note: 'Lost' }],
    );
  });

  it('a phone sends only the records that the server lost', async () => {
    await pushNote(first, 'Lost');
    const pushSpy = jest.spyOn(first.api.sync, 'pushChanges');

    restoreServer();
    await syncDevices(first);

    expect(pushSpy.mock.calls).toMatchObject([[[{ id: quote.id }]]]);
  });

  it('a phone uploads a lost photo again', async () => {
    const { photos } = await seedPhotoQuote(first.services, first.adapters);
    await syncDevices(first);
    await flushBackgroundWork();

    restoreServer();
    await syncDevices(first);
    await flushBackgroundWork();

    expect(listServerPhotoIds(first)).toEqual([photos[0].id]);
  });

  it('a phone with an older version of a quote makes no conflict copy', async () => {
    await pushNote(first, 'Older');
    await pushNote(first, 'Old');
    const second = await openSecondDevice(first);
    second.adapters.network.setOnline(false);
    await pushNote(first, 'New');

    restoreServer();
    await syncDevices(first);
    second.adapters.network.setOnline(true);
    await syncDevices(second);

    expect(await listStoredQuotes(second)).toMatchObject([{ note: 'New' }]);
  });

  it('a phone recovers although the other one has reused its revisions', async () => {
    const second = await openSecondDevice(first);
    first.adapters.network.setOnline(false);
    await seedQuote(second.services, { customerId: null, note: 'Lost' });
    await syncDevices(second);
    second.adapters.network.setOnline(false);

    restoreServer();
    first.adapters.network.setOnline(true);
    await pushNote(first, 'New');
    second.adapters.network.setOnline(true);
    await syncDevices(second, first);

    expect(await listStoredQuotes(first)).toMatchObject([
      { note: 'New' },
      { note: 'Lost' },
    ]);
  });
});
