import { getLineItemName, listLineItemColors } from '../../domain/lineItemText';
import { listQuotePhotos } from '../../domain/quote';
import { formatQuoteNumber } from '../../domain/quoteNumber';
import { normalizeSearchText } from '../../domain/search';
import { ID_LIST, pickFields, upsertRows } from '../rows';
import { mapLineItemsByQuote, replaceLineItems } from './lineItemRepository';
import { releasePhotos, retainPhotos } from './photoReferenceRepository';

const QUOTE_FIELDS = [
  'id',
  'shopId',
  'number',
  'numberLocked',
  'customerId',
  'rateSetId',
  'status',
  'deleted',
  'currency',
  'taxRatePct',
  'taxExempt',
  'adjustmentCents',
  'adjustmentPct',
  'adjustmentNote',
  'depositCents',
  'depositPct',
  'note',
  'validUntil',
  'sentAt',
  'sentOn',
  'acceptedAt',
  'lastSharedAt',
  'createdAt',
  'createdOn',
  'updatedAt',
  'contentId',
  'conflictSourceNumber',
  'snapshot',
];

/** Also finds a deleted quote. */
export const findQuote = async (sql, id) => {
  const [row] = await sql.execute('SELECT * FROM quotes WHERE id = ?', [id]);
  if (!row) {
    return null;
  }
  const lineItemsByQuote = await mapLineItemsByQuote(sql, [id]);
  const photos = await sql.execute(
    `SELECT photos.id, file_name, width, height, line_item_id
     FROM quote_photos JOIN photos ON photos.id = photo_id
     WHERE quote_id = ? ORDER BY position`,
    [id],
  );
  return {
    ...pickFields(row, QUOTE_FIELDS),
    numberLocked: Boolean(row.numberLocked),
    deleted: Boolean(row.deleted),
    taxExempt: Boolean(row.taxExempt),
    snapshot: JSON.parse(row.snapshot),
    lineItems: lineItemsByQuote.get(id),
    photos,
  };
};

/** Counts deleted quotes, and downloaded ones that this app version cannot open yet. */
export const getNextQuoteNumber = async sql => {
  const [{ storedNumber, incomingNumber }] = await sql.execute(
    `SELECT (SELECT max(number) FROM quotes) AS stored_number,
       (SELECT max(CAST(data ->> '$.value.number' AS INTEGER)) FROM incoming_records WHERE kind = 'quote')
         AS incoming_number`,
  );
  return Math.max(storedNumber ?? 0, incomingNumber ?? 0) + 1;
};

export const countQuotesWithNumber = async (sql, number) => {
  const [{ quoteCount }] = await sql.execute(
    'SELECT count(*) AS quote_count FROM quotes WHERE number = ? AND deleted = 0',
    [number],
  );
  return quoteCount;
};

export const listQuoteNumbers = (sql, ids) =>
  sql.execute(`SELECT id, number FROM quotes WHERE id IN ${ID_LIST}`, [ids]);

export const listQuotesWithRepeatedNumbers = sql =>
  sql.execute(
    `SELECT id, number, number_locked, deleted FROM quotes
     WHERE number IN (SELECT number FROM quotes GROUP BY number HAVING count(*) > 1)
     ORDER BY number, created_at, id`,
  );

/** The photos and frozen logos that the stored versions of `quoteIds` refer to. */
export const listReferencedPhotos = (sql, quoteIds) =>
  sql.execute(
    `SELECT quote_id, photos.id, file_name FROM (
       SELECT quote_id, photo_id FROM quote_photos WHERE quote_id IN ${ID_LIST}
       UNION ALL SELECT id, logo_photo_id FROM quotes WHERE id IN ${ID_LIST}
     ) CROSS JOIN photos ON photos.id = photo_id`,
    [quoteIds, quoteIds],
  );

const buildSearchText = quote =>
  normalizeSearchText(
    [
      formatQuoteNumber(quote.number),
      quote.snapshot?.customer?.name,
      ...new Set(
        quote.lineItems.flatMap(lineItem => [
          getLineItemName(lineItem, 'en-US'),
          ...listLineItemColors(lineItem),
        ]),
      ),
    ].join(' '),
  );

const buildQuoteRow = ({ quote, totals }) => ({
  ...pickFields(quote, QUOTE_FIELDS),
  ...pickFields(totals, ['subtotalCents', 'taxCents', 'totalCents']),
  lineCount: quote.lineItems.length,
  quotedAt: quote.sentAt ?? quote.createdAt,
  quotedOn: quote.sentOn ?? quote.createdOn,
  logoPhotoId: quote.snapshot?.shop.logo?.id ?? null,
  searchText: buildSearchText(quote),
});

const buildPhotoRows = quote =>
  quote.photos.map(({ id, lineItemId = null }, position) => ({
    quoteId: quote.id,
    photoId: id,
    lineItemId,
    position,
  }));

/** Stores each `{quote, totals}` whole, replacing its lines and photo references. */
export const saveQuotes = async (
  sql,
  pricedQuotes,
  { isRemote = false } = {},
) => {
  const quotes = pricedQuotes.map(({ quote }) => quote);
  const quoteIds = quotes.map(({ id }) => id);
  const previousPhotos = await listReferencedPhotos(sql, quoteIds);
  await retainPhotos(sql, quotes.flatMap(listQuotePhotos), { isRemote });
  await upsertRows(sql, 'quotes', pricedQuotes.map(buildQuoteRow));
  await sql.execute(`DELETE FROM quote_photos WHERE quote_id IN ${ID_LIST}`, [
    quoteIds,
  ]);
  await replaceLineItems(sql, pricedQuotes);
  await upsertRows(sql, 'quote_photos', quotes.flatMap(buildPhotoRows));
  await releasePhotos(
    sql,
    previousPhotos.map(({ id }) => id),
    { isRemote },
  );
};
