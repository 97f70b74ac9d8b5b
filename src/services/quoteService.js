import { dequal as isDeepEqual } from 'dequal';
import { v4 as createUuid } from 'uuid';

import { findCustomer } from '../database/repositories/customerRepository';
import { listQuotePage } from '../database/repositories/quoteListRepository';
import {
  findQuote,
  getNextQuoteNumber,
} from '../database/repositories/quoteRepository';
import { findCurrentRateSet } from '../database/repositories/rateSetRepository';
import { findShop } from '../database/repositories/shopRepository';
import { getToday } from '../domain/calendar';
import {
  createDraftQuote,
  createQuoteTombstone,
  getQuoteContent,
} from '../domain/quote';
import { applyCurrentRates } from '../domain/quoteEdits';
import { assertStatus } from '../domain/quoteStatus';
import {
  assertQuoteExists,
  priceQuote,
  readQuoteDetails,
  requireQuote,
  writeQuote,
} from './quoteRecords';

const PAGE_SIZE = 30;

export const createQuoteService = ({ database, adapters }) => {
  const { clock } = adapters;

  const readDraftInputs = async (sql, id) => ({
    id,
    shop: await findShop(sql),
    rateSet: await findCurrentRateSet(sql),
    now: clock.now(),
    today: getToday(clock),
  });

  const findOrBuildQuote = async (sql, id) =>
    (await findQuote(sql, id)) ??
    createDraftQuote(await readDraftInputs(sql, id));

  /**
   * Applies `update`, a pure function of the quote, to the content of a draft. The first change
   * creates the draft and gives it its number.
   */
  const updateDraft = (id, update) =>
    database.write(async sql => {
      const quote = await findOrBuildQuote(sql, id);
      assertQuoteExists(quote, id);
      assertStatus(quote, 'draft');
      const content = getQuoteContent(update(quote));
      if (isDeepEqual(content, getQuoteContent(quote))) {
        return quote;
      }
      const updatedQuote = {
        ...quote,
        ...content,
        number: quote.number ?? (await getNextQuoteNumber(sql)),
        contentId: createUuid(),
        snapshot: null,
        updatedAt: clock.now(),
      };
      await writeQuote(sql, updatedQuote);
      return updatedQuote;
    });

  /** Makes a new draft at current rates. `isTotalChanged` compares its total with the original's. */
  const duplicateQuote = id =>
    database.write(async sql => {
      const original = await priceQuote(sql, await requireQuote(sql, id));
      const draftInputs = await readDraftInputs(sql, createUuid());
      const customer = await findCustomer(sql, original.quote.customerId);
      const { quote, totals } = await writeQuote(sql, {
        ...createDraftQuote(draftInputs),
        ...applyCurrentRates(getQuoteContent(original.quote), draftInputs),
        taxExempt: original.quote.taxExempt || Boolean(customer?.taxExempt),
        number: await getNextQuoteNumber(sql),
      });
      const originalTotalCents = original.totals.totalCents;
      const originalCurrency = original.quote.currency;
      return {
        quote,
        totalCents: totals.totalCents,
        originalTotalCents,
        originalCurrency,
        isTotalChanged:
          totals.totalCents !== originalTotalCents ||
          quote.currency !== originalCurrency,
      };
    });

  const deleteDraft = id =>
    database.write(async sql => {
      const quote = await requireQuote(sql, id);
      assertStatus(quote, 'draft');
      await writeQuote(sql, {
        ...createQuoteTombstone(quote),
        updatedAt: clock.now(),
      });
    });

  /** Resolves null for a deleted or unknown quote. */
  const getQuoteDetails = id =>
    database.read(async sql => {
      const quote = await findQuote(sql, id);
      return quote && !quote.deleted
        ? readQuoteDetails(sql, quote, adapters)
        : null;
    });

  return {
    updateDraft,
    duplicateQuote,
    deleteDraft,
    getQuoteDetails,
    /** The stored quote, or an unsaved empty draft when `id` is new. */
    getQuoteForEditing: id => database.read(sql => findOrBuildQuote(sql, id)),
    /** `filters`: searchText, status, fromDate, toDate, customerId. Resolves `{items, nextCursor}`. */
    listQuotes: (filters = {}, { cursor = null, limit = PAGE_SIZE } = {}) =>
      database.read(sql => listQuotePage(sql, filters, { cursor, limit })),
  };
};
