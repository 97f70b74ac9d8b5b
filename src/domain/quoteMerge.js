import { dequal as isDeepEqual } from 'dequal';

import { getQuoteContent, UNSENT_STATE } from './quote';
import { QUOTE_STATUSES } from './quoteStatus';

const hasSameContent = (first, second) =>
  isDeepEqual(getQuoteContent(first), getQuoteContent(second));

// Renumbering is not an edit: it must not bring back a draft that the other phone deleted.
const isEdited = (quote, baseContentId) =>
  quote.contentId !== baseContentId || quote.snapshot !== null;

const listPriorities = (quote, baseContentId) =>
  quote.deleted
    ? [1]
    : [
        isEdited(quote, baseContentId) ? 2 : 0,
        QUOTE_STATUSES.indexOf(quote.status),
        Number(quote.contentId !== baseContentId),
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

/**
 * Merges two phones' changes to one quote. `baseContentId` identifies the content that both began
 * with. Returns `{merged, copy}`: `copy` is the losing version where it must survive as a quote of
 * its own, or null. The caller gives it an id, and a number when it has none.
 */
export const mergeQuotes = ({ local, remote, baseContentId }) => {
  const [winner, loser] = rankVersions(local, remote, baseContentId);
  const merged = inheritShareState(winner, loser);
  if (winner.deleted || loser.deleted) {
    return { merged, copy: null };
  }
  const copy = { ...loser, conflictSourceNumber: merged.number };
  const hasOwnContent = !hasSameContent(winner, loser);
  const isOtherDocument =
    (loser.status !== 'draft' && hasOwnContent) ||
    (loser.numberLocked && loser.number !== merged.number);
  if (isOtherDocument) {
    return { merged, copy };
  }
  if (hasOwnContent && loser.contentId !== baseContentId) {
    return { merged, copy: { ...copy, ...UNSENT_STATE, number: null } };
  }
  return { merged, copy: null };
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
