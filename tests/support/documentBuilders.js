import { buildWheelLine } from '../../dev/seed/lineItemBuilders';
import { calculateQuoteTotals } from '../../src/domain/pricing';
import { createDraftQuote } from '../../src/domain/quote';
import { buildQuoteDocument } from '../../src/domain/quoteDocument';
import { renderQuoteHtml } from '../../src/domain/quoteHtml';
import { buildSnapshot } from '../../src/domain/quoteStatus';
import { STARTER_RATES } from '../../src/domain/rates';
import { createDefaultShop } from '../../src/domain/shop';

export const buildTestDocument = (overrides = {}) => {
  const shop = {
    ...createDefaultShop('USD'),
    name: 'Ridgeway Coatings',
    ...overrides.shop,
  };
  const rateSet = { ...STARTER_RATES, ...overrides.rates };
  const customer = { name: 'Harbor Auto Body', ...overrides.customer };
  const quote = {
    ...createDraftQuote({ shop, rateSet }),
    number: 61,
    lineItems: [buildWheelLine()],
    ...overrides.quote,
  };
  return buildQuoteDocument({
    quote,
    totals: calculateQuoteTotals({ ...quote, rateSet }),
    snapshot: buildSnapshot({
      shop,
      customer,
      today: '2027-01-09',
      locale: 'en-US',
    }),
  });
};

export const renderTestHtml = (document, imageUrls = {}) =>
  renderQuoteHtml(document, { imageUrls, fonts: [] });
