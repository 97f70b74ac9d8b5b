import { HttpError, validateFields } from './HttpError';

const MAX_PUSH_CHANGES = 200;
const MAX_RECORD_BYTES = 512 * 1024;
const MAX_PULL_RECORDS = 1000;
const DEFAULT_PULL_RECORDS = 500;

const isValidId = id => typeof id === 'string' && /^.{1,64}$/su.test(id);

const isValidChange = change =>
  /^[a-z][a-z0-9_-]*$/.test(change.kind) &&
  isValidId(change.id) &&
  isValidId(change.changeId) &&
  Number.isInteger(change.baseRevision) &&
  Number.isInteger(change.schemaVersion) &&
  typeof change.deleted === 'boolean' &&
  typeof change.data === 'object' &&
  change.data !== null;

const isOversized = ({ data }) =>
  new TextEncoder().encode(JSON.stringify(data)).length > MAX_RECORD_BYTES;

const applyChange = (account, change) => {
  const { kind, id, changeId, baseRevision, schemaVersion, deleted, data } =
    change;
  const key = `${kind}/${id}`;
  const storedRecord = account.recordsByKey.get(key);

  if (storedRecord?.changeId === changeId) {
    const { revision } = storedRecord;
    return { kind, id, status: 'applied', revision, record: null };
  }
  if (storedRecord && storedRecord.revision !== baseRevision) {
    const { revision } = storedRecord;
    return { kind, id, status: 'conflict', revision, record: storedRecord };
  }

  account.latestRevision += 1;
  const revision = account.latestRevision;
  // Reinserting the key keeps the map in revision order.
  account.recordsByKey.delete(key);
  account.recordsByKey.set(key, {
    kind,
    id,
    revision,
    changeId,
    schemaVersion,
    deleted,
    data,
  });
  return { kind, id, status: 'applied', revision, record: null };
};

export const createSyncRoutes = accountStore => ({
  'POST /sync/push': ({ accessToken, body: { changes } }) => {
    const { account } = accountStore.authenticate(accessToken);
    validateFields({
      changes:
        changes.length <= MAX_PUSH_CHANGES && changes.every(isValidChange),
    });
    if (changes.some(isOversized)) {
      throw new HttpError(413, 'payload_too_large');
    }
    const previousRevision = account.latestRevision;
    const results = changes.map(change => applyChange(account, change));
    if (account.latestRevision > previousRevision) {
      accountStore.publishEvent(account, {
        type: 'records_changed',
        revision: account.latestRevision,
      });
    }
    return { status: 200, body: { results } };
  },

  'GET /sync/pull': ({ accessToken, params }) => {
    const { account } = accountStore.authenticate(accessToken);
    const { cursor = 0, limit = DEFAULT_PULL_RECORDS } = params;
    validateFields({
      cursor: cursor >= 0,
      limit: limit >= 1 && limit <= MAX_PULL_RECORDS,
    });
    const newerRecords = [...account.recordsByKey.values()].filter(
      record => record.revision > cursor,
    );
    const records = newerRecords.slice(0, limit);
    const remainingCount = newerRecords.length - records.length;
    return {
      status: 200,
      body: {
        records,
        cursor: records.at(-1)?.revision ?? cursor,
        hasMore: remainingCount > 0,
        remainingCount,
        latestRevision: account.latestRevision,
        epoch: account.syncEpoch,
      },
    };
  },
});
