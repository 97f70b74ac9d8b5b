import { createRoot } from 'react-dom/client';

import App from '../App';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { applyFontScale } from './browser/fontScale';
import { createIndexedStores } from './browser/indexedStores';
import { openSeedSession } from './browser/seedSession';
import { createSettings, DEFAULT_SETTINGS } from './browser/settings';

const { pathname, searchParams } = new URL(window.location.href);
// Dropping the query keeps a reload from repeating the action.
window.history.replaceState(null, '', pathname);

const settings = createSettings();
settings.set({ ...JSON.parse(searchParams.get('settings')) });
// Sessions belong to one server, so each server has its own phone storage.
const stores = createIndexedStores(settings.get().server);
const root = createRoot(document.getElementById('root'));

const showMessage = text =>
  root.render(<p className="startup-message">{text}</p>);

const loadFonts = () =>
  Promise.all([...document.fonts].map(font => font.load()));

const resetPhone = async () => {
  const { apiUrl, server, width } = settings.get();
  await Promise.all(Object.values(stores).map(store => store.clear()));
  settings.set({ ...DEFAULT_SETTINGS, apiUrl, server, width });
};

/** `action` is 'demo', 'reset', 'wait' (the caller renders the app) or null. */
const startPreview = async action => {
  if (action === 'reset') {
    await resetPhone();
  }
  await loadFonts();
  applyFontScale(settings);
  const adapters = await createBrowserAdapters({ settings, stores });
  const preview = {
    adapters,
    settings,
    openSeedSession: options =>
      openSeedSession({ phoneAdapters: adapters, stores, ...options }),
    renderApp: () => root.render(<App adapters={adapters} />),
  };

  if (action === 'demo') {
    showMessage('Opening the demo shop…');
    const seedSession = await preview.openSeedSession({ start: 'demo' });
    await seedSession.close();
  }
  if (action !== 'wait') {
    preview.renderApp();
  }
  return preview;
};

// End-to-end tests and screenshots control the phone through this promise.
window.previewReady = startPreview(searchParams.get('action'));
window.previewReady.catch(error => {
  console.error(error);
  showMessage(`The preview failed to start: ${error.message}`);
});
