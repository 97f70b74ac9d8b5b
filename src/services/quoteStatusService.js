import { findQuote } from '../database/repositories/quoteRepository';
import { UserError } from '../domain/errors';
import { findSendError } from '../domain/quote';
import {
  markAccepted,
  markSent,
  recordShare,
  revertToDraft,
  undoAcceptance,
} from '../domain/quoteStatus';
import { readQuoteDetails, requireQuote, writeQuote } from './quoteRecords';
import { mergeQuoteVersions } from './sync/quoteRecordType';

const PRINTED_FIELDS = ['number', 'contentId', 'status'];

// Sync can renumber or replace a quote while its document renders.
const assertUnchanged = (quote, printedQuote) => {
  if (PRINTED_FIELDS.some(field => quote[field] !== printedQuote[field])) {
    throw new UserError('document:preview_outdated', { quoteId: quote.id });
  }
};

export const createQuoteStatusService = ({ database, adapters }) => {
  const applyTransition = (id, transition) =>
    database.write(async sql => {
      const details = await readQuoteDetails(
        sql,
        await requireQuote(sql, id),
        adapters,
      );
      const now = adapters.clock.now();
      const quote = { ...transition(details, now), updatedAt: now };
      const sendError = findSendError(quote, details.totals);
      if (sendError) {
        throw sendError;
      }
      await writeQuote(sql, quote);
      return quote;
    });

  /** Takes the result of `recordShare`, and merges what sync wrote while the sheet was open. */
  const markSharedDraftSent = sharedDraft =>
    database.write(async sql => {
      const { id, contentId, snapshot } = sharedDraft;
      const now = adapters.clock.now();
      const quote = await mergeQuoteVersions(sql, {
        local: { ...markSent(sharedDraft, { snapshot, now }), updatedAt: now },
        remote: await findQuote(sql, id),
        baseContentId: contentId,
      });
      await writeQuote(sql, quote);
    });

  return {
    /** Call before the share sheet opens, with the details that the shared document printed. */
    recordShare: ({ quote: printedQuote, snapshot }) =>
      applyTransition(printedQuote.id, ({ quote }, now) => {
        assertUnchanged(quote, printedQuote);
        return recordShare(quote, { snapshot, now });
      }),
    markSharedDraftSent,
    markSent: id =>
      applyTransition(id, ({ quote, snapshot }, now) =>
        markSent(quote, { snapshot, now }),
      ),
    markAccepted: id =>
      applyTransition(id, ({ quote }, now) => markAccepted(quote, now)),
    undoAcceptance: id =>
      applyTransition(id, ({ quote }, now) => undoAcceptance(quote, now)),
    revertToDraft: id =>
      applyTransition(id, ({ quote }) => revertToDraft(quote)),
  };
};
