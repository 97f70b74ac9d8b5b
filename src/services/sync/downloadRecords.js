import {
  getDeviceSettings,
  saveDeviceSettings,
} from '../../database/repositories/deviceSettingRepository';
import {
  countIncomingRecords,
  deleteAllIncomingRecords,
  saveIncomingRecords,
} from '../../database/repositories/incomingRecordRepository';
import { markAllPhotosAtRisk } from '../../database/repositories/photoRiskRepository';
import { markAllRecordsUnsent } from '../../database/repositories/syncStateRepository';

const MAX_PAGE_SIZE = 500;
const SMALL_PAGE_SIZE = 25;

const isServerRestored = (page, { syncCursor, syncEpoch }) =>
  page.epoch > syncEpoch || page.latestRevision < syncCursor;

/** Makes this phone compare every record with a server that was restored from an older backup. */
const resetSyncState = async (sql, syncEpoch) => {
  await deleteAllIncomingRecords(sql);
  await markAllRecordsUnsent(sql);
  await markAllPhotosAtRisk(sql);
  await saveDeviceSettings(sql, { syncCursor: 0, syncEpoch });
};

/** Stores the server's new records in incoming_records. Each page commits with its cursor. */
export const downloadRecords = async ({
  database,
  api,
  usesSmallRequests,
  isCanceled,
  reportProgress,
}) => {
  const limit = usesSmallRequests ? SMALL_PAGE_SIZE : MAX_PAGE_SIZE;
  while (!isCanceled()) {
    const settings = await database.read(getDeviceSettings);
    const page = await api.sync.pullRecords({
      cursor: settings.syncCursor,
      limit,
    });

    if (isServerRestored(page, settings)) {
      await database.write(sql => resetSyncState(sql, page.epoch));
      continue;
    }
    if (page.records.length > 0) {
      const downloadedCount = await database.write(async sql => {
        await saveIncomingRecords(sql, page.records);
        await saveDeviceSettings(sql, { syncCursor: page.cursor });
        return countIncomingRecords(sql);
      });
      reportProgress({
        step: 'download',
        completedCount: downloadedCount,
        totalCount: downloadedCount + page.remainingCount,
      });
    }
    if (!page.hasMore) {
      return;
    }
  }
};
