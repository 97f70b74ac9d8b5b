import { View } from 'react-native';

import { createFakeCamera } from '../../dev/fakes/camera';
import { createFakeShare } from '../../dev/fakes/share';
import { encodeTestImage, writeTestImage } from './testImages';

export const createTestShare = files => {
  let outcome = 'completed';

  const presentSheet = async () => {
    if (outcome === 'failed') {
      throw new Error('The share activity failed');
    }
    return outcome;
  };

  return {
    ...createFakeShare({ files, presentSheet }),
    /** `value` is 'completed', 'canceled' or 'failed'. */
    setOutcome(value) {
      outcome = value;
    },
  };
};

export const createTestImagePicker = files => {
  let outcome = 'picked';
  let imageOptions = {};

  return {
    async pickImage() {
      if (outcome === 'canceled') {
        return null;
      }
      if (outcome === 'failed') {
        throw new Error('The image picker failed');
      }
      if (outcome === 'unreadable') {
        const emptyFile = new Uint8Array(0);
        return { uri: await files.writeTemporaryFile('image.jpg', emptyFile) };
      }
      return { uri: await writeTestImage(files, imageOptions) };
    },
    /** `value` is 'picked', 'canceled', 'unreadable' or 'failed'. */
    setOutcome(value) {
      outcome = value;
    },
    setImage(options) {
      imageOptions = options;
    },
  };
};

const Viewfinder = props => <View testID="camera-view" {...props} />;

export const createTestCamera = files => {
  let requestResult = true;

  return {
    ...createFakeCamera({
      promptForPermission: async () => requestResult,
      capturePhoto: () => writeTestImage(files),
      Viewfinder,
    }),
    setRequestResult(isGranted) {
      requestResult = isGranted;
    },
  };
};

export const createTestPdf = files => {
  const renders = [];

  return {
    renders,
    async renderToFile(html, targetUri, options) {
      await files.writeText(targetUri, `%PDF-1.7\n${html}`);
      renders.push({ html, targetUri, ...options });
    },
  };
};

export const createTestViewCapture = files => {
  const captures = [];

  return {
    captures,
    async captureToFile(viewRef, targetUri, { width, height }) {
      if (!viewRef?.current) {
        throw new Error('viewRef does not refer to a mounted view');
      }
      const bytes = encodeTestImage({ width, height, format: 'png' });
      await files.writeBytes(targetUri, bytes);
      captures.push({ targetUri, width, height });
    },
  };
};

/** Choose a date with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
export const TestDatePicker = props => <View testID="date-picker" {...props} />;
