import { t } from '../i18n';
import { COMMON_POWDERS, findColorByName } from './colors';
import { createWheelItem } from './lineItems';
import { calculateQuoteTotals } from './pricing';
import { createDraftQuote } from './quote';
import { buildQuoteDocument } from './quoteDocument';
import { buildSnapshot } from './quoteStatus';
import { DEFAULT_ACCENT_COLOR } from './shop';
import { setWheelColor } from './wheelFinish';

// The accent colors text on the document, so each has a contrast of at least 4.5 on white.
export const ACCENT_COLORS = [
  { key: 'rust', hex: DEFAULT_ACCENT_COLOR },
  { key: 'red', hex: '#C01525' },
  { key: 'pink', hex: '#BE185D' },
  { key: 'purple', hex: '#6B2FB3' },
  { key: 'navy', hex: '#1E3A6E' },
  { key: 'blue', hex: '#1D5FD1' },
  { key: 'teal', hex: '#0B7377' },
  { key: 'green', hex: '#1E7A3C' },
  { key: 'gold', hex: '#8F6A0C' },
  { key: 'black', hex: '#231713' },
];

/** A one-line quote from `shop` at its own rates, to show how its branding prints. */
export const buildSampleDocument = ({ shop, rateSet, today, locale }) => {
  const wheel = setWheelColor(
    createWheelItem('sample'),
    findColorByName(COMMON_POWDERS, 'Gunmetal'),
  );
  const quote = {
    ...createDraftQuote({ id: 'sample', shop, rateSet, today }),
    number: 1,
    lineItems: [wheel],
  };
  const customer = { name: t('document:sample_customer') };
  return buildQuoteDocument({
    quote,
    totals: calculateQuoteTotals({ ...quote, rateSet }),
    snapshot: buildSnapshot({
      shop: { ...shop, terms: '' },
      customer,
      today,
      locale,
    }),
  });
};
