// Each seed runs in the page, so it cannot refer to anything outside its own body.

/**
 * Makes the app's first pull return `recordCount` records. When `remainingCount` is positive,
 * later pulls never respond, or fail with `laterStatus`.
 */
const seedIncomingRecords = async (
  session,
  { recordCount, remainingCount = 0, schemaVersion = 1, laterStatus },
) => {
  const {
    adapters: { transport },
    settings,
  } = await window.previewReady;
  const cursor = 1000;
  const records = Array.from({ length: recordCount }, (_, index) => ({
    kind: 'quote',
    id: `quote-${index}`,
    revision: cursor - index,
    changeId: `change-${index}`,
    schemaVersion,
    data: {},
  }));
  const hasMore = remainingCount > 0;
  const page = {
    records,
    cursor,
    hasMore,
    remainingCount,
    latestRevision: cursor,
    epoch: 0,
  };
  const success = {
    status: 200,
    headers: { 'content-type': 'application/json' },
  };
  const { httpAdapter } = transport;
  transport.httpAdapter = async config => {
    if (config.url !== '/sync/pull') {
      return httpAdapter(config);
    }
    if (config.params.cursor < cursor) {
      return { ...success, data: page, config };
    }
    if (!hasMore) {
      return { ...success, data: { ...page, records: [] }, config };
    }
    if (laterStatus) {
      settings.set({ serverStatus: laterStatus });
      return httpAdapter(config);
    }
    return new Promise(() => {});
  };
};

const seedQuotaError = async () => {
  const { transport } = (await window.previewReady).adapters;
  const { httpAdapter } = transport;
  transport.httpAdapter = config =>
    httpAdapter(config).catch(error => {
      error.response.data = { code: 'quota_exceeded' };
      throw error;
    });
};

const seedSyncNotices = async ({ services, seedQuote }) => {
  const notices = [
    { status: 'sent', kind: 'conflict_copy', sourceNumber: 1 },
    { status: 'draft', kind: 'conflict_copy', sourceNumber: 1 },
    { status: 'draft', kind: 'renumbered', sourceNumber: 2 },
  ];
  for (const { status, kind, sourceNumber } of notices) {
    const { id } = await seedQuote(services, { status });
    await services.database.write(sql =>
      sql.execute(
        'INSERT INTO sync_notices (quote_id, kind, source_number) VALUES (?, ?, ?)',
        [id, kind, sourceNumber],
      ),
    );
  }
};

const seedFailedUpload = async ({ services, importSampleLogo }) => {
  await services.shopService.saveShop({ logo: await importSampleLogo() });
  await services.database.write(sql =>
    sql.execute("UPDATE photos SET upload_state = 'failed'"),
  );
};

module.exports = {
  seedFailedUpload,
  seedIncomingRecords,
  seedQuotaError,
  seedSyncNotices,
};
