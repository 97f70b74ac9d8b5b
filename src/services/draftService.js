import { createDraftStore } from './draftStore';

/** Gives every screen that edits a quote the same store, kept while it is in use or unsaved. */
export const createDraftService = ({ database, quoteService }) => {
  const storesByQuoteId = new Map();

  const getDraftStore = quoteId => {
    if (!storesByQuoteId.has(quoteId)) {
      const store = createDraftStore({
        quoteId,
        database,
        quoteService,
        onActiveChange: isActive => {
          if (isActive) {
            storesByQuoteId.set(quoteId, store);
          } else if (storesByQuoteId.get(quoteId) === store) {
            storesByQuoteId.delete(quoteId);
          }
        },
      });
      storesByQuoteId.set(quoteId, store);
    }
    return storesByQuoteId.get(quoteId);
  };

  return {
    getDraftStore,
    flushDrafts: () =>
      Promise.all(
        [...storesByQuoteId.values()].map(store => store.flushUpdates()),
      ),
  };
};
