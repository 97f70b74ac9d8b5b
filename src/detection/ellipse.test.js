import { fitEllipse, getEllipseArea, getRowSpan } from './ellipse';

const CENTER = { x: 90, y: 70 };
const TILT = 0.5;

/** Returns 80 points on a tilted ellipse with semi-axes 50 and 30. */
const buildContour = (getScale = () => 1) =>
  Array.from({ length: 80 }, (_, index) => {
    const angle = (2 * Math.PI * index) / 80;
    const major = 50 * Math.cos(angle) * getScale(index);
    const minor = 30 * Math.sin(angle) * getScale(index);
    return {
      x: CENTER.x + major * Math.cos(TILT) - minor * Math.sin(TILT),
      y: CENTER.y + major * Math.sin(TILT) + minor * Math.cos(TILT),
    };
  });

const expectOriginalEllipse = ({ ellipse }) => {
  expect(ellipse.center.x).toBeCloseTo(CENTER.x);
  expect(ellipse.center.y).toBeCloseTo(CENTER.y);
  expect(getEllipseArea(ellipse)).toBeCloseTo(Math.PI * 50 * 30);
};

describe('fitEllipse', () => {
  const bulgingContour = buildContour(index => (index < 16 ? 1.4 : 1));

  it('recovers a tilted ellipse', () => {
    expectOriginalEllipse(fitEllipse(buildContour()));
  });

  it('recovers the whole ellipse from part of its contour', () => {
    expectOriginalEllipse(fitEllipse(buildContour().slice(0, 45)));
  });

  it('ignores a bulge', () => {
    expectOriginalEllipse(fitEllipse(bulgingContour));
  });

  it('reports the fraction of the contour that lies on the ellipse', () => {
    expect(fitEllipse(bulgingContour).inlierRatio).toBeCloseTo(0.8);
  });

  it('returns null for collinear points', () => {
    const line = Array.from({ length: 20 }, (_, x) => ({ x, y: 5 }));

    expect(fitEllipse(line)).toBeNull();
  });

  it('returns null for an empty contour', () => {
    expect(fitEllipse([])).toBeNull();
  });
});

describe('getRowSpan', () => {
  const circle = { center: { x: 10, y: 10 }, xx: 1 / 25, xy: 0, yy: 1 / 25 };

  it('returns the chord at a row', () => {
    expect(getRowSpan(circle, 13)).toEqual({
      left: expect.closeTo(6),
      right: expect.closeTo(14),
    });
  });

  it('returns null for a row outside the ellipse', () => {
    expect(getRowSpan(circle, 16)).toBeNull();
  });
});
