import { findSendError } from '../domain/quote';
import {
  markAccepted,
  markSent,
  recordShare,
  revertToDraft,
  undoAcceptance,
} from '../domain/quoteStatus';
import { readQuoteDetails, requireQuote, writeQuote } from './quoteRecords';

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

  return {
    /** Call before the share sheet opens, with the snapshot that the shared document printed. */
    recordShare: (id, snapshot) =>
      applyTransition(id, ({ quote }, now) =>
        recordShare(quote, { snapshot, now }),
      ),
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
