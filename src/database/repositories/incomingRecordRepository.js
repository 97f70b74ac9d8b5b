import { ID_LIST, pickFields, upsertRows } from '../rows';

const RECORD_FIELDS = [
  'kind',
  'id',
  'revision',
  'changeId',
  'schemaVersion',
  'data',
];

export const saveIncomingRecords = (sql, records) =>
  upsertRows(
    sql,
    'incoming_records',
    records.map(record => pickFields(record, RECORD_FIELDS)),
  );

export const countIncomingRecords = async sql => {
  const [{ recordCount }] = await sql.execute(
    'SELECT count(*) AS record_count FROM incoming_records',
  );
  return recordCount;
};

export const listIncomingKinds = async sql =>
  (await sql.execute('SELECT DISTINCT kind FROM incoming_records')).map(
    ({ kind }) => kind,
  );

/** Each record comes with `localChange`: this phone's unsent change to it, or null. */
export const listIncomingRecords = async (
  sql,
  { kind, maxSchemaVersion, afterId, limit },
) => {
  const rows = await sql.execute(
    `SELECT incoming.*, state.change_id AS local_change_id, state.change_history, state.base_content_id
     FROM incoming_records AS incoming LEFT JOIN sync_states AS state USING (kind, id)
     WHERE incoming.kind = ? AND schema_version <= ? AND incoming.id > ? ORDER BY incoming.id LIMIT ?`,
    [kind, maxSchemaVersion, afterId, limit],
  );
  return rows.map(
    ({
      id,
      revision,
      changeId,
      data,
      localChangeId,
      changeHistory,
      baseContentId,
    }) => ({
      id,
      revision,
      changeId,
      data: JSON.parse(data),
      localChange: localChangeId && {
        changeId: localChangeId,
        changeHistory: JSON.parse(changeHistory),
        baseContentId,
      },
    }),
  );
};

export const deleteIncomingRecords = (sql, kind, ids) =>
  sql.execute(
    `DELETE FROM incoming_records WHERE kind = ? AND id IN ${ID_LIST}`,
    [kind, ids],
  );

export const deleteAllIncomingRecords = sql =>
  sql.execute('DELETE FROM incoming_records');

export const hasUnsupportedRecord = async (
  sql,
  { kinds, maxSchemaVersion },
) => {
  const rows = await sql.execute(
    `SELECT 1 FROM incoming_records WHERE schema_version > ? OR kind NOT IN ${ID_LIST} LIMIT 1`,
    [maxSchemaVersion, kinds],
  );
  return rows.length > 0;
};
