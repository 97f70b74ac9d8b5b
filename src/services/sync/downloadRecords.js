import {
  getDeviceSettings,
  saveDeviceSettings,
} from '../../database/repositories/deviceSettingRepository';
import {
  countIncomingRecords,
  saveIncomingRecords,
} from '../../database/repositories/incomingRecordRepository';
import { markAllRecordsChanged } from '../../database/repositories/syncStateRepository';

const MAX_PAGE_SIZE = 500;
const SLOW_CONNECTION_PAGE_SIZE = 25;

/** Stores the server's new records in incoming_records. Each page commits with its cursor. */
export const downloadRecords = async ({
  database,
  api,
  isSlowConnection,
  isCanceled,
  reportProgress,
}) => {
  const limit = isSlowConnection ? SLOW_CONNECTION_PAGE_SIZE : MAX_PAGE_SIZE;
  while (!isCanceled()) {
    const { syncCursor } = await database.read(getDeviceSettings);
    const page = await api.sync.pullRecords({ cursor: syncCursor, limit });

    // The server was restored from an older backup, so it needs this phone's records again.
    if (page.latestRevision < syncCursor) {
      await database.write(async sql => {
        await markAllRecordsChanged(sql);
        await saveDeviceSettings(sql, { syncCursor: 0 });
      });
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
