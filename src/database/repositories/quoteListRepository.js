import { expandQuoteNumberTerm } from '../../domain/quoteNumber';
import { splitSearchTerms } from '../../domain/search';
import { buildWhereClause } from '../rows';
import { mapLineItemsByQuote } from './lineItemRepository';

// The unary plus keeps SQLite on the index that is already in list order.
const SEARCH_TERM_CONDITION = `(instr(search_text, ?) OR instr(search_text, ?)
  OR +customer_id IN (SELECT id FROM customers WHERE instr(search_name, ?)))`;
const FOLLOW_UP_CONDITION =
  "status = 'sent' AND valid_until >= ? AND sent_on <= ?";

const selectSummaries = async (sql, clause, params) => {
  const rows = await sql.execute(
    `SELECT id, number, status, customer_id, currency, subtotal_cents, tax_cents, total_cents, line_count,
       quoted_at, quoted_on, created_on, sent_on, valid_until, accepted_at,
       (SELECT name FROM customers WHERE customers.id = customer_id) AS customer_name,
       (SELECT count(*) > 1 FROM quotes AS other WHERE other.number = quotes.number AND other.deleted = 0)
         AS has_duplicate_number
     FROM quotes ${clause}`,
    params,
  );
  const lineItemsByQuote = await mapLineItemsByQuote(
    sql,
    rows.map(({ id }) => id),
    1,
  );
  return rows.map(row => ({
    ...row,
    hasDuplicateNumber: Boolean(row.hasDuplicateNumber),
    firstLineItem: lineItemsByQuote.get(row.id)[0] ?? null,
  }));
};

const buildSearchCondition = term => {
  const numberTerm = expandQuoteNumberTerm(term);
  return [
    SEARCH_TERM_CONDITION,
    term,
    numberTerm === term ? null : numberTerm,
    term,
  ];
};

/** Newest first. `nextCursor` is null on the last page. */
export const listQuotePage = async (sql, filters, { cursor, limit }) => {
  const { searchText = '', status, fromDate, toDate, customerId } = filters;
  const { where, params } = buildWhereClause([
    ['deleted = 0'],
    status && ['status = ?', status],
    customerId && ['customer_id = ?', customerId],
    fromDate && ['quoted_on >= ?', fromDate],
    toDate && ['quoted_on <= ?', toDate],
    cursor && ['(quoted_on, quoted_at, number, id) < (?, ?, ?, ?)', ...cursor],
    ...splitSearchTerms(searchText).map(buildSearchCondition),
  ]);
  const summaries = await selectSummaries(
    sql,
    `WHERE ${where} ORDER BY quoted_on DESC, quoted_at DESC, number DESC, id DESC LIMIT ?`,
    [...params, limit + 1],
  );
  if (summaries.length <= limit) {
    return { items: summaries, nextCursor: null };
  }
  const { quotedOn, quotedAt, number, id } = summaries[limit - 1];
  return {
    items: summaries.slice(0, limit),
    nextCursor: [quotedOn, quotedAt, number, id],
  };
};

/** Unexpired sent quotes, soonest to expire first. */
export const listFollowUpPage = async (
  sql,
  { today, latestSentOn },
  { offset, limit },
) => {
  const [{ totalCount }] = await sql.execute(
    `SELECT count(*) AS total_count FROM quotes WHERE ${FOLLOW_UP_CONDITION}`,
    [today, latestSentOn],
  );
  const items = await selectSummaries(
    sql,
    `WHERE ${FOLLOW_UP_CONDITION} ORDER BY valid_until, number LIMIT ? OFFSET ?`,
    [today, latestSentOn, limit, offset],
  );
  return {
    items,
    totalCount,
    nextCursor: offset + limit < totalCount ? offset + limit : null,
  };
};

export const hasAnyQuote = async sql =>
  (await sql.execute('SELECT 1 FROM quotes WHERE deleted = 0 LIMIT 1')).length >
  0;

// Listing the statuses lets SQLite seek by date within quotes_by_status.
export const sumDailyTotals = (sql, { fromDate, toDate }) =>
  sql.execute(
    `SELECT status, quoted_on, currency, count(*) AS quote_count, total(total_cents) AS total_cents
     FROM quotes
     WHERE deleted = 0 AND status IN ('draft', 'sent', 'accepted') AND quoted_on BETWEEN ? AND ?
     GROUP BY status, quoted_on, currency`,
    [fromDate, toDate],
  );
