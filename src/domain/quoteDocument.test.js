import {
  buildFixedLine,
  buildPartLine,
  buildWheelLine,
} from '../../dev/seed/lineItemBuilders';
import {
  buildTestDocument,
  renderTestHtml,
} from '../../tests/support/documentBuilders';
import { calculateImageSize, fitImage, getPageLayout } from './documentLayout';

const buildDocumentLine = lineItem =>
  buildTestDocument({ quote: { lineItems: [lineItem] } }).lines[0];

it('groups the sections that share a color', () => {
  const wheel = buildWheelLine({
    sectionColors: {
      spokes: 'Gloss Black',
      lip: 'Candy Red',
      face: 'Gloss Black',
    },
  });

  expect(buildDocumentLine(wheel).finishRows.map(({ text }) => text)).toEqual([
    'Spokes, face: Gloss Black',
    'Lip: Candy Red, stage 2',
  ]);
});

it('prints the unit of a measured line', () => {
  expect(
    buildDocumentLine(
      buildFixedLine({ qty: 24.5, unit: 'ft', unitPriceCents: 1800 }),
    ).details,
  ).toEqual(['24.5 ft × $18.00']);
});

it('prints only the quantity when no unit price multiplies to the line total', () => {
  expect(
    buildDocumentLine(buildPartLine({ qty: 3, areaSqFt: 1 })).details,
  ).toContain('Quantity: 3');
});

it('prints the deposit under the total', () => {
  const { totalRows } = buildTestDocument({
    shop: { taxRatePct: 20, taxLabel: 'VAT' },
    quote: { adjustmentPct: 30, adjustmentNote: 'Rush', depositPct: 50 },
  });

  expect(totalRows.map(({ label, amount }) => `${label} ${amount}`)).toEqual([
    'Subtotal $480.00',
    'Rush (30%) $144.00',
    'VAT 20% $124.80',
    'Total $748.80',
    'Deposit (50%) $374.40',
    'Balance after deposit $374.40',
  ]);
});

it('omits the notes on the customer record', () => {
  expect(
    JSON.stringify(buildTestDocument({ customer: { notes: 'Pays late' } })),
  ).not.toContain('Pays late');
});

it('omits the margin and the rates', () => {
  expect(
    JSON.stringify(buildTestDocument({ rates: { marginPct: 17.5 } })),
  ).not.toMatch(/margin|17\.5|120\.00/i);
});

it('escapes markup in every text that users type', () => {
  const text = '"><script>';
  const document = buildTestDocument({
    shop: {
      name: text,
      address: text,
      taxLabel: text,
      taxNumber: text,
      terms: text,
      accentColor: text,
    },
    customer: { name: text, phone: text },
    quote: {
      note: text,
      adjustmentNote: text,
      adjustmentCents: 1,
      lineItems: [
        buildWheelLine({ description: text, color: text, colorHex: text }),
      ],
    },
  });

  expect(renderTestHtml(document)).not.toContain('<script');
});

it('prints a text-only header when the logo file is missing', () => {
  expect(
    renderTestHtml(
      buildTestDocument({
        shop: { logo: { id: 'logo', width: 4, height: 3 } },
      }),
    ),
  ).not.toContain('<img');
});

it('fits a 4000 × 3000 logo in proportion', () => {
  expect(
    fitImage({ width: 4000, height: 3000 }, { width: 170, height: 60 }),
  ).toEqual({ width: 80, height: 60 });
});

it.each([
  ['US', 612],
  ['CA', 612],
  ['GB', 595],
  ['DE', 595],
])('uses the paper of %s, %i points wide', (country, pageWidth) => {
  expect(getPageLayout(country)).toMatchObject({ pageWidth });
});

it('scales the image to 1080 px wide in proportion', () => {
  expect(calculateImageSize({ width: 360, height: 500 })).toEqual({
    width: 1080,
    height: 1500,
  });
});
