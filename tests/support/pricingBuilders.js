import {
  createFixedItem,
  createPartItem,
  createWheelItem,
} from '../../src/domain/lineItems';
import { calculateQuoteTotals } from '../../src/domain/pricing';

export const TEST_RATE_SET = {
  wheelBaseCentsByBand: {
    upTo15: 10000,
    upTo18: 12000,
    upTo20: 14000,
    over20: 16000,
  },
  sectionSurchargeCents: { spokes: 2000, lip: 1500, barrel: 1500, face: 2000 },
  stageExtraCents: 2500,
  strippingPerWheelCents: 3500,
  partPerSqFtCents: 600,
  coatMultiplier: 0.5,
  blastPerSqFtCents: 200,
  minimumChargeCents: 5000,
  marginPct: 20,
};

export const buildSections = stagesBySection =>
  Object.entries(stagesBySection).map(([section, stage]) => ({
    section,
    color: `Color ${stage}`,
    stage,
  }));

export const buildWheelItem = fields =>
  createWheelItem('wheel', { diameterIn: 17, ...fields });
export const buildPartItem = fields => createPartItem('part', fields);
export const buildFixedItem = fields => createFixedItem('fixed', fields);

/** Totals at TEST_RATE_SET in untaxed dollars, unless `rates` or quote fields override that. */
export const calculateTestTotals = (lineItems, { rates, ...fields } = {}) =>
  calculateQuoteTotals({
    rateSet: { ...TEST_RATE_SET, ...rates },
    lineItems,
    adjustmentCents: 0,
    taxRatePct: 0,
    currency: 'USD',
    ...fields,
  });
