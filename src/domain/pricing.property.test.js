import fc from 'fast-check';

import {
  buildPartItem,
  buildSections,
  buildWheelItem,
  calculateTestTotals,
} from '../../tests/support/pricingBuilders';
import { buildPriceBreakdown } from './priceBreakdown';
import { priceLineItem } from './pricing';

const assertProperty = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 20270109, numRuns: 500 });

const generateInteger = (min, max) => fc.integer({ min, max });
const generateThousandths = max =>
  generateInteger(0, max * 1000).map(value => value / 1000);
const cents = generateInteger(0, 50000);
const stage = generateInteger(1, 4);
const length = generateInteger(1, 1200000).map(value => value / 10000);

const rateSets = fc.record({
  wheelBaseCentsByBand: fc.record({
    upTo15: cents,
    upTo18: cents,
    upTo20: cents,
    over20: cents,
  }),
  sectionSurchargeCents: fc.record({
    spokes: cents,
    lip: cents,
    barrel: cents,
    face: cents,
  }),
  stageExtraCents: cents,
  strippingPerWheelCents: cents,
  partPerSqFtCents: cents,
  coatMultiplier: generateThousandths(2),
  blastPerSqFtCents: cents,
  minimumChargeCents: cents,
  marginPct: generateThousandths(300),
});
const wheels = fc
  .record({
    qty: generateInteger(1, 8),
    diameterIn: generateInteger(10, 30),
    stripping: fc.boolean(),
    stageCount: stage,
    sections: fc
      .record(
        { spokes: stage, lip: stage, face: stage, barrel: stage },
        { requiredKeys: [] },
      )
      .map(buildSections),
  })
  .map(buildWheelItem);
const parts = fc
  .record({
    qty: generateInteger(1, 500),
    lengthIn: length,
    widthIn: length,
    coats: generateInteger(1, 3),
    blast: fc.boolean(),
  })
  .map(buildPartItem);
const lineItemLists = fc.array(fc.oneof(wheels, parts), { maxLength: 6 });

const scaleToBigInt = (value, scale) => BigInt(Math.round(value * scale));

// The part formula over one common denominator, sharing no code with the product.
const calculateExpectedPartCents = (part, rates) => {
  const denominator = 144n * 100000000n * 1000n;
  const area =
    scaleToBigInt(part.lengthIn, 1e4) *
    scaleToBigInt(part.widthIn, 1e4) *
    BigInt(part.qty);
  const coatFactor =
    1000n + BigInt(part.coats - 1) * scaleToBigInt(rates.coatMultiplier, 1e3);
  const blastRate = part.blast ? BigInt(rates.blastPerSqFtCents) * 1000n : 0n;
  const cost = area * (BigInt(rates.partPerSqFtCents) * coatFactor + blastRate);
  const minimum = BigInt(rates.minimumChargeCents) * denominator;
  const price =
    (cost > minimum ? cost : minimum) *
    (100000n + scaleToBigInt(rates.marginPct, 1e3));
  return Number((price + denominator * 50000n) / (denominator * 100000n));
};

it('prices a part exactly as integer arithmetic does', () => {
  assertProperty(parts, rateSets, (part, rates) => {
    expect(priceLineItem(part, rates, 'USD').lineTotalCents).toBe(
      calculateExpectedPartCents(part, rates),
    );
  });
});

it('gives the same total in any line order', () => {
  assertProperty(
    lineItemLists,
    rateSets,
    generateThousandths(30),
    (lineItems, rates, taxRatePct) => {
      const { totalCents } = calculateTestTotals(lineItems, {
        rates,
        taxRatePct,
      });

      expect(
        calculateTestTotals([...lineItems].reverse(), { rates, taxRatePct })
          .totalCents,
      ).toBe(totalCents);
    },
  );
});

it('gives a total equal to the sum of the printed rows', () => {
  assertProperty(
    lineItemLists,
    rateSets,
    generateThousandths(30),
    (lineItems, rates, percent) => {
      const totals = calculateTestTotals(lineItems, {
        rates,
        taxRatePct: percent,
        adjustmentPct: -percent,
      });
      const rows = [
        ...totals.lineTotalsCents,
        totals.adjustmentCents,
        totals.taxCents,
      ];

      expect(rows.reduce((sum, amount) => sum + amount, 0)).toBe(
        totals.totalCents,
      );
    },
  );
});

it('gives only whole units in a zero-decimal currency', () => {
  assertProperty(
    lineItemLists,
    rateSets,
    generateThousandths(30),
    (lineItems, rates, taxRatePct) => {
      const totals = calculateTestTotals(lineItems, {
        rates,
        taxRatePct,
        currency: 'JPY',
      });

      expect(
        [...totals.lineTotalsCents, totals.taxCents].filter(
          amount => amount % 100 !== 0,
        ),
      ).toEqual([]);
    },
  );
});

it('builds a breakdown that sums to the price', () => {
  assertProperty(fc.oneof(wheels, parts), rateSets, (lineItem, rateSet) => {
    const rows = buildPriceBreakdown(lineItem, {
      rateSet,
      currency: 'USD',
      locale: 'en-US',
    });
    const { unitPriceCents, lineTotalCents } = priceLineItem(
      lineItem,
      rateSet,
      'USD',
    );

    expect(rows.reduce((sum, row) => sum + row.amountCents, 0)).toBe(
      lineItem.kind === 'wheel' ? unitPriceCents : lineTotalCents,
    );
  });
});
