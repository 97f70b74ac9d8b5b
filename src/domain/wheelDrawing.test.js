import {
  buildWheelShapes,
  findSectionAtPoint,
  renderWheelSvg,
} from './wheelDrawing';

const TWO_TONE_WHEEL = {
  colorHex: '#111111',
  sections: [{ section: 'lip', color: 'Candy Red', colorHex: '#B3121D' }],
};

const getFill = (wheel, section) =>
  buildWheelShapes(wheel).find(({ name }) => name === section).attributes.fill;

describe('buildWheelShapes', () => {
  it('paints a section in its own color', () => {
    expect(getFill(TWO_TONE_WHEEL, 'lip')).toBe('#B3121D');
  });

  it.each(['spokes', 'face', 'barrel'])(
    'paints the %s in the whole-wheel color',
    section => {
      expect(getFill(TWO_TONE_WHEEL, section)).toBe('#111111');
    },
  );

  it('draws a typed color without a swatch as bare metal', () => {
    const wheel = {
      colorHex: '#111111',
      sections: [{ section: 'lip', color: 'Illusion Lime', colorHex: null }],
    };

    expect(getFill(wheel, 'lip')).toBe(getFill({}, 'lip'));
  });
});

describe('renderWheelSvg', () => {
  it('contains every path that the app draws', () => {
    const markup = renderWheelSvg(TWO_TONE_WHEEL, 64);

    expect(
      buildWheelShapes(TWO_TONE_WHEEL).filter(
        ({ attributes }) => !markup.includes(attributes.d),
      ),
    ).toEqual([]);
  });

  it('leaves out a colorHex that is not a hex color', () => {
    expect(renderWheelSvg({ colorHex: '"><b>' }, 64)).toBe(
      renderWheelSvg({}, 64),
    );
  });
});

describe('findSectionAtPoint', () => {
  it.each([
    ['face', 100, 100],
    ['spokes', 100, 60],
    ['spokes', 116, 25],
    ['barrel', 100, 175],
    ['lip', 100, 8],
    [null, 2, 2],
  ])('finds %s at %d, %d', (expectedSection, x, y) => {
    expect(findSectionAtPoint(x, y)).toBe(expectedSection);
  });
});
