import { v4 as createUuid } from 'uuid';

import { listStoredCustomerIds } from '../../database/repositories/customerRepository';
import { getDeviceSettings } from '../../database/repositories/deviceSettingRepository';
import {
  findQuote,
  getNextQuoteNumber,
  listQuoteNumbers,
  listReferencedPhotos,
  saveQuotes,
} from '../../database/repositories/quoteRepository';
import { listRateSets } from '../../database/repositories/rateSetRepository';
import { insertSyncNotices } from '../../database/repositories/syncNoticeRepository';
import { markRecordChanged } from '../../database/repositories/syncStateRepository';
import { calculateQuoteTotals } from '../../domain/pricing';
import { listQuotePhotos } from '../../domain/quote';
import { mergeQuotes } from '../../domain/quoteMerge';

const mapById = records => new Map(records.map(record => [record.id, record]));

const buildNotice = (quote, storedQuote) => {
  if (!storedQuote && quote.conflictSourceNumber !== null) {
    return {
      quoteId: quote.id,
      kind: 'conflict_copy',
      sourceNumber: quote.conflictSourceNumber,
    };
  }
  if (storedQuote && storedQuote.number !== quote.number) {
    return {
      quoteId: quote.id,
      kind: 'renumbered',
      sourceNumber: storedQuote.number,
    };
  }
  return null;
};

const saveValues = async (sql, quotes) => {
  const rateSetsById = mapById(await listRateSets(sql));
  const storedQuotesById = mapById(
    await listQuoteNumbers(
      sql,
      quotes.map(({ id }) => id),
    ),
  );
  const pricedQuotes = quotes.map(quote => ({
    quote,
    totals: calculateQuoteTotals({
      ...quote,
      rateSet: rateSetsById.get(quote.rateSetId),
    }),
  }));
  await saveQuotes(sql, pricedQuotes, { isRemote: true });

  // A new phone is not told about conflicts from before its restore.
  if ((await getDeviceSettings(sql)).restoreCompleted) {
    const notices = quotes.map(quote =>
      buildNotice(quote, storedQuotesById.get(quote.id)),
    );
    await insertSyncNotices(sql, notices.filter(Boolean));
  }
};

/** Stores a quote that sync itself changed, giving it the next number when it has none. */
export const saveResolvedQuote = async (sql, quote) => {
  await saveValues(sql, [
    { ...quote, number: quote.number ?? (await getNextQuoteNumber(sql)) },
  ]);
  await markRecordChanged(sql, 'quote', quote.id);
};

/** Stores the conflict copy, if there is one, and returns the merged quote for the caller to store. */
export const mergeQuoteVersions = async (sql, versions) => {
  const { merged, copy } = mergeQuotes(versions);
  if (copy) {
    await saveResolvedQuote(sql, { ...copy, id: createUuid() });
  }
  return merged;
};

const filterApplicable = async (sql, records) => {
  const rateSetsById = mapById(await listRateSets(sql));
  const customerIds = new Set(
    await listStoredCustomerIds(
      sql,
      records.map(({ data }) => data.value.customerId),
    ),
  );
  return records.filter(
    ({ data: { value } }) =>
      rateSetsById.has(value.rateSetId) &&
      (!value.customerId || customerIds.has(value.customerId)),
  );
};

const listDroppedPhotos = async (sql, remoteQuotes) => {
  const remoteQuotesById = mapById(remoteQuotes);
  const storedPhotos = await listReferencedPhotos(sql, [
    ...remoteQuotesById.keys(),
  ]);
  return storedPhotos.filter(
    photo =>
      !listQuotePhotos(remoteQuotesById.get(photo.quoteId)).some(
        ({ id }) => id === photo.id,
      ),
  );
};

export const QUOTE_RECORD_TYPE = {
  kind: 'quote',
  findValue: findQuote,
  saveValues,
  mergeValues: mergeQuoteVersions,
  filterApplicable,
  listPhotos: listQuotePhotos,
  listDroppedPhotos,
};
