import fc from 'fast-check';

import {
  buildOutlineLayers,
  buildOutlinePath,
  findOutlinedSection,
  fitOutlines,
  fitPhoto,
} from './scanGeometry';

const VIEWPORT = { width: 400, height: 400 };
const PORTRAIT = { width: 1500, height: 2000 };
const LANDSCAPE = { width: 2000, height: 1000 };
const EPSILON = 1e-6;

const buildRectangle = (left, top, right, bottom) => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];

const buildSquare = inset => buildRectangle(inset, inset, 1 - inset, 1 - inset);

describe('fitPhoto', () => {
  it.each([
    ['portrait', PORTRAIT, { left: 50, top: 0, width: 300, height: 400 }],
    ['landscape', LANDSCAPE, { left: 0, top: 100, width: 400, height: 200 }],
  ])('centers a whole %s photo', (_, photo, expectedFrame) => {
    expect(fitPhoto(photo, VIEWPORT)).toEqual(expectedFrame);
  });
});

describe('fitOutlines', () => {
  it('shows the whole photo when every outline is empty', () => {
    expect(fitOutlines(PORTRAIT, VIEWPORT, [[], []])).toEqual(
      fitPhoto(PORTRAIT, VIEWPORT),
    );
  });

  it('enlarges an off-center wheel and centers it', () => {
    const outline = [buildRectangle(0.2, 0.3, 0.4, 0.7)];

    const frame = fitOutlines(LANDSCAPE, VIEWPORT, [outline]);

    expect(frame.left + 0.2 * frame.width).toBeCloseTo(36);
    expect(frame.left + 0.4 * frame.width).toBeCloseTo(364);
  });

  it('leaves no gap beside a wheel in the corner of the photo', () => {
    const outline = [buildRectangle(0, 0, 0.2, 0.4)];

    const frame = fitOutlines(LANDSCAPE, VIEWPORT, [outline]);

    expect(frame).toMatchObject({ left: 0, top: 0 });
  });

  it('limits the zoom on a tiny wheel', () => {
    const frame = fitOutlines(LANDSCAPE, VIEWPORT, [[buildSquare(0.49)]]);

    expect(frame.height).toBeCloseTo(3 * VIEWPORT.height);
  });

  it('keeps the outline in the viewport at any aspect ratio', () => {
    const length = fc.integer({ min: 50, max: 2048 });
    const size = fc.record({ width: length, height: length });
    const fraction = fc.integer({ min: 0, max: 100 }).map(value => value / 100);
    const polygon = fc.array(fc.record({ x: fraction, y: fraction }), {
      minLength: 3,
    });

    fc.assert(
      fc.property(size, size, polygon, (photo, viewport, points) => {
        const outline = [points];
        const frame = fitOutlines(photo, viewport, [outline]);
        const layers = buildOutlineLayers([{ section: 'lip', outline }], frame);

        for (const { x, y } of layers[0].outline[0]) {
          expect(
            Math.min(x, y, viewport.width - x, viewport.height - y),
          ).toBeGreaterThan(-EPSILON);
        }
      }),
    );
  });
});

describe('buildOutlineLayers', () => {
  const frame = { left: -100, top: 20, width: 800, height: 400 };

  it('maps photo fractions to viewport points', () => {
    const choices = [{ section: 'lip', outline: [buildSquare(0.25)] }];

    expect(buildOutlineLayers(choices, frame)).toEqual([
      { section: 'lip', outline: [buildRectangle(100, 120, 500, 320)] },
    ]);
  });

  it('omits a section without an outline', () => {
    const choices = [{ section: 'barrel', outline: [] }];

    expect(buildOutlineLayers(choices, frame)).toEqual([]);
  });
});

describe('buildOutlinePath', () => {
  it('closes each polygon as its own subpath', () => {
    const outline = [buildRectangle(0, 0, 9, 9), buildRectangle(2, 2, 4, 4)];

    expect(buildOutlinePath(outline)).toBe(
      'M0.0 0.0L9.0 0.0L9.0 9.0L0.0 9.0ZM2.0 2.0L4.0 2.0L4.0 4.0L2.0 4.0Z',
    );
  });
});

describe('findOutlinedSection', () => {
  const layers = buildOutlineLayers(
    [
      { section: 'spokes', outline: [buildRectangle(0.12, 0.48, 0.88, 0.52)] },
      { section: 'lip', outline: [buildSquare(0.1), buildSquare(0.12)] },
      { section: 'face', outline: [buildSquare(0.45)] },
      { section: 'barrel', outline: [buildRectangle(0.12, 0.12, 0.2, 0.88)] },
    ],
    { left: 0, top: 0, width: 1000, height: 1000 },
  );

  it.each([
    ['on a ring', { x: 500, y: 110 }, 'lip'],
    ['in the hole of a ring', { x: 500, y: 300 }, null],
    ['just outside a thin ring', { x: 500, y: 90 }, 'lip'],
    ['far outside the wheel', { x: 500, y: 50 }, null],
    ['where the face covers a spoke', { x: 500, y: 500 }, 'face'],
    ['where a spoke covers the barrel', { x: 160, y: 500 }, 'spokes'],
    ['on the barrel beside a spoke', { x: 160, y: 475 }, 'barrel'],
  ])('resolves a point %s', (_, point, expectedSection) => {
    expect(findOutlinedSection(layers, point)).toBe(expectedSection);
  });
});
