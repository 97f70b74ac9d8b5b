import { v4 as createUuid } from 'uuid';

import { SCHEMA_VERSION } from '../../src/services/sync/recordTypes';

/** Rewrites the shop on the server as a newer app version would. Takes `createTestAccount`'s result. */
export const pushNewerShopRecord = async ({ adapters, api, account }) => {
  const { kind, id, revision, data } = adapters.server
    .listRecords(account.email)
    .find(record => record.kind === 'shop');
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
