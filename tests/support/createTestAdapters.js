import fs from 'fs';
import path from 'path';

import { createFakeAppState } from '../../dev/fakes/appState';
import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeFiles } from '../../dev/fakes/files';
import { createFixedSectionDetector } from '../../dev/fakes/fixedSectionDetector';
import {
  createFakePreferences,
  createFakeSecureStore,
} from '../../dev/fakes/keyValueStorage';
import { createFakeLinking } from '../../dev/fakes/linking';
import { createFakeLocale } from '../../dev/fakes/locale';
import { createFakeNetwork } from '../../dev/fakes/network';
import { createFakeSqlite } from '../../dev/fakes/sqlite';
import { createStorageFaults } from '../../dev/fakes/storageFaults';
import { createMemoryServer } from '../../dev/memoryServer';
import {
  createTestCamera,
  createTestImagePicker,
  createTestPdf,
  createTestShare,
  createTestViewCapture,
  TestDatePicker,
} from './systemFakes';
import { createTestImages } from './testImages';

export const TEST_NOW = Date.parse('2027-01-15T10:00:00-08:00');
export const TEST_TIME_ZONE = 'America/Los_Angeles';

const FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');

const readFontBase64 = async fileName =>
  fs.readFileSync(path.join(FONT_DIRECTORY, fileName), 'base64');

/**
 * Creates the adapters of one simulated phone, plus `server`, this phone's
 * `connection` to it, and `storageFaults`. Two phones can share a `server`.
 */
export const createTestAdapters = (overrides = {}) => {
  const {
    server = createMemoryServer(),
    network = createFakeNetwork(),
    storageFaults = createStorageFaults(),
    files = createFakeFiles({
      store: new Map(),
      storageFaults,
      readFontBase64,
    }),
  } = overrides;
  const connection = server.createConnection();
  network.subscribe(isOnline => connection.setOffline(!isOnline));

  return {
    server,
    connection,
    storageFaults,
    network,
    files,
    config: { apiUrl: 'https://api.example.com', appVersion: '1.0.0' },
    clock: createFakeClock({ now: TEST_NOW, timeZone: TEST_TIME_ZONE }),
    locale: createFakeLocale(),
    sqlite: createFakeSqlite({ store: new Map(), storageFaults }),
    secureStore: createFakeSecureStore(new Map()),
    preferences: createFakePreferences(new Map()),
    images: createTestImages(files),
    imagePicker: createTestImagePicker(files),
    camera: createTestCamera(files),
    sectionDetector: createFixedSectionDetector({ files }),
    viewCapture: createTestViewCapture(files),
    pdf: createTestPdf(files),
    share: createTestShare(files),
    appState: createFakeAppState(),
    transport: connection.transport,
    linking: createFakeLinking(),
    datePicker: { DatePicker: TestDatePicker },
    ...overrides,
  };
};
