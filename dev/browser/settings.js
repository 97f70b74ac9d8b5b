import { createObservableValue } from '../fakes/observableValue';

const STORAGE_KEY = 'previewSettings';

export const DEFAULT_SETTINGS = {
  width: 390,
  fontScale: 1,
  locale: 'en-US',
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  now: null,
  isOnline: true,
  cameraPermission: 'undetermined',
  cameraCondition: 'working',
  detector: 'real',
  storageFailure: 'none',
  storageDelayMs: 0,
  documentExport: 'working',
  server: 'real',
  apiUrl: null,
  isServerReachable: true,
  serverDelayMs: 0,
  serverStatus: null,
};

const readSettings = () => ({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
});

/** The simulated phone's conditions, shared by the controls and the phone's frame. */
export const createSettings = () => {
  const current = createObservableValue(readSettings());
  window.addEventListener('storage', () => current.set(readSettings()));

  return {
    get: current.get,
    subscribe: current.subscribe,
    set(changes) {
      const unknownName = Object.keys(changes).find(
        name => !(name in DEFAULT_SETTINGS),
      );
      if (unknownName) {
        throw new Error(`Unknown preview setting: ${unknownName}`);
      }
      const values = { ...current.get(), ...changes };
      localStorage.setItem(STORAGE_KEY, JSON.stringify(values));
      current.set(values);
    },
  };
};
