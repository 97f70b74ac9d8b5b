import { createTaskQueue } from '../utils/createTaskQueue';

const INSTALL_MARKER_KEY = 'installMarker';

/** Keeps `{ account, tokens }` in the keychain. Calls run in order, so a slow write cannot undo a sign-out. */
export const createSessionStorage = ({ secureStore, preferences }) => {
  const enqueueTask = createTaskQueue();

  const readSession = async () => {
    // The iOS keychain survives a reinstall and preferences do not.
    if ((await preferences.getItem(INSTALL_MARKER_KEY)) === null) {
      await secureStore.clear();
      return null;
    }
    return JSON.parse(await secureStore.read());
  };

  const writeSession = async session => {
    await secureStore.write(JSON.stringify(session));
    await preferences.setItem(INSTALL_MARKER_KEY, 'installed');
  };

  const clearSession = async () => {
    try {
      await secureStore.clear();
    } catch {
      // Without the marker, `readSession` discards the entry.
      await preferences.removeItem(INSTALL_MARKER_KEY);
    }
  };

  return {
    readSession: () => enqueueTask(readSession),
    writeSession: session => enqueueTask(() => writeSession(session)),
    clearSession: () => enqueueTask(clearSession),
  };
};
