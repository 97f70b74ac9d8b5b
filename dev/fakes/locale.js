export const REGIONS = {
  'en-US': { locale: 'en-US', country: 'US', currency: 'USD' },
  'en-GB': { locale: 'en-GB', country: 'GB', currency: 'GBP' },
  'de-DE': { locale: 'de-DE', country: 'DE', currency: 'EUR' },
  'ja-JP': { locale: 'ja-JP', country: 'JP', currency: 'JPY' },
};

export const createFakeLocale = () => {
  let region = REGIONS['en-US'];

  return {
    getLocale: () => region.locale,
    getCountry: () => region.country,
    getCurrency: () => region.currency,
    set(changes) {
      region = { ...region, ...changes };
    },
  };
};
