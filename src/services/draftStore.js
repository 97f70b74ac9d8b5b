import { replaceEqualDeep } from '@tanstack/react-query';

import { UserError } from '../domain/errors';
import { createEmitter } from '../utils/createEmitter';

const applyUpdates = (quote, updates) =>
  updates.reduce((result, update) => update(result), quote);

/**
 * The editable state of one quote. An update shows at once and is then applied to the stored
 * quote in a transaction, so it never overwrites a change that sync wrote in the meantime.
 * Updates that fail to save stay queued for the next attempt.
 */
export const createDraftStore = ({
  quoteId,
  database,
  quoteService,
  onActiveChange,
}) => {
  const changes = createEmitter();
  let state = {
    quote: null,
    isSaving: false,
    saveError: null,
    loadError: null,
  };
  let pendingUpdates = [];
  let isStale = true;
  let activeRun = null;

  const setState = fields => {
    const nextState = replaceEqualDeep(state, { ...state, ...fields });
    if (nextState !== state) {
      state = nextState;
      changes.emit();
    }
  };

  const reportActivity = () =>
    onActiveChange(changes.hasListeners() || pendingUpdates.length > 0);

  const savePendingUpdates = async () => {
    const updates = pendingUpdates;
    try {
      const storedQuote = await quoteService.updateDraft(quoteId, quote =>
        applyUpdates(quote, updates),
      );
      pendingUpdates = pendingUpdates.slice(updates.length);
      setState({
        quote: applyUpdates(storedQuote, pendingUpdates),
        saveError: null,
      });
      return true;
    } catch (saveError) {
      // A rule refused the updates, for example because another phone sent the quote.
      if (saveError instanceof UserError) {
        pendingUpdates = [];
        isStale = true;
      }
      setState({ saveError });
      return pendingUpdates.length === 0;
    }
  };

  const reloadQuote = async () => {
    isStale = false;
    try {
      const storedQuote = await quoteService.getQuoteForEditing(quoteId);
      setState({
        quote: applyUpdates(storedQuote, pendingUpdates),
        loadError: null,
      });
    } catch (loadError) {
      setState({ loadError });
    }
  };

  const runPendingWork = async () => {
    // Yield first, so that `activeRun` is set and updates made in one event share a transaction.
    await Promise.resolve();
    while (pendingUpdates.length > 0 || isStale) {
      if (pendingUpdates.length === 0) {
        await reloadQuote();
      } else if (!(await savePendingUpdates())) {
        break;
      }
    }
    activeRun = null;
    setState({ isSaving: false });
    reportActivity();
    return pendingUpdates.length === 0;
  };

  /** Saves queued updates and reloads. Resolves false when some remain unsaved. */
  const flushUpdates = () => {
    isStale = true;
    activeRun = activeRun ?? runPendingWork();
    return activeRun;
  };

  /** `update` must be pure, because it runs more than once. A UserError that it throws propagates. */
  const updateQuote = update => {
    const quote = update(state.quote);
    pendingUpdates = [...pendingUpdates, update];
    setState({ quote, isSaving: true });
    flushUpdates();
  };

  const subscribe = listener => {
    const unsubscribeFromChanges = changes.subscribe(listener);
    const unsubscribeFromDatabase = database.subscribe(() => flushUpdates());
    reportActivity();
    flushUpdates();
    return () => {
      unsubscribeFromChanges();
      unsubscribeFromDatabase();
      reportActivity();
    };
  };

  return { getState: () => state, subscribe, updateQuote, flushUpdates };
};
