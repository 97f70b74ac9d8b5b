import { version as appVersion } from '../../package.json';
import { createSectionDetector } from '../../src/detection/sectionDetector';
import { createFakeAppState } from '../fakes/appState';
import { createFakeCamera } from '../fakes/camera';
import { createFakeClock } from '../fakes/clock';
import { createFakeFiles } from '../fakes/files';
import { createFixedSectionDetector } from '../fakes/fixedSectionDetector';
import {
  createFakePreferences,
  createFakeSecureStore,
} from '../fakes/keyValueStorage';
import { createFakeLinking } from '../fakes/linking';
import { createFakeLocale, REGIONS } from '../fakes/locale';
import { createFakeNetwork } from '../fakes/network';
import { createFakeShare } from '../fakes/share';
import { createFakeSqlite } from '../fakes/sqlite';
import { createStorageFaults } from '../fakes/storageFaults';
import { createBrowserSegmentationModel } from '../scan/browserSegmentationModel';
import DatePicker from '../system/DatePicker';
import { promptForCameraPermission } from '../system/PermissionPrompt';
import { presentPhotoPicker } from '../system/PhotoPicker';
import { presentShareSheet } from '../system/ShareSheet';
import Viewfinder from '../system/Viewfinder';
import { createDocumentExport } from './documentExport';
import { createBrowserImages } from './images';
import { copySample, readFontBase64, readPreviewConfig } from './staticFiles';
import { createMemoryTransport, createNetworkTransport } from './transport';

export const createBrowserSqlite = options =>
  createFakeSqlite({
    sqlJsOptions: { locateFile: fileName => `/vendor/sql.js/${fileName}` },
    ...options,
  });

const createStorageAdapters = stores => {
  const storageFaults = createStorageFaults();
  return {
    storageFaults,
    files: createFakeFiles({
      store: stores.files,
      storageFaults,
      readFontBase64,
    }),
    sqlite: createBrowserSqlite({
      store: stores.databases,
      storageFaults,
      savesEachCommit: true,
    }),
    secureStore: createFakeSecureStore(stores.keychain),
    preferences: createFakePreferences(stores.preferences),
  };
};

const createPhotoAdapters = ({ files, settings }) => {
  const images = createBrowserImages(files);
  const segmentationModel = createBrowserSegmentationModel({
    modelUrl: '/models/wheel_sections.tflite',
    wasmDirectoryUrl: '/vendor/litert/',
  });
  const realDetector = createSectionDetector({ images, segmentationModel });

  const detect = photoUri => {
    const mode = settings.get().detector;
    const detector =
      mode === 'real'
        ? realDetector
        : createFixedSectionDetector({ files, mode });
    return detector.detect(photoUri);
  };

  return {
    images,
    segmentationModel,
    sectionDetector: { detect },
    imagePicker: { pickImage: () => presentPhotoPicker(files) },
    camera: createFakeCamera({
      promptForPermission: promptForCameraPermission,
      capturePhoto: () => copySample(files, 0),
      Viewfinder,
    }),
  };
};

const applySettings = (adapters, values) => {
  adapters.clock.set(values.now);
  adapters.clock.setTimeZone(values.timeZone);
  adapters.locale.set(REGIONS[values.locale]);
  adapters.camera.setPermission(values.cameraPermission);
  adapters.camera.setCondition(values.cameraCondition);
  adapters.storageFaults.set({
    failure: values.storageFailure,
    delayMs: values.storageDelayMs,
  });
  adapters.network.setOnline(values.isOnline);
};

/** Creates the adapters of a simulated phone that follows `settings` and keeps its data in `stores`. */
export const createBrowserAdapters = async ({ settings, stores }) => {
  const apiUrl = settings.get().apiUrl ?? (await readPreviewConfig()).apiUrl;
  const storageAdapters = createStorageAdapters(stores);
  const { files } = storageAdapters;

  const adapters = {
    ...storageAdapters,
    ...createPhotoAdapters({ files, settings }),
    ...createDocumentExport({ files, settings }),
    config: { apiUrl, appVersion },
    clock: createFakeClock(settings.get()),
    locale: createFakeLocale(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    linking: createFakeLinking(),
    datePicker: { DatePicker },
    share: createFakeShare({
      files,
      presentSheet: request => presentShareSheet(files, request),
    }),
    transport:
      settings.get().server === 'memory'
        ? await createMemoryTransport({ settings, store: stores.server })
        : createNetworkTransport(settings),
  };

  applySettings(adapters, settings.get());
  settings.subscribe(values => applySettings(adapters, values));
  adapters.camera.subscribeToPermission(cameraPermission => {
    settings.set({ cameraPermission });
    // A phone changes a permission in its own prompt or in Settings, then returns to the app.
    adapters.appState.setForeground(false);
    adapters.appState.setForeground(true);
  });
  document.addEventListener('visibilitychange', () =>
    adapters.appState.setForeground(!document.hidden),
  );
  return adapters;
};
