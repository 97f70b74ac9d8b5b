import { dequal as isDeepEqual } from 'dequal';

import { getQuoteContent, UNSENT_STATE } from './quote';
import { QUOTE_STATUSES } from './quoteStatus';

const hasSameContent = (first, second) =>
  isDeepEqual(getQuoteContent(first), getQuoteContent(second));

// A shared draft counts, because Android can report a real send as canceled.
const isIssued = quote => quote.snapshot !== null;

const hasNewContent = (quote, baseContentId) =>
  quote.contentId !== baseContentId;

/** In descending order of importance. */
const listPriorities = (quote, baseContentId) => [
  QUOTE_STATUSES.indexOf(quote.status),
  Number(isIssued(quote)),
  Number(!quote.deleted && hasNewContent(quote, baseContentId)),
  // Renumbering is not an edit: it must not bring back a draft that the other phone deleted.
  Number(quote.deleted),
  quote.sentAt ?? 0,
  quote.updatedAt,
];

/** Returns `[winner, loser]`. The remote version wins a tie, so that nothing needs pushing. */
const rankVersions = (local, remote, baseContentId) => {
  const remotePriorities = listPriorities(remote, baseContentId);
  const firstDifference = listPriorities(local, baseContentId)
    .map((priority, index) => priority - remotePriorities[index])
    .find(difference => difference !== 0);
  return firstDifference > 0 ? [local, remote] : [remote, local];
};

const inheritShareState = (winner, loser) => ({
  ...winner,
  number:
    loser.numberLocked && !winner.numberLocked ? loser.number : winner.number,
  numberLocked: winner.numberLocked || loser.numberLocked,
  // While a draft holds a snapshot, lastSharedAt is the time at which that snapshot was printed.
  lastSharedAt: winner.lastSharedAt ?? loser.lastSharedAt,
});

const buildConflictCopy = (loser, merged, baseContentId) => {
  const copy = { ...loser, conflictSourceNumber: merged.number };
  if (loser.numberLocked && loser.number !== merged.number) {
    return copy;
  }
  if (loser.deleted || hasSameContent(loser, merged)) {
    return null;
  }
  if (isIssued(loser)) {
    return copy;
  }
  return hasNewContent(loser, baseContentId)
    ? { ...copy, ...UNSENT_STATE, number: null }
    : null;
};

/**
 * Merges two phones' changes to one quote. `baseContentId` identifies the content that both began
 * with. Returns `{merged, copy}`: `copy` is the losing version where it must survive as a quote of
 * its own, or null. The caller gives it an id, and a number when it has none.
 */
export const mergeQuotes = ({ local, remote, baseContentId }) => {
  const [winner, loser] = rankVersions(local, remote, baseContentId);
  const merged = inheritShareState(winner, loser);
  return { merged, copy: buildConflictCopy(loser, merged, baseContentId) };
};

/**
 * `quotes` share their numbers with others and are sorted oldest first. A number stays with the
 * quotes that a customer may have seen or, when there is none, with the oldest draft.
 */
export const selectQuotesToRenumber = quotes => {
  const keptNumbers = new Set(
    quotes.filter(quote => quote.numberLocked).map(quote => quote.number),
  );
  const selectedQuotes = [];
  for (const draft of quotes.filter(
    quote => !quote.numberLocked && !quote.deleted,
  )) {
    if (keptNumbers.has(draft.number)) {
      selectedQuotes.push(draft);
    }
    keptNumbers.add(draft.number);
  }
  return selectedQuotes;
};
