import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';

import { createLocale } from './locale';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getCurrencies: jest.fn(),
  getLocales: jest.fn(),
  getNumberFormatSettings: jest.fn(),
}));

const createDeviceLocale = (languageTag, country, separators) => {
  const [languageCode, countryCode] = languageTag.split('-');
  const [groupingSeparator, decimalSeparator] = separators;
  getLocales.mockReturnValue([
    { languageTag, languageCode, countryCode, isRTL: false },
  ]);
  getCountry.mockReturnValue(country);
  getNumberFormatSettings.mockReturnValue({
    groupingSeparator,
    decimalSeparator,
  });
  return createLocale();
};

describe('locale', () => {
  it.each([
    ['en-US', 'US', [',', '.']],
    ['en-IN', 'IN', [',', '.']],
    ['de-DE', 'DE', ['.', ',']],
    ['de-CH', 'CH', ["'", '.']],
    ['fr-FR', 'FR', ['\u00a0', ',']],
  ])(
    'keeps %s when its separators match the device',
    (tag, country, separators) => {
      expect(createDeviceLocale(tag, country, separators).getLocale()).toBe(
        tag,
      );
    },
  );

  it('follows the region when the language has other separators', () => {
    const locale = createDeviceLocale('de-CH', 'DE', ['.', ',']);

    expect(locale.getLocale()).toBe('de-DE');
  });

  it('follows a number format that matches neither language nor region', () => {
    const locale = createDeviceLocale('en-US', 'US', ['.', ',']);

    expect((1234.5).toLocaleString(locale.getLocale())).toBe('1.234,5');
  });

  it('follows the decimal separator when the device does not group digits', () => {
    const locale = createDeviceLocale('en-US', 'US', ['', ',']);

    expect((1.5).toLocaleString(locale.getLocale())).toBe('1,5');
  });

  it('falls back to en-US on a device with non-Latin digits', () => {
    const locale = createDeviceLocale('ar-EG', 'EG', ['\u066c', '\u066b']);

    expect(locale.getLocale()).toBe('en-US');
  });

  it('gives the first currency of the device', () => {
    getCurrencies.mockReturnValue(['CAD', 'USD']);

    expect(createDeviceLocale('en-US', 'CA', [',', '.']).getCurrency()).toBe(
      'CAD',
    );
  });
});
