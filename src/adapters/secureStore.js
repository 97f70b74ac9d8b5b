import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.coatbook.mobile.session';

// Android rejects an empty user name; the value is not otherwise used.
const USER_NAME = 'session';

export const secureStore = {
  async read() {
    const entry = await getGenericPassword({ service: SERVICE });
    return entry ? entry.password : null;
  },

  async write(text) {
    const result = await setGenericPassword(USER_NAME, text, {
      service: SERVICE,
      // Readable while the phone is locked, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the entry for ${SERVICE}`);
    }
  },

  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};
