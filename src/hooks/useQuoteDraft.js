import { useMemo, useSyncExternalStore } from 'react';

import { useAccountServices } from '../context/AccountProvider';
import { calculateQuoteTotals } from '../domain/pricing';
import { useRateSets } from './useRates';

/**
 * The autosaved quote `quoteId`, with live totals. An unused id gives an empty draft that is stored
 * at its first change. `quote`, `rateSet` and `totals` are null until all are loaded.
 */
export const useQuoteDraft = quoteId => {
  const { draftService } = useAccountServices();
  const store = useMemo(
    () => draftService.getDraftStore(quoteId),
    [draftService, quoteId],
  );
  const { quote, isSaving, saveError, loadError } = useSyncExternalStore(
    store.subscribe,
    store.getState,
  );
  const rateSetsQuery = useRateSets();
  const rateSet =
    rateSetsQuery.data?.find(({ id }) => id === quote?.rateSetId) ?? null;
  const totals = useMemo(
    () => rateSet && calculateQuoteTotals({ ...quote, rateSet }),
    [quote, rateSet],
  );

  return {
    quote: rateSet && quote,
    rateSet,
    totals,
    isSaving,
    saveError,
    loadError: rateSet ? null : loadError ?? rateSetsQuery.error,
    updateQuote: store.updateQuote,
    flushUpdates: store.flushUpdates,
    retryLoad: () =>
      Promise.all([store.flushUpdates(), rateSetsQuery.refetch()]),
  };
};
