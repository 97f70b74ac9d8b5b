import {
  getDeviceSettings,
  saveDeviceSettings,
} from '../../database/repositories/deviceSettingRepository';
import { applyRecords } from './applyRecords';
import { downloadRecords } from './downloadRecords';
import { reuploadPhotosAtRisk } from './photoRecovery';
import { pushChanges } from './pushChanges';

/** Pulls, merges and pushes until this phone and the server agree. Any step can be interrupted. */
export const runSync = async context => {
  const { database, clock, hasPhotoFile, isCanceled } = context;
  const canContinue = async () =>
    !isCanceled() && (await database.read(getDeviceSettings)).backupEnabled;

  while (await canContinue()) {
    await downloadRecords(context);
    // Applying marks the restore as complete, so it must not follow a partial download.
    if (isCanceled()) {
      return;
    }
    await applyRecords(context);
    if ((await canContinue()) && !(await pushChanges(context))) {
      await database.write(async sql => {
        await reuploadPhotosAtRisk(sql, hasPhotoFile);
        await saveDeviceSettings(sql, { lastSyncedAt: clock.now() });
      });
      return;
    }
  }
};
