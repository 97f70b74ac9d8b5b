const INSTALL_MARKER_KEY = 'installMarker';

/** Keeps `{ account, tokens }` in the keychain. */
export const createSessionStorage = ({ secureStore, preferences }) => ({
  readSession: async () => {
    // The iOS keychain survives a reinstall and preferences do not.
    if ((await preferences.getItem(INSTALL_MARKER_KEY)) === null) {
      await secureStore.clear();
      return null;
    }
    return JSON.parse(await secureStore.read());
  },

  writeSession: async session => {
    await secureStore.write(JSON.stringify(session));
    await preferences.setItem(INSTALL_MARKER_KEY, 'installed');
  },

  clearSession: () => secureStore.clear(),
});
