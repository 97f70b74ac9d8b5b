import { appState } from './appState';
import { camera } from './camera';
import { clock } from './clock';
import { createConfig } from './config';
import DatePicker from './DatePicker';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { images } from './images';
import { linking } from './linking';
import { createLocale } from './locale';
import { createNetwork } from './network';
import { pdf } from './pdf';
import { preferences } from './preferences';
import { secureStore } from './secureStore';
import { createSegmentationModel } from './segmentationModel';
import { share } from './share';
import { sqlite } from './sqlite';
import { transport } from './transport';
import { viewCapture } from './viewCapture';

/** Builds every adapter in docs/adapters.md except sectionDetector. */
export const createNativeAdapters = () => ({
  appState,
  camera,
  clock,
  config: createConfig(),
  datePicker: { DatePicker },
  files,
  imagePicker,
  images,
  linking,
  locale: createLocale(),
  network: createNetwork(),
  pdf,
  preferences,
  secureStore,
  segmentationModel: createSegmentationModel(),
  share,
  sqlite,
  transport,
  viewCapture,
});
