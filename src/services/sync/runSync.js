import {
  getDeviceSettings,
  saveDeviceSettings,
} from '../../database/repositories/deviceSettingRepository';
import { applyRecords } from './applyRecords';
import { downloadRecords } from './downloadRecords';
import { pushChanges } from './pushChanges';

/** Pulls, merges and pushes until this phone and the server agree. Any step can be interrupted. */
export const runSync = async context => {
  const { database, clock, isCanceled } = context;
  const canContinue = async () =>
    !isCanceled() && (await database.read(getDeviceSettings)).backupEnabled;

  while (await canContinue()) {
    await downloadRecords(context);
    await applyRecords(context);
    if ((await canContinue()) && !(await pushChanges(context))) {
      await database.write(sql =>
        saveDeviceSettings(sql, { lastSyncedAt: clock.now() }),
      );
      return;
    }
  }
};
