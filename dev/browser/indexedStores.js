import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const STORE_NAMES = ['databases', 'files', 'keychain', 'preferences', 'server'];

const createIndexedStore = databaseName => {
  const store = createStore(databaseName, 'entries');
  return {
    get: key => get(key, store),
    set: (key, value) => set(key, value, store),
    delete: key => del(key, store),
    keys: () => keys(store),
    clear: () => clear(store),
  };
};

/** Each `namespace` is the storage of a separate phone. */
export const createIndexedStores = namespace =>
  Object.fromEntries(
    STORE_NAMES.map(name => [name, createIndexedStore(`${namespace}-${name}`)]),
  );
