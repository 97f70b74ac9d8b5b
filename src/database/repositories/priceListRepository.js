import { pickFields, upsertRows } from '../rows';

const ITEM_FIELDS = [
  'id',
  'shopId',
  'description',
  'unit',
  'unitPriceCents',
  'defaultQty',
  'deleted',
  'updatedAt',
];

const selectItems = async (sql, clause, params) =>
  (await sql.execute(`SELECT * FROM price_list_items ${clause}`, params)).map(
    row => ({
      ...row,
      deleted: Boolean(row.deleted),
    }),
  );

export const listPriceListItems = sql =>
  selectItems(sql, 'WHERE deleted = 0 ORDER BY description COLLATE NOCASE, id');

/** Also finds a deleted item. */
export const findPriceListItem = async (sql, id) =>
  (await selectItems(sql, 'WHERE id = ?', [id]))[0] ?? null;

export const savePriceListItems = (sql, items) =>
  upsertRows(
    sql,
    'price_list_items',
    items.map(item => pickFields(item, ITEM_FIELDS)),
  );
