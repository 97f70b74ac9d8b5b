const fs = require('node:fs/promises');

const editor = require('../support/browser/editorDriver');
const { test, expect } = require('./fixtures');

// The expected amounts are worked out in the comments, from 8% tax and the starter rates:
// 16–18" 120, 19–20" 135, 21" and up 160, lip 15, added stage 35, stripping 35,
// 8 a square foot, blast prep 2 a square foot, minimum 50 and no margin.

const CUSTOMER_NAME = 'Harbor Auto Body';
const STRIPPED_WHEELS = {
  diameterIn: 17,
  color: 'Gloss Black',
  stripping: true,
};

const seedShop = async ({ services, seedQuote }, customerName) => {
  await services.shopService.saveShop({ taxRatePct: 8 });
  await seedQuote(services, {
    customer: { name: customerName },
    status: 'sent',
  });
  for (const item of [
    { description: 'Brake caliper', unitPriceCents: 8500, defaultQty: 4 },
    { description: 'Tire off and on', unitPriceCents: 2500, defaultQty: 4 },
  ]) {
    await services.priceListService.saveItem(item);
  }
};

const sharePdf = async ({ page, phone }) => {
  await editor.openPreview(page);
  await editor.press(page, 'Share as PDF');
  const { bytes, text, fileName } = await phone.readSharedFile();
  await fs.writeFile(test.info().outputPath(fileName), bytes);
  return text.replace(/\s+/g, ' ');
};

const escapePattern = text => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

const expectTextsInOrder = (documentText, texts) =>
  expect(documentText).toMatch(new RegExp(texts.map(escapePattern).join('.*')));

test.beforeEach(({ phone }) =>
  phone.open({ seed: seedShop, seedArgument: CUSTOMER_NAME }),
);

const startQuoteForCustomer = async page => {
  await editor.startQuote(page);
  await editor.press(page, CUSTOMER_NAME);
};

