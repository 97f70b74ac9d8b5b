import { t } from '../i18n';
import { formatQuoteNumber } from './quoteNumber';

const MINUTE_MS = 60 * 1000;
const ELAPSED_TIME_UNITS = [
  { key: 'backup:backed_up_days', durationMs: 24 * 60 * MINUTE_MS },
  { key: 'backup:backed_up_hours', durationMs: 60 * MINUTE_MS },
  { key: 'backup:backed_up_minutes', durationMs: MINUTE_MS },
];

/** `3 changes waiting`, `2 photos waiting` or `Backed up 5 minutes ago`. */
export const describeBackup = (
  { pendingCount, unsentPhotoCount, lastSyncedAt },
  now,
) => {
  if (pendingCount > 0) {
    return t('backup:pending', { count: pendingCount });
  }
  if (unsentPhotoCount > 0) {
    return t('backup:pending_photos', { count: unsentPhotoCount });
  }
  if (lastSyncedAt === null) {
    return t('backup:not_backed_up');
  }
  const elapsedMs = now - lastSyncedAt;
  const unit = ELAPSED_TIME_UNITS.find(
    ({ durationMs }) => elapsedMs >= durationMs,
  );
  return unit
    ? t(unit.key, { count: Math.floor(elapsedMs / unit.durationMs) })
    : t('backup:backed_up_now');
};

/** Returns 'offline', 'over_quota', 'failed', 'photos_failed', 'current', 'syncing' or 'pending'. */
export const getBackupState = ({ status, activity, isOnline }) => {
  if (!isOnline) {
    return 'offline';
  }
  if (activity.error) {
    return activity.error.code === 'quota_exceeded' ? 'over_quota' : 'failed';
  }
  if (status.pendingCount > 0 || status.lastSyncedAt === null) {
    return activity.isSyncing ? 'syncing' : 'pending';
  }
  if (status.failedPhotoCount > 0) {
    return 'photos_failed';
  }
  return status.unsentPhotoCount > 0 ? 'syncing' : 'current';
};

/** Returns 'restoring', 'outdated', 'offline', 'failed' or 'checking'. */
export const getRestoreState = ({ activity, needsAppUpdate, isOnline }) => {
  // `activity.error` keeps the previous failure until a retry finishes, so progress comes first.
  if (isOnline && activity.isSyncing && activity.progress) {
    return 'restoring';
  }
  if (activity.error) {
    return isOnline ? 'failed' : 'offline';
  }
  return needsAppUpdate ? 'outdated' : 'checking';
};

/** The download step covers 0–50% and the apply step 50–100%. */
export const getRestorePercent = ({ step, completedCount, totalCount }) =>
  (step === 'apply' ? 50 : 0) + Math.floor((50 * completedCount) / totalCount);

const getNoticeVariant = ({ kind, number, sourceNumber }) => {
  if (kind === 'renumbered') {
    return 'renumbered';
  }
  return number === sourceNumber ? 'sent_copy' : 'edited_copy';
};

export const describeSyncNotice = notice => {
  const variant = getNoticeVariant(notice);
  const numbers = {
    source: formatQuoteNumber(notice.sourceNumber),
    number: formatQuoteNumber(notice.number),
  };
  return {
    title: t(`backup:notice_${variant}_title`, numbers),
    message: t(`backup:notice_${variant}_message`, numbers),
    actionLabel: t('backup:open_quote', numbers),
  };
};
