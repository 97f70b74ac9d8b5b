import { fireEvent, screen } from '@testing-library/react-native';

import {
  chooseColor,
  closeSheetWith,
  createColor,
  fillFields,
  fillWheels,
  press,
} from '../support/editorDriver';
import {
  findButton,
  findLineTotal,
  readLineItems,
  readQuotes,
  renderNewQuote,
} from '../support/renderEditor';

const renderNewWheels = async (wheel = {}, options) => {
  const app = await renderNewQuote(options);
  await press(app.user, 'Add wheels');
  await fillWheels(app.user, wheel);
  return app;
};

describe('pricing', () => {
  it('prices two-tone wheels at 216.00 each (acceptance check 2)', async () => {
    await renderNewWheels(
      {
        diameterIn: 17,
        sectionColors: { lip: 'Candy Red', spokes: 'Gloss Black' },
      },
      { rates: { stageExtraCents: 2500, marginPct: 20 } },
    );

    expect(await findButton('Lip stage: Stage 1')).toBeOnTheScreen();
    expect(await findButton('Spokes stage: Stage 2')).toBeOnTheScreen();
    expect(screen.getByText(/^\$216\.00 each/)).toBeOnTheScreen();
    expect(await findLineTotal('$864.00')).toBeOnTheScreen();
  });

  it.each([
    ['a main color at the base price', { color: 'Gold' }, '$480.00'],
    ['a second whole-wheel stage', { color: 'Gold', stageCount: 2 }, '$620.00'],
    ['stripping for each wheel', { qty: 2, stripping: true }, '$310.00'],
    ['18.5" in the 19–20" band', { diameterIn: 18.5 }, '$540.00'],
  ])('charges %s', async (_title, wheel, expectedTotal) => {
    await renderNewWheels(wheel);

    expect(await findLineTotal(expectedTotal)).toBeOnTheScreen();
  });

  it('charges the stage chosen for a section', async () => {
    const { user } = await renderNewWheels({ sectionColors: { lip: 'Gold' } });

    await press(user, /^Lip stage/);
    await closeSheetWith(user, 'Stage 3', 'radio');

    expect(await findLineTotal('$820.00')).toBeOnTheScreen();
  });

  it('stops charging a section whose color is removed', async () => {
    const { user } = await renderNewWheels({ sectionColors: { lip: 'Gold' } });

    await press(user, /^Lip color/);
    await closeSheetWith(user, 'Remove color');

    expect(await findLineTotal('$480.00')).toBeOnTheScreen();
  });

  it('breaks the price down into costs and margin', async () => {
    const { user } = await renderNewWheels(
      { stripping: true },
      { rates: { marginPct: 20 } },
    );

    await press(user, 'Breakdown');

    expect(await screen.findByLabelText('Price breakdown')).toHaveTextContent(
      'Base price$120.00Stripping$35.00Margin 20%$31.00Each wheel$186.004 wheels$744.00',
      { exact: false },
    );
  });

  it('stops the quantity at 8', async () => {
    await renderNewWheels({ qty: 8 });

    expect(await findButton('Increase Quantity')).toBeDisabled();
  });
});

it('colors the section that is tapped in the drawing', async () => {
  const { user } = await renderNewWheels();
  const drawing = await screen.findByLabelText('Wheel drawing');
  const [target] = drawing.findAll(({ props }) => props.onPressIn);

  fireEvent(target, 'pressIn', {
    nativeEvent: { locationX: 84, locationY: 6 },
  });
  fireEvent.press(target);
  await closeSheetWith(user, 'Gold', 'radio');

  expect(await findButton('Lip color: Gold')).toBeOnTheScreen();
});

it('attaches a photo to a new line', async () => {
  const app = await renderNewWheels();

  await press(app.user, 'Add photo');
  await closeSheetWith(app.user, 'Choose from gallery');
  await findButton(/^Photo 1/);

  const [{ lineItems, photos }] = await readQuotes(app);
  expect(photos).toMatchObject([{ lineItemId: lineItems[0].id }]);
});

describe('the color picker', () => {
  const searchColors = async (user, text) => {
    await press(user, /^Main color/);
    await fillFields(user, { 'Search colors': text });
  };

  it('lists the last color used first', async () => {
    const { user } = await renderNewWheels({ color: 'Copper' });

    await press(user, /^Lip color/);
    await screen.findByText('Recent');

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent('Copper');
  });

  it('marks the current color', async () => {
    const { user } = await renderNewWheels({ color: 'Copper' });

    await press(user, /^Main color:/);

    expect(await screen.findByRole('radio', { name: 'Copper' })).toBeChecked();
  });

  it.each(['9005', 'jet'])('finds a RAL color by "%s"', async searchText => {
    const { user } = await renderNewWheels();

    await searchColors(user, searchText);
    await closeSheetWith(user, /^RAL/, 'radio');

    expect(await findButton(/^Main color: RAL 9005 Jet/)).toBeOnTheScreen();
  });

  it('stores a supplier code with the chosen swatch', async () => {
    const app = await renderNewWheels();

    await createColor(app.user, 'PSB-46', 'Gold');

    expect(await readLineItems(app)).toMatchObject([
      { color: 'PSB-46', colorHex: '#C9A13B' },
    ]);
  });

  it('remembers a supplier code after a restart', async () => {
    const app = await renderNewWheels();
    await createColor(app.user, 'PSB-46', 'Gold');

    await app.restartApp();
    await press(app.user, 'New quote');
    await press(app.user, 'Add part');
    await chooseColor(app.user, 'Color', 'PSB-46');

    expect(await findButton('Color: PSB-46')).toBeOnTheScreen();
  });

  it('requires a swatch for a typed name', async () => {
    const { user } = await renderNewWheels();
    await searchColors(user, 'PSB');
    await press(user, 'Use “PSB”');

    await press(user, 'Use this color');

    expect(await screen.findByText(/Pick the closest/)).toBeOnTheScreen();
  });
});
