import { useSyncExternalStore } from 'react';

import { useAccountServices } from '../context/AccountProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

/** A query of `{isEnabled, lastSyncedAt, pendingCount, unsentPhotoCount, failedPhotoCount, needsAppUpdate}`. */
export const useBackupStatus = () =>
  useDatabaseQuery(
    ['backupStatus'],
    useAccountServices().syncService.getBackupStatus,
  );

/** `{isSyncing, error, progress}`; `progress` is null or `{step, completedCount, totalCount}`. */
export const useSyncActivity = () => {
  const { syncService } = useAccountServices();
  return useSyncExternalStore(syncService.subscribe, syncService.getActivity);
};

/** A query of `{kind, quoteId, number, sourceNumber}` notices about merged quotes. */
export const useSyncNotices = () =>
  useDatabaseQuery(
    ['syncNotices'],
    useAccountServices().syncService.listNotices,
  );
