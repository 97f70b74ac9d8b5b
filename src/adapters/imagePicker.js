import { launchImageLibrary } from 'react-native-image-picker';

import { waitForSystemSheetDismissal } from './systemSheet';

// No resize options: the images adapter resizes, and keeps a logo's transparency.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  assetRepresentationMode: 'compatible',
};

export const imagePicker = {
  async pickImage() {
    // The library resolves for every outcome, failures included.
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    await waitForSystemSheetDismissal();
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode "${errorCode}"`,
        { cause: errorMessage },
      );
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error('launchImageLibrary returned no asset with a uri');
    }
    return { uri };
  },
};
