export const WHEEL_BANDS = [
  { band: 'upTo15', maxDiameterIn: 15 },
  { band: 'upTo18', maxDiameterIn: 18 },
  { band: 'upTo20', maxDiameterIn: 20 },
  { band: 'over20', maxDiameterIn: Infinity },
];

export const STARTER_RATES = {
  wheelBaseCentsByBand: {
    upTo15: 10500,
    upTo18: 12000,
    upTo20: 13500,
    over20: 16000,
  },
  sectionSurchargeCents: { spokes: 2000, lip: 1500, barrel: 1500, face: 1500 },
  stageExtraCents: 3500,
  strippingPerWheelCents: 3500,
  partPerSqFtCents: 800,
  coatMultiplier: 0.5,
  blastPerSqFtCents: 200,
  minimumChargeCents: 5000,
  minimumPerQuote: false,
  marginPct: 0,
};

export const getWheelBand = diameterIn =>
  WHEEL_BANDS.find(({ maxDiameterIn }) => diameterIn <= maxDiameterIn).band;
