import {
  getDialableNumber,
  getEmailKey,
  getPhoneKey,
} from '../../domain/contact';
import { normalizeSearchText, splitSearchTerms } from '../../domain/search';
import { buildWhereClause, ID_LIST, pickFields, upsertRows } from '../rows';

const CUSTOMER_FIELDS = [
  'id',
  'shopId',
  'name',
  'phone',
  'email',
  'notes',
  'taxExempt',
  'archived',
  'deleted',
  'updatedAt',
];
const PHONE_TERM_PATTERN = /^[(+]*\d[\d().-]*$/;
const RECENT_QUOTE_COUNT = 200;

const decodeCustomer = row => ({
  ...pickFields(row, CUSTOMER_FIELDS),
  taxExempt: Boolean(row.taxExempt),
  archived: Boolean(row.archived),
  deleted: Boolean(row.deleted),
});

const selectWithQuoteCount = async (sql, clause, params) => {
  const rows = await sql.execute(
    `SELECT customers.*, (SELECT count(*) FROM quotes WHERE quotes.customer_id = customers.id) AS quote_count
     FROM ${clause}`,
    params,
  );
  return rows.map(row => ({
    ...decodeCustomer(row),
    quoteCount: row.quoteCount,
  }));
};

/** Also finds a deleted customer. */
export const findCustomerRecord = async (sql, id) => {
  const [row] = await sql.execute('SELECT * FROM customers WHERE id = ?', [id]);
  return row ? decodeCustomer(row) : null;
};

export const findCustomer = async (sql, id) =>
  (
    await selectWithQuoteCount(sql, 'customers WHERE id = ? AND NOT deleted', [
      id,
    ])
  )[0] ?? null;

export const findCustomerByContact = async (
  sql,
  { phone, email, excludedId },
) => {
  const [customer] = await selectWithQuoteCount(
    sql,
    `customers WHERE (phone_key = ? OR email_key = ?) AND NOT deleted AND id IS NOT ?
     ORDER BY archived LIMIT 1`,
    [getPhoneKey(phone) || null, getEmailKey(email) || null, excludedId],
  );
  return customer ?? null;
};

export const listCustomers = (sql, { searchText, archived, offset, limit }) => {
  const { where, params } = buildWhereClause([
    ['deleted = 0 AND archived = ?', archived],
    ...splitSearchTerms(searchText).map(term => [
      '(instr(search_text, ?) OR instr(search_text, ?))',
      term,
      PHONE_TERM_PATTERN.test(term) ? term.replace(/\D/g, '') : null,
    ]),
  ]);
  return selectWithQuoteCount(
    sql,
    `customers WHERE ${where} ORDER BY search_name, id LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  );
};

export const listRecentCustomers = (sql, limit) =>
  selectWithQuoteCount(
    sql,
    `(SELECT customer_id, quoted_at, number FROM quotes WHERE deleted = 0
      ORDER BY quoted_on DESC, quoted_at DESC, number DESC LIMIT ?) AS recent
     CROSS JOIN customers ON customers.id = recent.customer_id
     WHERE NOT archived GROUP BY customers.id ORDER BY max(quoted_at) DESC, max(number) DESC LIMIT ?`,
    [RECENT_QUOTE_COUNT, limit],
  );

export const listStoredCustomerIds = async (sql, ids) =>
  (
    await sql.execute(`SELECT id FROM customers WHERE id IN ${ID_LIST}`, [ids])
  ).map(({ id }) => id);

export const sumAcceptedTotals = (sql, customerId) =>
  sql.execute(
    `SELECT currency, sum(total_cents) AS total_cents FROM quotes
     WHERE customer_id = ? AND status = 'accepted' GROUP BY currency ORDER BY currency`,
    [customerId],
  );

export const saveCustomers = (sql, customers) =>
  upsertRows(
    sql,
    'customers',
    customers.map(customer => {
      const { name, phone, email } = customer;
      return {
        ...pickFields(customer, CUSTOMER_FIELDS),
        searchName: normalizeSearchText(name),
        searchText: normalizeSearchText(
          `${name} ${getDialableNumber(phone)} ${email}`,
        ),
        phoneKey: getPhoneKey(phone),
        emailKey: getEmailKey(email),
      };
    }),
  );

/** Restores each deleted customer that a quote refers to, and returns their ids. */
export const restoreReferencedCustomers = async sql => {
  // A restoration is not an edit, so updated_at = 0 lets any concurrent edit win over it.
  const rows = await sql.execute(
    `UPDATE customers SET deleted = 0, updated_at = 0
     WHERE deleted = 1 AND EXISTS (SELECT 1 FROM quotes WHERE customer_id = customers.id)
     RETURNING id`,
  );
  return rows.map(({ id }) => id);
};