test.describe('counter jobs', () => {
  test('four stripped gloss black wheels', async ({ page, phone }) => {
    await startQuoteForCustomer(page);
    await editor.addWheels(page, STRIPPED_WHEELS);

    // (120 + 35) × 4 = 620, with no section surcharge.
    expectTextsInOrder(await sharePdf({ page, phone }), [
      '17" wheels',
      'Gloss Black',
      'Subtotal $620.00',
      'Tax 8% $49.60',
      'Total $669.60',
    ]);
  });

  test('a staggered set made by copying a line', async ({ page, phone }) => {
    await startQuoteForCustomer(page);
    await editor.addWheels(page, {
      qty: 2,
      diameterIn: 20,
      color: 'Gloss Black',
      sectionColors: { lip: 'Gloss Red' },
    });
    await editor.chooseLineOption(page, '2 × 20" wheels', 'Copy item');
    await editor.press(page, 'Increase Diameter');
    await editor.press(page, 'Done');

    // The lip is a second stage: (135 + 15 + 35) × 2 = 370 and (160 + 15 + 35) × 2 = 420.
    expectTextsInOrder(await sharePdf({ page, phone }), [
      '20" wheels',
      '$370.00',
      '21" wheels',
      'Lip: Gloss Red',
      'Subtotal $790.00',
      'Tax 8% $63.20',
      'Total $853.20',
    ]);
  });

  test('candy red over a chrome base', async ({ page, phone }) => {
    await startQuoteForCustomer(page);
    await editor.press(page, 'Add wheels');
    await editor.createColor(page, 'Candy Red over Chrome', 'Candy Red');
    await editor.fillWheels(page, { stageCount: 2 });
    await editor.press(page, 'Done');

    // (120 + 35) × 4 = 620.
    expectTextsInOrder(await sharePdf({ page, phone }), [
      '18" wheels',
      'Candy Red over Chrome, 2 stages',
      'Subtotal $620.00',
      'Total $669.60',
    ]);
  });

  test('wheels with extras, a rush fee and a deposit', async ({
    page,
    phone,
  }) => {
    await startQuoteForCustomer(page);
    await editor.addWheels(page, STRIPPED_WHEELS);
    await editor.addPriceListItem(page, 'Tire off and on');
    await editor.addFixedLine(page, {
      description: 'Curb repair',
      price: '45',
    });
    await editor.setAdjustment(page, {
      direction: 'Surcharge',
      percent: '30',
      note: 'Rush',
    });
    await editor.setDeposit(page, { percent: '50' });

    // 620 + 4 × 25 + 45 = 765; 30% is 229.50; 8% of 994.50 is 79.56; half of 1,074.06 is 537.03.
    expectTextsInOrder(await sharePdf({ page, phone }), [
      '$620.00',
      'Tire off and on',
      '$100.00',
      'Curb repair',
      '$45.00',
      'Subtotal $765.00',
      'Rush (30%) $229.50',
      'Tax 8% $79.56',
      'Total $1,074.06',
      'Deposit (50%) $537.03',
    ]);
  });

  test('listed calipers and valve covers by size', async ({ page, phone }) => {
    await startQuoteForCustomer(page);
    await editor.addPriceListItem(page, 'Brake caliper');
    await editor.addPart(page, {
      description: 'Valve cover',
      qty: '2',
      length: '31',
      width: '12 1/2',
      blast: true,
      color: 'Gloss Red',
    });

    // 4 × 85 = 340; 2 × 31 × 12.5 ÷ 144 × (8 + 2) = 53.819; 8% of 393.82 is 31.5056.
    expectTextsInOrder(await sharePdf({ page, phone }), [
      'Brake caliper',
      '$340.00',
      'Valve cover',
      '$53.82',
      'Subtotal $393.82',
      'Tax 8% $31.51',
      'Total $425.33',
    ]);
  });

  test('brackets and a hinge with one minimum', async ({ page, phone }) => {
    await editor.press(page, 'Settings', 'tab');
    await editor.press(page, 'Rates');
    await editor.press(page, 'Once per quote', 'radio');
    await editor.press(page, 'Save new rates');
    await editor.press(page, 'Dashboard', 'tab');
    await startQuoteForCustomer(page);
    await editor.addPart(page, {
      description: 'Bracket',
      qty: '20',
      length: '6',
      width: '4',
    });
    await editor.addPart(page, {
      description: 'Hinge',
      length: '3',
      width: '2',
    });

    // 20 × 24 ÷ 144 × 8 = 26.667; 6 ÷ 144 × 8 = 0.333; 50 − 27 = 23.
    expectTextsInOrder(await sharePdf({ page, phone }), [
      'Bracket',
      '$26.67',
      'Hinge',
      '$0.33',
      'To reach minimum charge $23.00',
      'Subtotal $50.00',
      'Total $54.00',
    ]);
  });

  test('a railing priced by the foot', async ({ page, phone }) => {
    await startQuoteForCustomer(page);
    await editor.addFixedLine(page, {
      description: 'Railing',
      unit: 'Foot',
      price: '18',
      qty: '24.5',
    });

    // 24.5 × 18 = 441.
    expectTextsInOrder(await sharePdf({ page, phone }), [
      'Railing',
      '24.5 ft',
      '$18.00',
      'Subtotal $441.00',
      'Tax 8% $35.28',
      'Total $476.28',
    ]);
  });

  test('a tax-exempt panel coated on both sides', async ({ page, phone }) => {
    await editor.startQuote(page);
    await editor.createCustomer(page, {
      name: 'City of Ridgeway',
      taxExempt: true,
    });
    await editor.addPart(page, {
      description: 'Panel',
      length: "4'",
      width: "8'",
      bothSides: true,
    });

    // 4 × 8 × 2 × 8 = 512.
    expectTextsInOrder(await sharePdf({ page, phone }), [
      'City of Ridgeway',
      'Both sides',
      'Tax exempt $0.00',
      'Total $512.00',
    ]);
  });
});

test.describe('taps from the Dashboard to the share sheet', () => {
  /** Counts the click and input events that the page receives during `run`. */
  const countEvents = async (page, run) => {
    const countsHandle = await page.evaluateHandle(() => {
      const counts = { click: 0, input: 0 };
      for (const type of Object.keys(counts)) {
        window.addEventListener(type, () => (counts[type] += 1), true);
      }
      return counts;
    });
    await run();
    return countsHandle.jsonValue();
  };

  test('a two-tone set of four takes 10', async ({ page, phone }) => {
    const counts = await countEvents(page, async () => {
      await startQuoteForCustomer(page);
      await editor.addWheels(page, {
        color: 'Gloss Black',
        sectionColors: { lip: 'Candy Red' },
      });
      expect(await sharePdf({ page, phone })).toContain('Lip: Candy Red');
    });

    expect(counts).toEqual({ click: 10, input: 0 });
  });

  test('a price list item takes 6', async ({ page, phone }) => {
    const counts = await countEvents(page, async () => {
      await startQuoteForCustomer(page);
      await editor.addPriceListItem(page, 'Brake caliper');
      expect(await sharePdf({ page, phone })).toContain('Brake caliper');
    });

    expect(counts).toEqual({ click: 6, input: 0 });
  });
});
