/** @typedef {import('./schema').components['schemas']} Schemas */

export const createSyncApi = client => ({
  /**
   * @param {Schemas['PushRequest']['changes']} changes
   * @returns {Promise<Schemas['PushResponse']>}
   */
  pushChanges: async changes =>
    (await client.post('/sync/push', { changes })).data,

  /** @returns {Promise<Schemas['PullResponse']>} */
  pullRecords: async ({ cursor, limit }) =>
    (await client.get('/sync/pull', { params: { cursor, limit } })).data,
});
