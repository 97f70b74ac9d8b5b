import { findCustomer } from '../database/repositories/customerRepository';
import {
  countQuotesWithNumber,
  findQuote,
  saveQuotes,
} from '../database/repositories/quoteRepository';
import { findRateSet } from '../database/repositories/rateSetRepository';
import { findShop } from '../database/repositories/shopRepository';
import { markRecordChanged } from '../database/repositories/syncStateRepository';
import { getToday } from '../domain/calendar';
import { UserError } from '../domain/errors';
import { calculateQuoteTotals } from '../domain/pricing';
import { buildSnapshot } from '../domain/quoteStatus';

// Steps that several quote use cases share inside their own transactions.

export const assertQuoteExists = (quote, id) => {
  if (!quote || quote.deleted) {
    throw new UserError('rules:quote_not_found', { id });
  }
};

export const requireQuote = async (sql, id) => {
  const quote = await findQuote(sql, id);
  assertQuoteExists(quote, id);
  return quote;
};

export const priceQuote = async (sql, quote) => {
  const rateSet = await findRateSet(sql, quote.rateSetId);
  return {
    quote,
    rateSet,
    totals: calculateQuoteTotals({ ...quote, rateSet }),
  };
};

/** Stores a change made on this phone and marks it for backup. */
export const writeQuote = async (sql, quote) => {
  const pricedQuote = await priceQuote(sql, quote);
  await saveQuotes(sql, [pricedQuote]);
  await markRecordChanged(sql, 'quote', quote.id);
  return pricedQuote;
};

export const readQuoteDetails = async (sql, quote, { clock, locale }) => {
  const customer = await findCustomer(sql, quote.customerId);
  const snapshot =
    quote.status === 'draft'
      ? buildSnapshot({
          shop: await findShop(sql),
          customer,
          today: getToday(clock),
          locale: locale.getLocale(),
        })
      : quote.snapshot;
  return {
    ...(await priceQuote(sql, quote)),
    customer,
    snapshot,
    hasDuplicateNumber: (await countQuotesWithNumber(sql, quote.number)) > 1,
  };
};
