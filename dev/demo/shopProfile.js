export const DEMO_SHOP = {
  name: 'Ridgeway Coatings',
  phone: '(555) 010-0100',
  email: 'shop@example.com',
  address: '418 Foundry Road, Ridgeway',
  currency: 'USD',
  taxRatePct: 8,
  validityDays: 30,
  terms:
    'Tires must be removed before drop-off. Colors shown are a guide; ask to see a sample. Payment is due at pickup.',
};

const CURRENT_RATES = {
  wheelBaseCentsByBand: {
    upTo15: 9500,
    upTo18: 12000,
    upTo20: 14500,
    over20: 17500,
  },
  sectionSurchargeCents: { spokes: 2000, lip: 1500, barrel: 1500, face: 1500 },
  stageExtraCents: 2500,
  strippingPerWheelCents: 3000,
  partPerSqFtCents: 900,
  coatMultiplier: 0.5,
  blastPerSqFtCents: 250,
  minimumChargeCents: 7500,
  marginPct: 20,
};

/** Rate versions, by the index of the first quote that each one prices. */
export const RATES_BY_QUOTE_INDEX = new Map([
  [0, { ...CURRENT_RATES, partPerSqFtCents: 800, marginPct: 15 }],
  [14, { ...CURRENT_RATES, marginPct: 15 }],
  [33, CURRENT_RATES],
]);

export const DEMO_PRICE_LIST = [
  { description: 'Brake caliper', unitPriceCents: 8500, defaultQty: 4 },
  { description: 'Curb rash repair', unitPriceCents: 4500 },
  {
    description: 'Tire dismount and balance',
    unitPriceCents: 2500,
    defaultQty: 4,
  },
  { description: 'Center cap', unitPriceCents: 1200, defaultQty: 4 },
  { description: 'Handrail', unit: 'ft', unitPriceCents: 1400, defaultQty: 10 },
  { description: 'Masking', unit: 'hour', unitPriceCents: 6500 },
];

export const DEMO_CUSTOMERS = [
  {
    name: 'Harbor Auto Body',
    phone: '(555) 010-0142',
    email: 'harbor@example.com',
    notes: 'Ask for Dana. Drops off on Mondays.',
  },
  {
    name: 'Northside Tire',
    phone: '(555) 010-0117',
    email: 'northside@example.com',
  },
  {
    name: 'Westgate Motors',
    phone: '(555) 010-0163',
    email: 'westgate@example.com',
    notes: 'Needs the stock number on every job.',
  },
  {
    name: 'Apex Track Club',
    phone: '(555) 010-0128',
    email: 'apex@example.com',
  },
  {
    name: 'Old Town Cycles',
    phone: '(555) 010-0181',
    email: 'oldtown@example.com',
  },
  {
    name: 'Keller Fabrication',
    phone: '(555) 010-0154',
    email: 'keller@example.com',
  },
  {
    name: 'Ridgeway Parks Department',
    phone: '(555) 010-0109',
    email: 'parks@example.com',
    taxExempt: true,
  },
  {
    name: 'Summit Off-Road',
    phone: '(555) 010-0176',
    email: 'summit@example.com',
  },
  { name: 'José Alvarez', phone: '(555) 010-0135' },
  { name: 'Priya Raman', phone: '(555) 010-0192', email: 'priya@example.com' },
  { name: 'Marcus Webb', phone: '(555) 010-0148', notes: 'Prefers a text.' },
  { name: 'Erin O’Brien', email: 'erin@example.com' },
];
