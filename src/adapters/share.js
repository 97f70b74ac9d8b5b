import { Platform } from 'react-native';
import Share from 'react-native-share';

import { waitForSystemSheetDismissal } from './systemSheet';

/**
 * Given a file and text on iOS, WhatsApp sends only the text and still reports
 * success. There, only Mail and Messages receive `message`.
 */
const buildMessageOptions = message => {
  if (Platform.OS !== 'ios' || !message) {
    return { message };
  }
  const text = { type: 'text', content: message };
  return {
    activityItemSources: [
      { placeholderItem: text, item: { mail: text, message: text } },
    ],
  };
};

export const share = {
  async open({ uri, mimeType, subject, message }) {
    try {
      const { success } = await Share.open({
        url: uri,
        type: mimeType,
        subject,
        ...buildMessageOptions(message),
        // By default a dismissal rejects, with nothing to tell it from a failure.
        failOnCancel: false,
      });
      return success ? 'completed' : 'canceled';
    } catch (error) {
      await waitForSystemSheetDismissal();
      throw error;
    }
  },
};
