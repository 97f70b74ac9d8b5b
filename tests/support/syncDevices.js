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
