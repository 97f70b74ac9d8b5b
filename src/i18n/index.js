import { createInstance } from 'i18next';

import { resources } from './resources';

// React receives this instance through I18nextProvider, so domain code can import it too.
const i18n = createInstance();

i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources,
  initAsync: false,
  // React and the document's HTML renderer escape text themselves.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;

export default i18n;
