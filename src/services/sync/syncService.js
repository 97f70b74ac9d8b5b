import {
  getDeviceSettings,
  saveDeviceSettings,
} from '../../database/repositories/deviceSettingRepository';
import { hasUnsupportedRecord } from '../../database/repositories/incomingRecordRepository';
import { countUnsentPhotos } from '../../database/repositories/photoQueueRepository';
import {
  listFailedPhotoIds,
  markPhotosPending,
} from '../../database/repositories/photoReferenceRepository';
import {
  deleteSyncNotice,
  listSyncNotices,
} from '../../database/repositories/syncNoticeRepository';
import { countPendingChanges } from '../../database/repositories/syncStateRepository';
import { getPhotoDirectoryUri } from '../accountStorage';
import { RECORD_TYPES, SCHEMA_VERSION } from './recordTypes';
import { createSyncScheduler } from './syncScheduler';

const SUPPORTED_RECORDS = {
  kinds: RECORD_TYPES.map(({ kind }) => kind),
  maxSchemaVersion: SCHEMA_VERSION,
};

const readBackupStatus = async sql => {
  const { backupEnabled, lastSyncedAt } = await getDeviceSettings(sql);
  return {
    isEnabled: Boolean(backupEnabled),
    lastSyncedAt,
    pendingCount: backupEnabled ? await countPendingChanges(sql) : 0,
    unsentPhotoCount: await countUnsentPhotos(sql),
    failedPhotoCount: (await listFailedPhotoIds(sql)).length,
    needsAppUpdate: await hasUnsupportedRecord(sql, SUPPORTED_RECORDS),
  };
};

export const createSyncService = ({ database, adapters, api, account }) => {
  const { files } = adapters;
  const hasPhotoFile = ({ fileName }) =>
    files.exists(`${getPhotoDirectoryUri(files, account.id)}/${fileName}`);
  const scheduler = createSyncScheduler({
    database,
    api,
    adapters,
    hasPhotoFile,
  });

  return {
    ...scheduler,
    getBackupStatus: () => database.read(readBackupStatus),
    /** Zero while backup is off. */
    countPendingChanges: async () =>
      (await database.read(readBackupStatus)).pendingCount,
    /** Changes are tracked while backup is off, and sent once it is on again. */
    setBackupEnabled: async backupEnabled => {
      await database.write(sql => saveDeviceSettings(sql, { backupEnabled }));
      scheduler.syncNow();
    },
    /** Syncs, and gives failed photo uploads new attempts. */
    retryBackup: async () => {
      await database.write(async sql =>
        markPhotosPending(sql, await listFailedPhotoIds(sql)),
      );
      await scheduler.syncNow();
    },
    listNotices: () => database.read(listSyncNotices),
    dismissNotice: notice =>
      database.write(sql => deleteSyncNotice(sql, notice)),
  };
};
