// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { createSectionDetector } from './src/detection/sectionDetector';

const nativeAdapters = createNativeAdapters();
const { images, segmentationModel } = nativeAdapters;
const adapters = {
  ...nativeAdapters,
  sectionDetector: createSectionDetector({ images, segmentationModel }),
};

const Root = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appName, () => Root);
