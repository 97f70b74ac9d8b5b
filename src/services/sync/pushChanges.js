import {
  getDeviceSettings,
  saveDeviceSettings,
} from '../../database/repositories/deviceSettingRepository';
import { saveIncomingRecords } from '../../database/repositories/incomingRecordRepository';
import {
  acknowledgeChange,
  listPushableStates,
  saveSyncStates,
} from '../../database/repositories/syncStateRepository';
import { RECORD_TYPES, SCHEMA_VERSION } from './recordTypes';

const MAX_BATCH_SIZE = 200;
const SMALL_BATCH_SIZE = 10;
// At three bytes a character, a batch stays under the server's 8 MiB request limit.
const MAX_BATCH_CHARACTER_COUNT = 2000000;
const CHANGE_HISTORY_LENGTH = 10;

const buildChange = (
  { kind, id, revision, changeId, changeHistory },
  value,
) => ({
  kind,
  id,
  changeId,
  baseRevision: revision,
  schemaVersion: SCHEMA_VERSION,
  deleted: Boolean(value.deleted),
  data: {
    value,
    changeHistory: [...new Set([...changeHistory, changeId])].slice(
      -CHANGE_HISTORY_LENGTH,
    ),
  },
});

// Dependency order puts a record on the server no later than the quotes that refer to it.
const collectChanges = async (sql, batchSize) => {
  const changes = [];
  let characterCount = 0;
  for (const type of RECORD_TYPES) {
    for (const state of await listPushableStates(
      sql,
      type.kind,
      batchSize - changes.length,
    )) {
      const change = buildChange(state, await type.findValue(sql, state.id));
      changes.push(change);
      characterCount += JSON.stringify(change).length;
      if (characterCount > MAX_BATCH_CHARACTER_COUNT) {
        return changes;
      }
    }
  }
  return changes;
};

// The histories are stored before the request, because its response may never arrive.
const prepareBatch = async (sql, batchSize) => {
  const changes = await collectChanges(sql, batchSize);
  await saveSyncStates(
    sql,
    changes.map(({ kind, id, data }) => ({
      kind,
      id,
      changeHistory: data.changeHistory,
    })),
  );
  return changes;
};

const saveResults = async (sql, changes, results) => {
  let { syncCursor } = await getDeviceSettings(sql);
  for (const [index, { status, revision, record }] of results.entries()) {
    if (status === 'conflict') {
      await saveIncomingRecords(sql, [record]);
      continue;
    }
    const change = changes[index];
    await acknowledgeChange(sql, {
      ...change,
      revision,
      baseContentId: change.data.value.contentId ?? null,
    });
    // When no other phone wrote in between, this phone need not download its own change.
    if (revision === syncCursor + 1) {
      syncCursor = revision;
    }
  }
  await saveDeviceSettings(sql, { syncCursor });
};

/** Pushes one batch. Resolves false when there was nothing to push. */
export const pushChanges = async ({ database, api, usesSmallRequests }) => {
  const batchSize = usesSmallRequests ? SMALL_BATCH_SIZE : MAX_BATCH_SIZE;
  const changes = await database.write(sql => prepareBatch(sql, batchSize));
  if (changes.length === 0) {
    return false;
  }
  const { results } = await api.sync.pushChanges(changes);
  await database.write(sql => saveResults(sql, changes, results));
  return true;
};
