import { set as setTime } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import {
  buildFixedLine,
  buildPartLine,
  buildWheelLine,
} from '../seed/lineItemBuilders';

// How many days ago each earlier quote was written, oldest first.
const EARLIER_QUOTE_AGES = [
  87, 85, 84, 80, 79, 78, 77, 73, 71, 70, 66, 65, 64, 64, 63, 59, 58, 57, 56,
  52, 51, 50, 50, 49, 45, 44, 42, 38, 37, 37, 36, 35, 35, 31, 30, 28, 28, 24,
  23, 23, 22, 22, 21, 17, 16, 15, 15, 14, 10, 9, 8, 7, 6, 5, 4, 4,
];
const UNANSWERED_INDEXES = [
  2, 5, 7, 11, 13, 16, 20, 22, 25, 29, 32, 35, 42, 47, 52,
];
const DRAFT_INDEXES = [31, 44, 53, 55];

const WHEEL_CUSTOMERS = [
  'Northside Tire',
  'Harbor Auto Body',
  'José Alvarez',
  'Westgate Motors',
  'Priya Raman',
  'Apex Track Club',
  'Marcus Webb',
];

const WHEEL_JOBS = [
  { diameterIn: 20, color: 'Satin Bronze', stripping: true },
  { diameterIn: 17, color: 'Gloss Black' },
  {
    diameterIn: 19,
    sectionColors: { spokes: 'Gunmetal', face: 'Gunmetal', lip: 'Chrome' },
    stripping: true,
  },
  { diameterIn: 18, color: 'Gold', stripping: true },
  {
    diameterIn: 22,
    color: 'Satin Black',
    sectionColors: { lip: 'Bright Orange' },
  },
  { diameterIn: 15, color: 'Silver', qty: 5, stripping: true },
  { diameterIn: 18, color: 'Candy Teal', stageCount: 2, stripping: true },
  {
    diameterIn: 16,
    color: 'Racing Green',
    sectionColors: { lip: 'Silver' },
    qty: 2,
  },
];

const PART_JOBS = [
  [
    'Keller Fabrication',
    { description: 'Stair railing', areaSqFt: 48, color: 'Satin Black' },
  ],
  [
    'Summit Off-Road',
    {
      description: 'Rock sliders',
      lengthIn: 68,
      widthIn: 14,
      qty: 2,
      coats: 2,
      color: 'Matte Black',
    },
  ],
  [
    'Ridgeway Parks Department',
    {
      description: 'Bench frames',
      areaSqFt: 11,
      qty: 6,
      coats: 2,
      color: 'Racing Green',
    },
  ],
  [
    'Old Town Cycles',
    {
      description: 'Swingarm',
      lengthIn: 26,
      widthIn: 14,
      bothSides: true,
      coats: 2,
      color: 'Candy Red',
    },
  ],
  [
    'Erin O’Brien',
    { description: 'Patio chairs', areaSqFt: 7, qty: 4, color: 'Pure White' },
  ],
];

const getCyclic = (items, index) => items[index % items.length];

// Every third job is a part, and the rest are wheels.
const buildEarlierJob = index => {
  if (index % 3 === 1) {
    const [customerName, part] = getCyclic(PART_JOBS, index);
    return {
      customerName,
      lineItems: [buildPartLine({ blast: true, ...part })],
    };
  }
  const extras = index % 5 === 0 ? [buildFixedLine({ qty: 2 })] : [];
  return {
    customerName: getCyclic(WHEEL_CUSTOMERS, index),
    lineItems: [buildWheelLine(getCyclic(WHEEL_JOBS, index)), ...extras],
  };
};

const getEarlierStatus = index => {
  if (DRAFT_INDEXES.includes(index)) {
    return 'draft';
  }
  return UNANSWERED_INDEXES.includes(index) ? 'sent' : 'accepted';
};

const getPastTime = (now, dayCount, hours, minutes) =>
  setTime(subDays(now, dayCount), { hours, minutes });

const buildEarlierQuotes = now =>
  EARLIER_QUOTE_AGES.map((dayCount, index) => {
    const isSecondOfDay = EARLIER_QUOTE_AGES[index - 1] === dayCount;
    return {
      ...buildEarlierJob(index),
      status: getEarlierStatus(index),
      createdAt: getPastTime(now, dayCount, isSecondOfDay ? 14 : 10, index),
    };
  });

const buildRecentQuotes = now => [
  {
    customerName: 'Westgate Motors',
    status: 'sent',
    createdAt: getPastTime(now, 3, 9, 20),
    lineItems: [
      buildWheelLine({
        diameterIn: 19,
        stripping: true,
        sectionColors: { spokes: 'Signal Blue', lip: 'Chrome' },
      }),
    ],
  },
  {
    customerName: 'Old Town Cycles',
    status: 'accepted',
    createdAt: getPastTime(now, 3, 15, 5),
    lineItems: [
      buildPartLine({
        description: 'Motorcycle frame',
        areaSqFt: 18,
        coats: 2,
        blast: true,
        color: 'Gloss Black',
      }),
      buildPartLine({
        description: 'Triple clamps',
        areaSqFt: 1,
        qty: 2,
        color: 'Gloss Black',
      }),
      buildFixedLine({
        description: 'Masking',
        unit: 'hour',
        qty: 2,
        unitPriceCents: 6500,
      }),
    ],
  },
  {
    customerName: 'Apex Track Club',
    status: 'accepted',
    createdAt: getPastTime(now, 2, 11, 30),
    depositPct: 25,
    note: 'Ready five working days after drop-off.',
    lineItems: [
      buildWheelLine({
        qty: 8,
        diameterIn: 17,
        stripping: true,
        color: 'Pure White',
      }),
    ],
  },
  {
    customerName: 'Keller Fabrication',
    status: 'draft',
    createdAt: subMinutes(now, 95),
    lineItems: [
      buildPartLine({
        description: 'Shelf brackets',
        lengthIn: 14,
        widthIn: 9,
        qty: 40,
        blast: true,
        color: 'Matte Black',
      }),
    ],
  },
  {
    customerName: 'Harbor Auto Body',
    status: 'sent',
    createdAt: subMinutes(now, 18),
    adjustmentCents: -3000,
    adjustmentNote: 'Repeat customer',
    sampleIndexes: [1, 2],
    lineItems: [
      buildWheelLine({
        stripping: true,
        sectionColors: {
          spokes: 'Gloss Black',
          face: 'Gloss Black',
          lip: 'Candy Red',
        },
      }),
      buildPartLine({ description: 'Valve cover', coats: 2, blast: true }),
    ],
  },
];

/** Describes three months of quotes that end at `now`, oldest first. */
export const buildDemoQuotes = now => [
  ...buildEarlierQuotes(now),
  ...buildRecentQuotes(now),
];
