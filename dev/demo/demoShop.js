import { seedQuote } from '../seed/seedQuote';
import { buildDemoQuotes } from './demoQuotes';
import {
  DEMO_CUSTOMERS,
  DEMO_PRICE_LIST,
  DEMO_SHOP,
  RATES_BY_QUOTE_INDEX,
} from './shopProfile';

const ACCEPTANCE_DELAY_MS = 22 * 60 * 60 * 1000;

const seedDemoShop = async ({
  services,
  adapters: { clock },
  importSampleLogo,
  importSamplePhoto,
}) => {
  const now = clock.now();
  const quotes = buildDemoQuotes(now);
  const customersByName = new Map();

  clock.set(quotes[0].createdAt);
  await services.shopService.saveShop({
    ...DEMO_SHOP,
    logo: await importSampleLogo(),
  });
  for (const item of DEMO_PRICE_LIST) {
    await services.priceListService.saveItem(item);
  }
  for (const fields of DEMO_CUSTOMERS) {
    customersByName.set(
      fields.name,
      await services.customerService.saveCustomer(fields),
    );
  }

  for (const [index, quote] of quotes.entries()) {
    const {
      customerName,
      createdAt,
      status,
      sampleIndexes = [],
      ...fields
    } = quote;
    const { id: customerId, taxExempt } = customersByName.get(customerName);
    clock.set(createdAt);
    if (RATES_BY_QUOTE_INDEX.has(index)) {
      await services.rateService.saveRates(RATES_BY_QUOTE_INDEX.get(index));
    }
    const photos = await Promise.all(sampleIndexes.map(importSamplePhoto));
    const { id } = await seedQuote(services, {
      ...fields,
      customerId,
      taxExempt,
      photos: photos.map(photo => ({ ...photo, lineItemId: null })),
      status: status === 'draft' ? 'draft' : 'sent',
    });
    if (status === 'accepted') {
      clock.advance(ACCEPTANCE_DELAY_MS);
      await services.quoteStatusService.markAccepted(id);
    }
  }
  clock.set(now);
};

/**
 * Restores the demo shop from the account's backup, and creates it only when
 * there is none, so a second browser does not add every quote again.
 */
export const restoreOrSeedDemoShop = async session => {
  const { shopService, syncService } = session.services;
  await syncService.syncNow();
  const setupStep = await shopService.getSetupStep();
  if (setupStep === 'restore') {
    throw new Error("The demo account's backup could not be downloaded");
  }
  if (setupStep === 'shop') {
    await seedDemoShop(session);
    await syncService.syncNow();
  }
};
