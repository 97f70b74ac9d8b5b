import { polygonContains } from 'd3-polygon';

import { CELL_COUNT, OUTPUT_CHANNELS } from './modelFormat';
import { createSectionDetector } from './sectionDetector';

// Each part of a test wheel has its own color, which the fake model reads back.
const PARTS = {
  background: { color: [0, 0, 0], channels: [] },
  spokes: { color: [1, 0, 0], channels: ['spokes', 'disc'] },
  lip: { color: [0, 1, 0], channels: ['lip', 'disc'] },
  face: { color: [1, 0, 1], channels: ['face', 'disc'] },
  innerBarrel: { color: [1, 1, 1], channels: ['barrel', 'disc'] },
  outerBarrel: { color: [0, 0, 1], channels: ['barrel'] },
  opening: { color: [1, 1, 0], channels: ['disc'] },
};
const WIDTH = 400;
const HEIGHT = 300;
const WHEEL = { x: 240, y: 150, radius: 100 };

const toColorIndex = (red, green, blue) =>
  4 * Number(red > 0.6) + 2 * Number(green > 0.6) + Number(blue > 0.6);

const createColorModel = (probabilities = {}) => {
  const channelsByColor = [];
  for (const { color, channels } of Object.values(PARTS)) {
    channelsByColor[toColorIndex(...color)] = channels;
  }
  const run = async input => {
    const output = new Float32Array(OUTPUT_CHANNELS.length * CELL_COUNT);
    for (let cell = 0; cell < CELL_COUNT; cell++) {
      const color = input.subarray(cell * 3, cell * 3 + 3);
      for (const channel of channelsByColor[toColorIndex(...color)] ?? []) {
        const index = OUTPUT_CHANNELS.indexOf(channel) * CELL_COUNT + cell;
        output[index] = probabilities[channel] ?? 1;
      }
    }
    return output;
  };
  return { run };
};

/** Returns a function from a pixel to its part. Four spokes lie along the axes. */
const drawWheel =
  ({ x, y, radius, spokes = 'spokes', betweenSpokes = 'opening' }) =>
  (pixelX, pixelY) => {
    const offsets = [pixelX - x, pixelY - y].map(Math.abs);
    const distance = Math.hypot(...offsets) / radius;
    if (distance > 1) {
      return null;
    }
    if (distance > 0.88) {
      return 'lip';
    }
    if (distance < 0.3) {
      return 'face';
    }
    return Math.min(...offsets) < 0.1 * radius ? spokes : betweenSpokes;
  };

const detectSections = (getPart, segmentationModel = createColorModel()) => {
  const data = new Uint8Array(WIDTH * HEIGHT * 4);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const part = getPart(
      (index % WIDTH) + 0.5,
      Math.floor(index / WIDTH) + 0.5,
    );
    const bytes = PARTS[part ?? 'background'].color.map(value => value * 255);
    data.set(bytes, index * 4);
  }
  const photo = { data, width: WIDTH, height: HEIGHT, pixelFormat: 'RGBA' };
  const images = { readPixels: async () => photo };
  return createSectionDetector({ images, segmentationModel }).detect('a.jpg');
};

const listNames = sections => sections.map(({ section }) => section);

const listNamesAt = (sections, x, y) => {
  const containsPixel = polygon =>
    polygonContains(
      polygon.map(point => [point.x * WIDTH, point.y * HEIGHT]),
      [x, y],
    );
  return listNames(
    sections.filter(({ outline }) => outline.filter(containsPixel).length % 2),
  );
};

describe('createSectionDetector', () => {
  it.each([
    ['a spoke', 300, 150, ['spokes']],
    ['the lip', 240, 56, ['lip']],
    ['the center', 240, 150, ['face']],
    ['an opening', 285, 195, []],
    ['the background', 345, 150, []],
  ])('outlines the section under a point on %s', async (_, x, y, expected) => {
    const sections = await detectSections(drawWheel(WHEEL));

    expect(listNamesAt(sections, x, y)).toEqual(expected);
  });

  it('outlines a barrel that shows between the spokes', async () => {
    const wheel = drawWheel({ ...WHEEL, betweenSpokes: 'innerBarrel' });

    const sections = await detectSections(wheel);

    expect(listNamesAt(sections, 285, 195)).toEqual(['barrel']);
  });

  it('outlines a barrel that extends past the crop', async () => {
    const drawBarrel = (x, y) =>
      Math.hypot(x - 170, y - 150) < 90 ? 'outerBarrel' : null;

    const sections = await detectSections(
      (x, y) => drawWheel(WHEEL)(x, y) ?? drawBarrel(x, y),
    );

    expect(listNamesAt(sections, 90, 150)).toEqual(['barrel']);
  });

  it("takes each section's confidence from the model's probabilities", async () => {
    const model = createColorModel({ spokes: 0.85, lip: 0.95, face: 0.9 });

    const sections = await detectSections(drawWheel(WHEEL), model);

    expect(sections.map(({ confidence }) => confidence)).toEqual(
      [0.85, 0.95, 0.9].map(value => expect.closeTo(value)),
    );
  });

  it('leaves out a section with a low probability', async () => {
    const wheel = drawWheel({ ...WHEEL, betweenSpokes: 'innerBarrel' });
    const model = createColorModel({ barrel: 0.55 });

    const sections = await detectSections(wheel, model);

    expect(listNames(sections)).toEqual(['spokes', 'lip', 'face']);
  });

  it('reports the whole disc of a wheel without spokes as its face', async () => {
    const wheel = drawWheel({
      ...WHEEL,
      spokes: 'face',
      betweenSpokes: 'face',
    });

    const sections = await detectSections(wheel);

    expect(listNames(sections)).toEqual(['lip', 'face']);
    expect(listNamesAt(sections, 285, 195)).toEqual(['face']);
  });

  it('outlines only the largest of two wheels', async () => {
    const drawSmallWheel = drawWheel({ x: 70, y: 150, radius: 60 });

    const sections = await detectSections(
      (x, y) => drawSmallWheel(x, y) ?? drawWheel(WHEEL)(x, y),
    );

    expect(listNamesAt(sections, 240, 150)).toEqual(['face']);
    expect(listNamesAt(sections, 70, 150)).toEqual([]);
  });

  it('keeps outlines within 0..1 when the frame cuts the wheel', async () => {
    const sections = await detectSections(drawWheel({ ...WHEEL, x: 330 }));

    const points = sections.flatMap(({ outline }) => outline.flat());
    expect(Math.max(...points.map(point => point.x))).toBe(1);
  });

  it('falls back to the whole-photo pass when a crop loses the wheel', async () => {
    const run = jest
      .fn(createColorModel().run)
      .mockImplementationOnce(createColorModel().run)
      .mockResolvedValueOnce(
        new Float32Array(OUTPUT_CHANNELS.length * CELL_COUNT),
      );

    const sections = await detectSections(drawWheel(WHEEL), { run });

    expect(listNames(sections)).toEqual(['spokes', 'lip', 'face']);
  });

  it('finds nothing in an empty photo', async () => {
    expect(await detectSections(() => null)).toEqual([]);
  });

  it('rejects a ring that no spokes join to its center', async () => {
    const drawRing = drawWheel({ ...WHEEL, spokes: 'opening' });

    expect(await detectSections(drawRing)).toEqual([]);
  });

  it('fails when the output has the wrong length', async () => {
    const model = { run: async () => new Float32Array(3) };

    await expect(detectSections(() => null, model)).rejects.toThrow(
      'Model output has length 3',
    );
  });
});
