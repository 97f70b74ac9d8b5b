import { TurboModuleRegistry } from 'react-native';

import { setPlatform } from '../../tests/support/native/setPlatform';
import { share } from './share';
import { DISMISS_DURATION_MS } from './systemSheet';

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

const MESSAGE_ITEM = { type: 'text', content: REQUEST.message };

beforeEach(() => jest.useFakeTimers());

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

    it('offers the file with its type and subject', async () => {
      nativeShare.open.mockResolvedValue(completed);

      await share.open(REQUEST);

      expect(nativeShare.open).toHaveBeenLastCalledWith(
        expect.objectContaining({
          ...file,
          type: REQUEST.mimeType,
          subject: REQUEST.subject,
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
      const handleError = jest.fn();

      share.open(REQUEST).catch(handleError);
      await jest.advanceTimersByTimeAsync(DISMISS_DURATION_MS);

      expect(handleError).toHaveBeenCalledWith(new Error(errorMessage));
    });
  },
);

describe('the message', () => {
  const readNativeOptions = async () => {
    nativeShare.open.mockResolvedValue({ success: true });
    await share.open(REQUEST);
    return nativeShare.open.mock.lastCall[0];
  };

  describe('on android', () => {
    setPlatform('android');

    it('goes to every app', async () => {
      expect((await readNativeOptions()).message).toBe(REQUEST.message);
    });
  });

  describe('on ios', () => {
    setPlatform('ios');

    it('goes only to Mail and Messages', async () => {
      const { message, activityItemSources } = await readNativeOptions();

      expect(message).toBeUndefined();
      expect(activityItemSources.map(({ item }) => item)).toEqual([
        { mail: MESSAGE_ITEM, message: MESSAGE_ITEM },
      ]);
    });
  });
});
