import { TurboModuleRegistry } from 'react-native';

import { preferences } from './preferences';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () =>
  require('../../tests/support/native/turboModules').extendTurboModuleRegistry({
    RNAsyncStorage: {
      getValues: jest.fn(),
      setValues: jest.fn(),
      removeValues: jest.fn(),
    },
  }),
);

const storage = TurboModuleRegistry.get('RNAsyncStorage');

describe('preferences', () => {
  it('reads a stored value', async () => {
    storage.getValues.mockResolvedValue([{ key: 'period', value: '90' }]);

    expect(await preferences.getItem('period')).toBe('90');
  });

  it('reads null for a missing key', async () => {
    storage.getValues.mockResolvedValue([{ key: 'period', value: null }]);

    expect(await preferences.getItem('period')).toBeNull();
  });

  it('writes a value', async () => {
    await preferences.setItem('period', '90');

    expect(storage.setValues).toHaveBeenCalledWith('preferences', [
      { key: 'period', value: '90' },
    ]);
  });

  it('removes a value', async () => {
    await preferences.removeItem('period');

    expect(storage.removeValues).toHaveBeenCalledWith('preferences', [
      'period',
    ]);
  });

  it('rejects a failed write', async () => {
    storage.setValues.mockRejectedValueOnce(new Error('disk is full'));

    await expect(preferences.setItem('period', '90')).rejects.toThrow(
      'disk is full',
    );
  });
});
