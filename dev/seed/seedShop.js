import { STARTER_RATES } from '../../src/domain/rates';

const DEFAULT_SHOP = {
  name: 'Ridgeway Coatings',
  phone: '(555) 010-0100',
  email: 'shop@example.com',
};

/** Completes Shop Setup and saves the starter rates. `shop` and `rates` override fields. */
export const seedShop = async (services, { shop, rates } = {}) => {
  await services.shopService.saveShop({ ...DEFAULT_SHOP, ...shop });
  await services.rateService.saveRates({ ...STARTER_RATES, ...rates });
};
