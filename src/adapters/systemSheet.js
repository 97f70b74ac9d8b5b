import { Platform } from 'react-native';

export const DISMISS_DURATION_MS = 500;

/**
 * On iOS, the photo picker and the share sheet report their result as they start to close.
 * A modal presented before they are gone never appears and is never retried.
 */
export const waitForSystemSheetDismissal = async () => {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, DISMISS_DURATION_MS));
  }
};
