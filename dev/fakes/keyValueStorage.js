// A `store` is a Map, or an object with asynchronous versions of a Map's get,
// set, delete and keys.

const KEYCHAIN_KEY = 'entry';

const assertText = (name, value) => {
  if (typeof value !== 'string') {
    throw new TypeError(`${name} must be a string, received ${typeof value}`);
  }
};

export const createFakeSecureStore = store => ({
  read: async () => (await store.get(KEYCHAIN_KEY)) ?? null,
  async write(text) {
    assertText('text', text);
    if (text === '') {
      throw new Error('E_EMPTY_PARAMETERS: text must not be empty');
    }
    await store.set(KEYCHAIN_KEY, text);
  },
  async clear() {
    await store.delete(KEYCHAIN_KEY);
  },
});

export const createFakePreferences = store => ({
  getItem: async key => (await store.get(key)) ?? null,
  async setItem(key, text) {
    assertText('text', text);
    await store.set(key, text);
  },
  async removeItem(key) {
    await store.delete(key);
  },
});
