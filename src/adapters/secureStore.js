import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.coatbook.mobile.session';
// On iOS the library deletes an entry and then inserts it, so an interrupted write loses it.
const FALLBACK_SERVICE = `${SERVICE}.fallback`;

// Android rejects an empty user name; the value is not otherwise used.
const USER_NAME = 'session';

const readEntry = async service => {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
};

const writeEntry = async (service, text) => {
  const result = await setGenericPassword(USER_NAME, text, {
    service,
    // Readable while the phone is locked, and never restored to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store the entry for ${service}`);
  }
};

export const secureStore = {
  async read() {
    return (await readEntry(SERVICE)) ?? readEntry(FALLBACK_SERVICE);
  },

  async write(text) {
    await writeEntry(FALLBACK_SERVICE, text);
    await writeEntry(SERVICE, text);
  },

  async clear() {
    await resetGenericPassword({ service: FALLBACK_SERVICE });
    await resetGenericPassword({ service: SERVICE });
  },
};
