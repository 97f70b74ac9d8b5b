import { buildWheelLine } from '../../dev/seed/lineItemBuilders';
import { MAX_LINE_COUNT } from './limits';
import { STARTER_RATES } from './rates';
import {
  applyScan,
  listScanChoices,
  listSelectedChoices,
  priceScanChoices,
} from './wheelScan';

const DETECTIONS = [
  { section: 'lip', confidence: 0.9, outline: [] },
  { section: 'spokes', confidence: 0.8, outline: [] },
];

const listSelectedSections = choices =>
  listSelectedChoices(choices).map(({ section }) => section);

const priceScan = (wheel, rates) =>
  priceScanChoices(wheel, listScanChoices(wheel, DETECTIONS), {
    rateSet: { ...STARTER_RATES, ...rates },
    currency: 'USD',
  });

describe('listScanChoices', () => {
  it('selects the detected sections, in display order', () => {
    const choices = listScanChoices(buildWheelLine(), DETECTIONS);

    expect(listSelectedSections(choices)).toEqual(['spokes', 'lip']);
  });

  it('selects an existing section that was not detected', () => {
    const wheel = buildWheelLine({ sectionColors: { barrel: 'Gold' } });

    expect(listSelectedChoices(listScanChoices(wheel, []))).toMatchObject([
      { section: 'barrel', color: 'Gold', confidence: null },
    ]);
  });

  it('applies overrides over the default selection', () => {
    const overrides = { lip: false, face: true };

    const choices = listScanChoices(buildWheelLine(), DETECTIONS, overrides);

    expect(listSelectedSections(choices)).toEqual(['spokes', 'face']);
  });
});

describe('priceScanChoices', () => {
  it('includes the margin, for selected and unselected sections', () => {
    expect(priceScan(buildWheelLine(), { marginPct: 20 })).toEqual({
      unitPriceCents: 18600,
      addedCentsBySection: {
        spokes: 2400,
        lip: 1800,
        face: 1800,
        barrel: 1800,
      },
    });
  });

  it('includes the extra stage that a second color needs', () => {
    const wheel = buildWheelLine({
      color: 'Gloss Black',
      sectionColors: { lip: 'Candy Red' },
    });

    expect(priceScan(wheel).addedCentsBySection.lip).toBe(1500 + 3500);
  });
});

describe('applyScan at the line limit', () => {
  const lineItems = Array.from({ length: MAX_LINE_COUNT }, () =>
    buildWheelLine(),
  );

  const scanWheel = wheel =>
    applyScan(
      { lineItems, photos: [] },
      { wheel, sections: DETECTIONS, photo: { id: 'photo-1' } },
    );

  it('updates an existing line', () => {
    expect(scanWheel(lineItems[0]).lineItems[0].sections).toHaveLength(2);
  });

  it('refuses a new line', () => {
    expect(() => scanWheel(buildWheelLine())).toThrow('rules:too_many_lines');
  });
});
