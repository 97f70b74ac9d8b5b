import { v4 as createUuid } from 'uuid';

import { upsertRows } from '../rows';

// A record whose server version is still waiting to be merged is not pushable.
const PUSHABLE_STATES = `sync_states INDEXED BY sync_states_pending
  WHERE change_id IS NOT NULL
    AND NOT EXISTS (SELECT 1 FROM incoming_records WHERE kind = sync_states.kind AND id = sync_states.id)`;

/** Call this in the transaction that changes the record. */
export const markRecordChanged = (sql, kind, id) =>
  upsertRows(sql, 'sync_states', [{ kind, id, changeId: createUuid() }]);

/** Each record keeps its last change id, so that a phone can tell who already has that change. */
export const markAllRecordsUnsent = sql =>
  sql.execute(
    `UPDATE sync_states
     SET revision = 0, base_content_id = NULL, change_id = coalesce(change_id, change_history ->> '$[#-1]')`,
  );

export const countPendingChanges = async sql => {
  const [{ changeCount }] = await sql.execute(
    'SELECT count(*) AS change_count FROM sync_states WHERE change_id IS NOT NULL',
  );
  return changeCount;
};

export const hasPushableChange = async sql =>
  (await sql.execute(`SELECT 1 FROM ${PUSHABLE_STATES} LIMIT 1`)).length > 0;

export const listPushableStates = async (sql, kind, limit) => {
  const rows = await sql.execute(
    `SELECT * FROM ${PUSHABLE_STATES} AND kind = ? LIMIT ?`,
    [kind, limit],
  );
  return rows.map(row => ({
    ...row,
    changeHistory: JSON.parse(row.changeHistory),
  }));
};

/** Updates only the fields that `states` hold besides `kind` and `id`. */
export const saveSyncStates = (sql, states) =>
  upsertRows(sql, 'sync_states', states);

/** A record edited again since the push has another change id and stays pending. */
export const acknowledgeChange = (
  sql,
  { kind, id, changeId, revision, baseContentId },
) =>
  sql.execute(
    `UPDATE sync_states SET revision = ?, base_content_id = ?, change_id = nullif(change_id, ?)
     WHERE kind = ? AND id = ?`,
    [revision, baseContentId, changeId, kind, id],
  );
