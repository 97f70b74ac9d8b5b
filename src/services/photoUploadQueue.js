import { getDeviceSettings } from '../database/repositories/deviceSettingRepository';
import {
  findNextDeletion,
  findNextUpload,
} from '../database/repositories/photoQueueRepository';
import { countPendingChanges } from '../database/repositories/syncStateRepository';
import { getBackoffDelayMs } from '../utils/backoff';
import { createPhotoTransfers, RETRY_BACKOFF } from './photoTransfers';

const INTERRUPTION_BACKOFF = { initialDelayMs: 10000, maxDelayMs: 60000 };

// The backup refers to a photo until the change that dropped it has been pushed.
const findSafeDeletion = async sql => {
  const deletion = await findNextDeletion(sql);
  if (!deletion) {
    return null;
  }
  const { backupEnabled, syncCursor } = await getDeviceSettings(sql);
  const isBackupOutdated = backupEnabled
    ? (await countPendingChanges(sql)) > 0
    : syncCursor > 0;
  return isBackupOutdated ? null : deletion;
};

/**
 * Sends the uploads and deletions queued in SQLite. They run one at a time, so
 * the deletion of a photo always follows an upload of it that is in flight.
 */
export const createPhotoUploadQueue = context => {
  const { database, syncService } = context;
  const { appState, clock, network } = context.adapters;
  const transfers = createPhotoTransfers(context);
  let unsubscribeFunctions = [];
  let isStarted = false;
  let isRunning = false;
  let isRunRequested = false;
  let interruptionCount = 0;
  let timer = null;

  const getRemainingDelayMs = task => {
    if (!task) {
      return Infinity;
    }
    const delayMs = task.nextAttemptAt - clock.now();
    // A delay beyond the longest backoff means that the clock was set back.
    return delayMs > RETRY_BACKOFF.maxDelayMs ? 0 : delayMs;
  };

  // Another phone may have used the photo since the last pull, which cancels the deletion.
  const deleteAfterSync = async deletion => {
    await syncService.syncNow();
    if (syncService.getActivity().error) {
      await transfers.postponeDeletion(deletion);
    } else if ((await database.read(findSafeDeletion))?.id === deletion.id) {
      await transfers.attemptDeletion(deletion);
    }
  };

  /** Gives the time until the next task is due, or Infinity if only an event can make one due. */
  const runDueTasks = async () => {
    while (isStarted && network.isOnline()) {
      const [upload, deletion] = await database.read(async sql => [
        await findNextUpload(sql),
        await findSafeDeletion(sql),
      ]);
      const uploadDelayMs = getRemainingDelayMs(upload);
      const deletionDelayMs = getRemainingDelayMs(deletion);
      // Deletions go first, because they free quota for the uploads.
      if (deletionDelayMs <= 0) {
        await deleteAfterSync(deletion);
      } else if (uploadDelayMs <= 0) {
        await transfers.attemptUpload(upload);
      } else {
        return Math.min(uploadDelayMs, deletionDelayMs);
      }
    }
    return Infinity;
  };

  // After a storage, session or connection error the task is still queued.
  const runWithBackoff = async () => {
    try {
      const delayMs = await runDueTasks();
      interruptionCount = 0;
      return delayMs;
    } catch {
      interruptionCount += 1;
      return getBackoffDelayMs(interruptionCount, INTERRUPTION_BACKOFF);
    }
  };

  const requestRun = async () => {
    isRunRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    clearTimeout(timer);
    let delayMs;
    while (isRunRequested) {
      isRunRequested = false;
      delayMs = await runWithBackoff();
    }
    isRunning = false;
    if (isStarted && delayMs < Infinity) {
      timer = setTimeout(requestRun, delayMs);
    }
  };

  const start = () => {
    isStarted = true;
    unsubscribeFunctions = [database, network, appState].map(source =>
      source.subscribe(requestRun),
    );
    requestRun();
  };

  /** Does not wait for a request in flight; both routes are idempotent, so the next start repeats it. */
  const stop = () => {
    isStarted = false;
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    clearTimeout(timer);
  };

  return { start, stop };
};
