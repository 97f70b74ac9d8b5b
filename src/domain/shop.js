import { findCurrency } from './currencies';

export const DEFAULT_ACCENT_COLOR = '#B53A0B';

export const createDefaultShop = deviceCurrency => ({
  name: '',
  phone: '',
  email: '',
  address: '',
  taxNumber: '',
  taxLabel: '',
  accentColor: DEFAULT_ACCENT_COLOR,
  logo: null,
  currency: findCurrency(deviceCurrency)?.code ?? 'USD',
  taxRatePct: 0,
  validityDays: 30,
  terms: '',
});
