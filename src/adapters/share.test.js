import { TurboModuleRegistry } from 'react-native';

import { setPlatform } from '../../tests/support/native/setPlatform';
import { share } from './share';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () =>
  require('../../tests/support/native/turboModules').extendTurboModuleRegistry({
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn(),
    },
  }),
);

const nativeShare = TurboModuleRegistry.get('RNShare');

const REQUEST = {
  uri: 'file:///cache/share/Q-0001.pdf',
  mimeType: 'application/pdf',
  subject: 'Quote Q-0001',
  message: 'Here is your quote.',
};

describe.each([
  {
    platform: 'ios',
    file: { urls: [REQUEST.uri] },
    completed: { success: true, message: 'com.apple.UIKit.activity.Mail' },
    canceled: { success: false, message: null },
    errorMessage: 'activityError',
  },
  {
    platform: 'android',
    file: { url: REQUEST.uri },
    completed: { success: true },
    canceled: { success: false, message: 'CANCELED' },
    errorMessage: 'not_available',
  },
])(
  'share on $platform',
  ({ platform, file, completed, canceled, errorMessage }) => {
    setPlatform(platform);

    it('offers the file with its type, subject and message', async () => {
      nativeShare.open.mockResolvedValue(completed);

      await share.open(REQUEST);

      expect(nativeShare.open).toHaveBeenLastCalledWith(
        expect.objectContaining({
          ...file,
          type: REQUEST.mimeType,
          subject: REQUEST.subject,
          message: REQUEST.message,
        }),
      );
    });

    it('reports a completed share', async () => {
      nativeShare.open.mockResolvedValue(completed);

      expect(await share.open(REQUEST)).toBe('completed');
    });

    it('reports a dismissed sheet as canceled', async () => {
      nativeShare.open.mockResolvedValue(canceled);

      expect(await share.open(REQUEST)).toBe('canceled');
    });

    it('rejects when sharing fails', async () => {
      nativeShare.open.mockRejectedValue(new Error(errorMessage));

      await expect(share.open(REQUEST)).rejects.toThrow(errorMessage);
    });
  },
);
