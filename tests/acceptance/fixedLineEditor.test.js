import { screen } from '@testing-library/react-native';

import {
  addPriceListItem,
  closeSheetWith,
  fillFields,
  press,
  startFixedLine,
} from '../support/editorDriver';
import {
  findButton,
  findLineTotal,
  renderNewQuote,
} from '../support/renderEditor';

const RAILING = { description: 'Rail', unit: 'Foot', price: '18', qty: '24.5' };
const CALIPER = { description: 'Caliper', unitPriceCents: 8500, defaultQty: 4 };

const seedPriceList =
  (...items) =>
  ({ priceListService }) =>
    Promise.all(items.map(item => priceListService.saveItem(item)));

const renderNewFixedLine = async (line, options) => {
  const app = await renderNewQuote(options);
  await startFixedLine(app.user, line);
  return app;
};

describe('a fixed-price line', () => {
  it('gets no margin and no minimum', async () => {
    await renderNewFixedLine({ price: '15' }, { rates: { marginPct: 20 } });

    expect(await findLineTotal('$15.00')).toBeOnTheScreen();
  });

  it('takes a decimal length', async () => {
    await renderNewFixedLine(RAILING);

    expect(await findLineTotal('$441.00')).toBeOnTheScreen();
  });

  it('steps a decimal quantity without a rounding error', async () => {
    const { user } = await renderNewFixedLine({ unit: 'Hour', qty: '1.1' });

    await press(user, 'Decrease Quantity');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0.1');
  });

  it('refuses a decimal number of pieces', async () => {
    const { user } = await renderNewFixedLine(RAILING);

    await press(user, 'Piece', 'radio');

    expect(await screen.findByText(/Enter a whole number/)).toBeOnTheScreen();
  });

  it('keeps its unit when a decimal number of pieces is discarded', async () => {
    const { user } = await renderNewFixedLine(RAILING);
    await press(user, 'Piece', 'radio');

    await press(user, 'Done');
    await closeSheetWith(user, 'Discard');

    expect(await findButton(/^Rail, 24\.5 ft/)).toBeOnTheScreen();
  });

  it('keeps a quantity that had the focus when the switch to pieces is discarded', async () => {
    const { user } = await renderNewFixedLine({ ...RAILING, qty: '2' });
    await user.type(screen.getByLabelText('Quantity'), '4.5', {
      skipBlur: true,
    });
    await press(user, 'Piece', 'radio');

    await press(user, 'Done');
    await closeSheetWith(user, 'Discard');

    expect(await findButton(/^Rail, 24\.5 ft/)).toBeOnTheScreen();
  });

  it('shows the parsed price once the field loses the focus', async () => {
    await renderNewFixedLine({ price: '$1,200' });

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1200.00');
  });
});

describe('the price list', () => {
  it('adds an item with its usual quantity in two taps', async () => {
    const { user } = await renderNewQuote({ seed: seedPriceList(CALIPER) });
    const pressSpy = jest.spyOn(user, 'press');

    await addPriceListItem(user, 'Caliper');

    expect(await findButton(/^4 × Caliper · \$340\.00/)).toBeOnTheScreen();
    expect(pressSpy).toHaveBeenCalledTimes(2);
  });

  it('can be searched when it is long', async () => {
    const frames = Array.from({ length: 8 }, (_, index) => ({
      description: `Frame ${index}`,
      unitPriceCents: 30000,
    }));
    const { user } = await renderNewQuote({
      seed: seedPriceList(CALIPER, ...frames),
    });

    await press(user, 'Price list');
    await fillFields(user, { 'Search the price list': 'cal' });

    expect(screen.getByText('Caliper')).toBeOnTheScreen();
    expect(screen.queryByText(/^Frame/)).toBeNull();
  });

  it('saves a line from a quote', async () => {
    const { user, services } = await renderNewFixedLine(RAILING);

    await press(user, 'Save to price list');
    await screen.findByText('In your price list');

    expect(await services.priceListService.listItems()).toMatchObject([
      { description: 'Rail', unit: 'ft', unitPriceCents: 1800 },
    ]);
  });

  it('updates the price of an item with the same description', async () => {
    const { user, services } = await renderNewFixedLine(
      { description: 'caliper', price: '90' },
      { seed: seedPriceList(CALIPER) },
    );

    await press(user, 'Update price list');
    await screen.findByText('In your price list');

    expect(await services.priceListService.listItems()).toMatchObject([
      { ...CALIPER, unitPriceCents: 9000 },
    ]);
  });

  it('does not take a line without a description', async () => {
    await renderNewFixedLine({ price: '90' });

    expect(
      screen.getByText('Fill in the fields above first'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /price list/ })).toBeNull();
  });
});
