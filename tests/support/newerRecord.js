import { v4 as createUuid } from 'uuid';

import { SCHEMA_VERSION } from '../../src/services/sync/recordTypes';

/** Rewrites a record of `kind` on the server as a newer app version would. Takes `createTestAccount`'s result. */
export const pushNewerRecord = async ({ adapters, api, account }, kind) => {
  const { id, revision, data } = adapters.server
    .listRecords(account.email)
    .find(record => record.kind === kind);
  await api.sync.pushChanges([
    {
      kind,
      id,
      data,
      changeId: createUuid(),
      baseRevision: revision,
      schemaVersion: SCHEMA_VERSION + 1,
      deleted: false,
    },
  ]);
};
