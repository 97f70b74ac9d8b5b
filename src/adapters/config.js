import { COATBOOK_API_URL } from '@env';

import { version } from '../../app.json';
import { parseApiUrl } from './apiUrl';

export const createConfig = () => ({
  apiUrl: parseApiUrl(COATBOOK_API_URL, {
    isRelease: process.env.NODE_ENV === 'production',
  }),
  appVersion: version,
});
