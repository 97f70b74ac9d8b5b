import { getDeviceSettings } from '../../database/repositories/deviceSettingRepository';
import { hasPushableChange } from '../../database/repositories/syncStateRepository';
import { getBackoffDelayMs } from '../../utils/backoff';
import { createEmitter } from '../../utils/createEmitter';
import { runSync } from './runSync';

const EDIT_DELAY_MS = 500;
const BACKOFF = { initialDelayMs: 2000, maxDelayMs: 5 * 60 * 1000 };

// A full page can time out on a weak signal, and a proxy can refuse a full batch. A batch over the
// quota keeps its size, because the deletes in it make room for the other changes.
const isRequestSizeError = error =>
  error?.code === 'timeout' ||
  (error?.status === 413 && error.code !== 'quota_exceeded');

/** Runs one sync at a time: after edits, on foreground, on reconnect and on server events. */
export const createSyncScheduler = ({
  database,
  api,
  adapters,
  hasPhotoFile,
}) => {
  const { appState, clock, network } = adapters;
  const changes = createEmitter();
  let activity = { isSyncing: false, error: null, progress: null };
  let unsubscribeFunctions = [];
  let activeRun = null;
  let timer = null;
  let failureCount = 0;
  let isRunRequested = false;
  let isStopped = false;

  const setActivity = fields => {
    activity = { ...activity, ...fields };
    changes.emit();
  };

  const replaceTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = callback && !isStopped ? setTimeout(callback, delayMs) : null;
  };

  const runUntilIdle = async () => {
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      await runSync({
        database,
        api,
        clock,
        hasPhotoFile,
        usesSmallRequests: isRequestSizeError(activity.error),
        isCanceled: () => isStopped,
        reportProgress: progress => setActivity({ progress }),
      });
    }
  };

  const finishRun = (error = null) => {
    activeRun = null;
    failureCount = error ? failureCount + 1 : 0;
    if (error) {
      replaceTimer(syncNow, getBackoffDelayMs(failureCount, BACKOFF));
    }
    setActivity({
      isSyncing: false,
      error,
      progress: error && activity.progress,
    });
  };

  /** Never rejects; a failure shows in `getActivity().error` and is retried with backoff. */
  const syncNow = () => {
    isRunRequested = true;
    if (!activeRun) {
      replaceTimer(null);
      setActivity({ isSyncing: true });
      activeRun = runUntilIdle().then(() => finishRun(), finishRun);
    }
    return activeRun;
  };

  const syncWhen = readCondition =>
    database.read(readCondition).then(isDue => isDue && syncNow(), syncNow);

  const handleCommit = () => {
    if (!timer) {
      replaceTimer(() => {
        replaceTimer(null);
        syncWhen(hasPushableChange);
      }, EDIT_DELAY_MS);
    }
  };

  const handleServerEvent = ({ type, revision }) => {
    if (type === 'ready') {
      syncNow();
    } else if (type === 'records_changed') {
      syncWhen(
        async sql => (await getDeviceSettings(sql)).syncCursor !== revision,
      );
    }
  };

  const start = () => {
    unsubscribeFunctions = [
      database.subscribe(handleCommit),
      api.events.subscribe(handleServerEvent),
      network.subscribe(isOnline => isOnline && syncNow()),
      // Going to the background is the last chance to push before the system suspends the app.
      appState.subscribe(() => syncNow()),
    ];
    syncNow();
  };

  const stop = () => {
    isStopped = true;
    replaceTimer(null);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };

  return {
    start,
    stop,
    syncNow,
    getActivity: () => activity,
    subscribe: changes.subscribe,
  };
};
