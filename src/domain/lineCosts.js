import { toFraction } from './decimal';
import { getWheelBand } from './rates';
import { getHighestStage } from './wheelFinish';

// A cost is {component, exactCents}: one term of a line's price before the minimum and the margin.

const SQUARE_INCHES_PER_SQUARE_FOOT = 144;

/** The exact coated area of one part, in square feet. */
export const calculatePartArea = ({
  areaSqFt,
  lengthIn,
  widthIn,
  bothSides,
}) => {
  const oneSideArea = areaSqFt
    ? toFraction(areaSqFt)
    : toFraction(lengthIn)
        .mul(toFraction(widthIn))
        .div(SQUARE_INCHES_PER_SQUARE_FOOT);
  return bothSides ? oneSideArea.mul(2) : oneSideArea;
};

/** The costs of one wheel. */
export const listWheelCosts = (wheel, rateSet) => {
  const extraStageCount = getHighestStage(wheel) - 1;
  return [
    ['base', rateSet.wheelBaseCentsByBand[getWheelBand(wheel.diameterIn)]],
    ...wheel.sections.map(({ section }) => [
      section,
      rateSet.sectionSurchargeCents[section],
    ]),
    extraStageCount > 0 && [
      'stages',
      extraStageCount * rateSet.stageExtraCents,
    ],
    wheel.stripping && ['stripping', rateSet.strippingPerWheelCents],
  ]
    .filter(Boolean)
    .map(([component, cents]) => ({
      component,
      exactCents: toFraction(cents),
    }));
};

/** The costs of a part line's whole quantity. */
export const listPartCosts = (part, rateSet) => {
  const totalArea = calculatePartArea(part).mul(part.qty);
  const firstCoatCents = totalArea.mul(rateSet.partPerSqFtCents);
  const extraCoatFactor = toFraction(rateSet.coatMultiplier).mul(
    part.coats - 1,
  );
  return [
    ['coating', firstCoatCents],
    part.coats > 1 && ['coats', firstCoatCents.mul(extraCoatFactor)],
    part.blast && ['blast', totalArea.mul(rateSet.blastPerSqFtCents)],
  ]
    .filter(Boolean)
    .map(([component, exactCents]) => ({ component, exactCents }));
};

export const sumCosts = costs =>
  costs.reduce((sum, { exactCents }) => sum.add(exactCents), toFraction(0));
