const { press } = require('../support/browser/editorDriver');

// Each seed runs in the page, so it can use only its arguments. Its draft is the newest quote.

const seedCounter = async ({
  services,
  adapters,
  seedQuote,
  buildWheelLine,
  buildPartLine,
}) => {
  await services.shopService.saveShop({ taxRatePct: 8 });
  for (const [description, unit, unitPriceCents, defaultQty] of [
    ['Brake caliper', 'each', 8500, 4],
    ['Curb rash repair', 'each', 4500, 1],
    ['Railing', 'ft', 1800, 1],
    ['Tire off and on', 'each', 2500, 4],
  ]) {
    const item = { description, unit, unitPriceCents, defaultQty };
    await services.priceListService.saveItem(item);
  }
  for (const [name, hex] of [
    ['Illusion Cherry PMB-6905', '#7A1020'],
    ['Satin Bronze', '#8A6636'],
    ['Gloss Black', '#1B1C1F'],
  ]) {
    adapters.clock.advance(1);
    await services.colorService.saveRecentColor({ name, hex });
  }
  for (const customer of [
    { name: 'City of Ridgeway', email: 'parks@example.org', taxExempt: true },
    { name: 'José Müller', phone: '(555) 010-0177' },
  ]) {
    await services.customerService.saveCustomer(customer);
  }
  for (const [name, phone] of [
    ['Old Town Cycles', '(555) 010-0119'],
    ['Apex Track Club', '(555) 010-0163'],
  ]) {
    await seedQuote(services, { customer: { name, phone }, status: 'sent' });
  }
  await seedQuote(services, {
    customer: { name: 'Harbor Auto Body', phone: '(555) 010-0142' },
    adjustmentCents: -3000,
    adjustmentNote: 'Repeat customer',
    lineItems: [
      buildWheelLine({
        stripping: true,
        sectionColors: {
          spokes: 'Gloss Black',
          face: 'Gloss Black',
          lip: 'Candy Red',
        },
      }),
      buildPartLine({ coats: 2, blast: true }),
    ],
  });
};

const seedLongValues = async ({
  services,
  seedQuote,
  buildWheelLine,
  buildPartLine,
  buildFixedLine,
  importSamplePhoto,
}) => {
  await services.shopService.saveShop({ taxRatePct: 8.875 });
  await seedQuote(services, {
    customer: {
      name: 'Pacific Northwest Architectural Metals & Restoration Company',
      email: 'purchasing.department@pnw-architectural.example.com',
    },
    taxExempt: true,
    adjustmentPct: 12.5,
    adjustmentNote: 'Weekend work to meet the site deadline',
    depositPct: 50,
    note: 'Ready in 15 working days.\nWe deliver to the site in two loads.',
    photos: [{ ...(await importSamplePhoto()), lineItemId: null }],
    lineItems: [
      buildPartLine({
        description:
          'Perforated aluminum facade panel with welded mounting flange',
        qty: 2400,
        lengthIn: 96,
        widthIn: 48,
        bothSides: true,
        blast: true,
        color: 'Gunmetal',
      }),
      buildWheelLine({
        qty: 8,
        diameterIn: 22.5,
        color: 'Illusion Cherry over Super Chrome Plus, PMB-6905',
        colorHex: '#7A1020',
        stageCount: 3,
        sectionColors: { lip: 'Gold' },
      }),
      buildFixedLine({
        description: 'Railing',
        unit: 'ft',
        qty: 24.5,
        unitPriceCents: 1800,
      }),
    ],
  });
};

const seedFullQuote = ({ services, seedQuote, buildPartLine }) =>
  seedQuote(services, {
    lineItems: Array.from({ length: 100 }, (_, index) =>
      buildPartLine({ description: `Bracket ${index + 1}`, qty: 12 }),
    ),
  });

const seedOutdatedDraft = async ({ services, seedQuote }) => {
  await seedQuote(services);
  await services.shopService.saveShop({ taxRatePct: 10 });
};

const openDraft = async page => {
  await page.getByRole('tab', { name: 'Quotes' }).click();
  await press(page, /Q-000\d.*Draft/);
  await press(page, 'Edit');
  await page.getByText('Draft saved').waitFor();
};

module.exports = {
  seedCounter,
  seedLongValues,
  seedFullQuote,
  seedOutdatedDraft,
  openDraft,
};
