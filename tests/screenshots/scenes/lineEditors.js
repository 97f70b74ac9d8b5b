const {
  fillFields,
  press,
  startFixedLine,
} = require('../../support/browser/editorDriver');
const { openDraft, seedCounter, seedLongValues } = require('../editorSeeds');

/** Opens the draft, presses each of `buttonNames`, then calls `run`. */
const buildScene = (name, buttonNames, { run, ...options } = {}) => ({
  name: `line-${name}`,
  seed: seedCounter,
  run: async ({ page }) => {
    await openDraft(page);
    for (const buttonName of buttonNames) {
      await press(page, buttonName);
    }
    await run?.(page);
  },
  ...options,
});

const WHEELS = /^\d × .* wheels/;
const LIP_COLOR = /^Lip color/;

const searchColors = (page, text) =>
  page.getByRole('searchbox', { name: 'Search colors' }).fill(text);

const typeInvalidPart = async page => {
  await fillFields(page, { Quantity: '2.5', Length: '22abc' });
  await page.getByText('Enter a length like').waitFor();
};

module.exports = [
  buildScene('wheel', [WHEELS]),
  buildScene('wheel-new', ['Add wheels']),
  buildScene('wheel-long-values', [WHEELS], {
    seed: seedLongValues,
    scrollTo: page => page.getByRole('switch', { name: /^Strip/ }),
  }),
  buildScene('wheel-diameter', [WHEELS, /^Diameter:/], {
    seed: seedLongValues,
  }),
  buildScene('wheel-stage', [WHEELS, /^Lip stage/]),
  buildScene('wheel-stage-count', [WHEELS, /^Main color stages/], {
    seed: seedLongValues,
  }),
  buildScene('wheel-breakdown', [WHEELS, 'Breakdown']),

  buildScene('colors', [WHEELS], {
    run: async page => {
      await page
        .getByRole('img', { name: 'Wheel drawing' })
        .click({ position: { x: 84, y: 6 } });
      await page.getByRole('heading', { name: 'Lip color' }).waitFor();
    },
  }),
  buildScene('colors-search', [WHEELS, LIP_COLOR], {
    run: page => searchColors(page, 'RAL 300'),
  }),
  buildScene('colors-no-results', [WHEELS, LIP_COLOR], {
    run: page => searchColors(page, 'PSB-4629'),
  }),
  buildScene('colors-custom', [WHEELS, LIP_COLOR], {
    run: async page => {
      await searchColors(page, 'Illusion Purple PSB-4629');
      await press(page, /^Use “/);
      await press(page, 'Candy Purple', 'radio');
    },
  }),

  buildScene('part', [/^Valve cover/]),
  buildScene('part-new', ['Add part']),
  buildScene('part-long-values', [/^2400 ×/], { seed: seedLongValues }),
  buildScene('part-breakdown', [/^Valve cover/, 'Breakdown']),
  buildScene('part-errors', [/^Valve cover/], { run: typeInvalidPart }),
  buildScene('part-discard', [/^Valve cover/], {
    run: async page => {
      await typeInvalidPart(page);
      await press(page, 'Done');
    },
  }),

  buildScene('fixed', [/^Railing/], { seed: seedLongValues }),
  buildScene('fixed-german', [/^Railing/], {
    seed: seedLongValues,
    settings: { locale: 'de-DE' },
    run: page => fillFields(page, { Price: '1.200,50', Quantity: '1.024,5' }),
  }),
  buildScene('fixed-new', [], { run: page => startFixedLine(page, {}) }),
  buildScene('fixed-listed', [/^Railing/, 'Save to price list'], {
    seed: seedLongValues,
  }),
];
