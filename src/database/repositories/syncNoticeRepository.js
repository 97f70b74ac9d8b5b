import { insertMissingRows } from '../rows';

export const insertSyncNotices = (sql, notices) =>
  insertMissingRows(sql, 'sync_notices', notices);

export const listSyncNotices = sql =>
  sql.execute(
    `SELECT quote_id, kind, source_number, number
     FROM sync_notices CROSS JOIN quotes ON quotes.id = quote_id
     WHERE NOT deleted ORDER BY number, kind`,
  );

export const deleteSyncNotice = (sql, { quoteId, kind }) =>
  sql.execute('DELETE FROM sync_notices WHERE quote_id = ? AND kind = ?', [
    quoteId,
    kind,
  ]);
