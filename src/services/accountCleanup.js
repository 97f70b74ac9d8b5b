import { removeAccountPreferences } from './accountPreferences';
import {
  getDatabaseName,
  getPhotoDirectoryUri,
  getShareDirectoryUri,
} from './accountStorage';

const PENDING_IDS_KEY = 'deletedAccountIds';

/**
 * Removes deleted accounts from this device. An id stays recorded until all of
 * its data is gone, so the next start finishes an interrupted removal.
 */
export const createAccountCleanup = ({ sqlite, files, preferences }) => {
  const listPendingIds = async () =>
    JSON.parse(await preferences.getItem(PENDING_IDS_KEY)) ?? [];

  const writePendingIds = accountIds =>
    accountIds.length > 0
      ? preferences.setItem(PENDING_IDS_KEY, JSON.stringify(accountIds))
      : preferences.removeItem(PENDING_IDS_KEY);

  const markAccountDeleted = async accountId =>
    writePendingIds([...(await listPendingIds()), accountId]);

  /** The account's database must be closed. */
  const removeAccountData = async accountId => {
    await sqlite.remove(getDatabaseName(accountId));
    await files.remove(getPhotoDirectoryUri(files, accountId));
    await files.remove(getShareDirectoryUri(files, accountId));
    await files.removeTemporaryImages();
    await removeAccountPreferences(preferences, accountId);
    const pendingIds = await listPendingIds();
    await writePendingIds(pendingIds.filter(id => id !== accountId));
  };

  return { listPendingIds, markAccountDeleted, removeAccountData };
};
