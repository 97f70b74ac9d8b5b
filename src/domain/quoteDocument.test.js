import {
  buildFixedLine,
  buildPartLine,
  buildWheelLine,
} from '../../dev/seed/lineItemBuilders';
import { buildTestDocument } from '../../tests/support/documentBuilders';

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
