import { TurboModuleRegistry } from 'react-native';

import { secureStore } from './secureStore';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () =>
  require('../../tests/support/native/turboModules').extendTurboModuleRegistry({
    RNKeychainManager: {
      getGenericPasswordForOptions: jest.fn(),
      setGenericPasswordForOptions: jest.fn(),
      resetGenericPasswordForOptions: jest.fn(),
    },
  }),
);

const keychain = TurboModuleRegistry.get('RNKeychainManager');
const SERVICE = 'app.coatbook.mobile.session';

describe.each([
  ['ios', 'keychain', '-25308'],
  ['android', 'KeystoreAESGCM_NoAuth', 'E_KEYSTORE_ACCESS_ERROR'],
])('secureStore with results from %s', (platform, storage, errorCode) => {
  it('reads the stored text', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValue({
      service: SERVICE,
      username: 'session',
      password: 'tokens',
      storage,
    });

    expect(await secureStore.read()).toBe('tokens');
  });

  it('writes an entry that needs no biometrics and stays on the device', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValue({
      service: SERVICE,
      storage,
    });

    await secureStore.write('tokens');

    expect(keychain.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
      expect.objectContaining({
        service: SERVICE,
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      }),
      'session',
      'tokens',
    );
  });

  it('rejects a read while the keychain is unavailable', async () => {
    const error = Object.assign(new Error('Keychain unavailable'), {
      code: errorCode,
    });
    keychain.getGenericPasswordForOptions.mockRejectedValue(error);

    await expect(secureStore.read()).rejects.toBe(error);
  });
});

describe('secureStore', () => {
  it('reads null when there is no entry', async () => {
    keychain.getGenericPasswordForOptions.mockResolvedValue(false);

    expect(await secureStore.read()).toBeNull();
  });

  it('rejects when the library reports that nothing was stored', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValue(false);

    await expect(secureStore.write('tokens')).rejects.toThrow('did not store');
  });

  it('clears its own entry', async () => {
    await secureStore.clear();

    expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({
      service: SERVICE,
    });
  });
});

describe('secureStore on a keychain that deletes an entry before inserting it', () => {
  const passwordsByService = new Map();
  let remainingInsertCount;

  beforeEach(async () => {
    passwordsByService.clear();
    remainingInsertCount = Infinity;
    keychain.getGenericPasswordForOptions.mockImplementation(
      async ({ service }) =>
        passwordsByService.has(service) && {
          password: passwordsByService.get(service),
        },
    );
    keychain.setGenericPasswordForOptions.mockImplementation(
      async ({ service }, userName, password) => {
        passwordsByService.delete(service);
        if (remainingInsertCount === 0) {
          throw new Error('The process was killed');
        }
        remainingInsertCount -= 1;
        passwordsByService.set(service, password);
        return { service };
      },
    );
    keychain.resetGenericPasswordForOptions.mockImplementation(
      async ({ service }) => passwordsByService.delete(service),
    );
    await secureStore.write('old tokens');
  });

  it.each([
    [0, 'old tokens'],
    [1, 'new tokens'],
  ])(
    'keeps a value when a write stops after %i inserts',
    async (insertCount, expectedText) => {
      remainingInsertCount = insertCount;

      await secureStore.write('new tokens').catch(() => {});

      expect(await secureStore.read()).toBe(expectedText);
    },
  );

  it('leaves no entry after clear', async () => {
    await secureStore.clear();

    expect(passwordsByService.size).toBe(0);
  });
});
