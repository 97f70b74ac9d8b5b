import { screen } from '@testing-library/react-native';

import {
  buildFixedLine,
  buildPartLine,
  buildWheelLine,
} from '../../dev/seed/lineItemBuilders';
import { STARTER_RATES } from '../../src/domain/rates';
import {
  addWheels,
  chooseLineOption,
  closeSheetWith,
  fillFields,
  openPreview,
  press,
} from '../support/editorDriver';
import {
  findButton,
  findTotal,
  readLineItems,
  readQuotes,
  renderDraft,
  renderNewQuote,
} from '../support/renderEditor';

const buildBrackets = count =>
  Array.from({ length: count }, (_, index) =>
    buildPartLine({ description: `Bracket ${index + 1}` }),
  );

const readDescriptions = async app =>
  (await readLineItems(app)).map(({ description }) => description);

describe('a new quote', () => {
  it('stores nothing when it is left unchanged', async () => {
    const app = await renderNewQuote();

    await press(app.user, 'Back');

    expect(await readQuotes(app)).toEqual([]);
  });

  it.each([
    ['Add wheels', 'Back'],
    ['Add part', 'Done'],
  ])('stores nothing after %s and %s', async (addLabel, leaveLabel) => {
    const app = await renderNewQuote();

    await press(app.user, addLabel);
    await press(app.user, leaveLabel);

    expect(await readQuotes(app)).toEqual([]);
  });

  it('takes its number at the first change', async () => {
    const { user } = await renderNewQuote();

    await addWheels(user);

    expect(await screen.findByText('Quote Q-0001')).toBeOnTheScreen();
    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });
});

describe('Preview', () => {
  it.each([
    ['Choose a customer first.', { customerId: null }],
    ['Add an item first.', { lineItems: [] }],
    [
      'A part still needs its size.',
      { lineItems: [buildPartLine({ widthIn: null })] },
    ],
    [
      'An item still needs its price.',
      { lineItems: [buildFixedLine({ unitPriceCents: null })] },
    ],
  ])('is disabled with "%s"', async (reason, quoteFields) => {
    await renderDraft(quoteFields);

    expect(await findButton('Preview')).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('opens for a complete draft', async () => {
    const { user } = await renderDraft();

    await openPreview(user);

    expect(await findButton('Share as PDF')).toBeOnTheScreen();
  });
});

describe('lines', () => {
  it('edits a copy without changing the original', async () => {
    const { user } = await renderDraft({
      lineItems: [buildWheelLine({ qty: 2, diameterIn: 20, color: 'Gold' })],
    });

    await chooseLineOption(user, '2 × 20" wheels', 'Copy item');
    await press(user, 'Increase Diameter');
    await press(user, 'Done');

    expect(await findButton(/^2 × 20" wheels.*Gold/)).toBeOnTheScreen();
    expect(await findButton(/^2 × 21" wheels.*Gold/)).toBeOnTheScreen();
  });

  it('takes a removed line out of the total', async () => {
    const { user } = await renderDraft({ lineItems: buildBrackets(3) });

    await chooseLineOption(user, 'Bracket 2', 'Remove item');

    expect(await findTotal('$100.00')).toBeOnTheScreen();
  });

  it('restores a removed line at its index on Undo', async () => {
    const app = await renderDraft({ lineItems: buildBrackets(2) });
    await chooseLineOption(app.user, 'Bracket 1', 'Remove item');

    await press(app.user, 'Undo');

    expect(await readDescriptions(app)).toEqual(['Bracket 1', 'Bracket 2']);
  });

  it('re-renders only the line that is edited', async () => {
    const app = await renderDraft({ lineItems: buildBrackets(3) });
    // React gives a host element a new props object whenever its parent renders it again.
    const listTitleProps = () =>
      screen.getAllByText(/Bracket \d/).map(({ props }) => props);
    const previousProps = listTitleProps();

    await press(app.user, /^Bracket 2/);
    await fillFields(app.user, { Quantity: '40' });
    await press(app.user, 'Done');
    await findTotal('$540.00');

    expect(
      listTitleProps().map((props, index) => props !== previousProps[index]),
    ).toEqual([false, true, false]);
  });
});

describe('a long quote', () => {
  it('mounts only the first of 100 lines and totals them all', async () => {
    await renderDraft({ lineItems: buildBrackets(100) });

    expect(screen.getAllByText(/^Bracket/).length).toBeLessThanOrEqual(20);
    expect(await findTotal('$5,000.00')).toBeOnTheScreen();
  });

  it('adds an item from the top of the list', async () => {
    const { user } = await renderDraft({ lineItems: buildBrackets(6) });

    await press(user, 'Add item');
    await closeSheetWith(user, 'Add wheels');
    await press(user, 'Done');

    expect(await findTotal('$780.00')).toBeOnTheScreen();
  });

  it('refuses a 101st line', async () => {
    const { user } = await renderDraft({ lineItems: buildBrackets(100) });

    await press(user, 'Add part');

    expect(await screen.findByText(/holds up to 100 items/)).toBeOnTheScreen();
  });
});

describe('changed rates', () => {
  const seed = ({ rateService }) =>
    rateService.saveRates({ ...STARTER_RATES, marginPct: 50 });

  it('keeps the draft at its own rates and names the new total', async () => {
    await renderDraft({}, { seed });

    expect(await findTotal('$480.00')).toBeOnTheScreen();
    expect(await screen.findByText(/comes to \$720\.00/)).toBeOnTheScreen();
  });

  it('reprices the draft on Update to current rates', async () => {
    const { user } = await renderDraft({}, { seed });

    await press(user, 'Update to current rates');

    expect(await findTotal('$720.00')).toBeOnTheScreen();
    expect(screen.queryByText('Update to current rates')).toBeNull();
  });
});

describe('quote options', () => {
  it('exempts the quote from tax', async () => {
    const { user } = await renderDraft({}, { shop: { taxRatePct: 8 } });

    await press(user, 'Quote options');
    await closeSheetWith(user, 'Tax exempt');

    expect(await findTotal('$480.00')).toBeOnTheScreen();
  });

  it('opens a duplicate with the next number', async () => {
    const { user } = await renderDraft();

    await press(user, 'Quote options');
    await closeSheetWith(user, 'Duplicate draft');

    expect(await screen.findByText('Quote Q-0002')).toBeOnTheScreen();
    expect(await findTotal('$480.00')).toBeOnTheScreen();
  });

  it('deletes the draft and returns to the list', async () => {
    const app = await renderDraft();

    await press(app.user, 'Quote options');
    await press(app.user, 'Delete draft');
    await screen.findByText('Delete draft Q-0001?');
    await closeSheetWith(app.user, 'Delete draft');

    expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
    expect(await readQuotes(app)).toEqual([]);
  });
});
