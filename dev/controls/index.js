import { createRoot } from 'react-dom/client';

import { createSettings } from '../browser/settings';
import PreviewPage from './PreviewPage';

createRoot(document.getElementById('root')).render(
  <PreviewPage settings={createSettings()} />,
);
