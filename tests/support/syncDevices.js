import { createTestAccount } from './createTestAccount';
import { createTestAdapters } from './createTestAdapters';

// A "device" is the result of createTestAccount.

/** Syncs each device in turn and throws a sync's error. */
export const syncDevices = async (...devices) => {
  for (const { services } of devices) {
    await services.syncService.syncNow();
    const { error } = services.syncService.getActivity();
    if (error) {
      throw error;
    }
  }
};

export const openSecondDevice = async ({ adapters: { server } }) => {
  const device = await createTestAccount({
    adapters: createTestAdapters({ server }),
  });
  await syncDevices(device);
  return device;
};

export const editQuoteNote = ({ services }, quoteId, note) =>
  services.quoteService.updateDraft(quoteId, quote => ({ ...quote, note }));

/** Every quote that is not deleted, in number order. */
export const listStoredQuotes = async ({ services: { quoteService } }) => {
  const { items } = await quoteService.listQuotes({}, { limit: 1000 });
  const quotes = await Promise.all(
    items.map(({ id }) => quoteService.getQuoteForEditing(id)),
  );
  return quotes.sort((first, second) => first.number - second.number);
};

/** Resolves once the work that needs no timer, such as a due photo transfer, has finished. */
export const flushBackgroundWork = () =>
  new Promise(resolve => setImmediate(resolve));

/** Copies the account's data on the in-memory server, and returns a function that restores the copy. */
export const backUpServer = ({ adapters: { server }, account: { email } }) => {
  const account = server.getState().accountsByEmail.get(email);
  const { latestRevision } = account;
  const records = [...account.recordsByKey];
  const photos = [...account.photosById];
  return ({ increasesEpoch = true } = {}) =>
    Object.assign(account, {
      latestRevision,
      recordsByKey: new Map(records),
      photosById: new Map(photos),
      syncEpoch: account.syncEpoch + Number(increasesEpoch),
    });
};

export const listServerPhotoIds = ({ adapters, account }) =>
  adapters.server.listPhotos(account.email).map(({ id }) => id);
