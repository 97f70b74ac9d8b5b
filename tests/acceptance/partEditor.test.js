import { screen } from '@testing-library/react-native';

import { buildPartLine } from '../../dev/seed/lineItemBuilders';
import {
  closeSheetWith,
  fillFields,
  fillPart,
  press,
} from '../support/editorDriver';
import {
  findButton,
  findLineTotal,
  readLineItems,
  renderDraft,
  renderNewQuote,
} from '../support/renderEditor';

const PANEL = { length: "4'", width: "8'" };

const renderNewPart = async (part, options) => {
  const app = await renderNewQuote(options);
  await press(app.user, 'Add part');
  await fillPart(app.user, part);
  return app;
};

const renderStoredPart = async fields => {
  const app = await renderDraft({ lineItems: [buildPartLine(fields)] });
  await press(app.user, /Valve cover/);
  return app;
};

describe('pricing', () => {
  it('charges the minimum for a small part (acceptance check 3)', async () => {
    await renderNewPart(
      { length: '12', width: '12' },
      { rates: { partPerSqFtCents: 600 } },
    );

    expect(await findLineTotal('$50.00')).toBeOnTheScreen();
  });

  it.each([
    ['the area', {}, '$256.00'],
    ['each part of the quantity', { qty: '3' }, '$768.00'],
    ['both sides', { bothSides: true }, '$512.00'],
    ['blast prep', { blast: true }, '$320.00'],
    ['nothing for a color', { color: 'Gold' }, '$256.00'],
  ])('charges %s', async (_title, fields, expectedTotal) => {
    await renderNewPart({ ...PANEL, ...fields });

    expect(await findLineTotal(expectedTotal)).toBeOnTheScreen();
  });

  it('breaks out an extra coat', async () => {
    const { user } = await renderNewPart(PANEL);
    await press(user, 'Increase Coats');

    await press(user, 'Breakdown');

    expect(await screen.findByLabelText('Price breakdown')).toHaveTextContent(
      'First coat$256.001 extra coat$128.00Line total$384.00',
      { exact: false },
    );
  });
});

describe('the size', () => {
  it('shows the area of both sides as it is typed', async () => {
    const { user } = await renderNewPart({ length: "4'", bothSides: true });

    await user.type(screen.getByLabelText('Width'), "8'", { skipBlur: true });

    expect(await screen.findByText('64 ft² to coat')).toBeOnTheScreen();
  });

  it('stays as typed while the field has the focus', async () => {
    const { user } = await renderNewPart({});
    const lengthField = await screen.findByLabelText('Length');

    await user.type(lengthField, '12 1/2', { skipBlur: true });

    expect(lengthField).toHaveDisplayValue('12 1/2');
  });

  it('shows no error halfway through a fraction', async () => {
    const { user } = await renderNewPart({});

    await user.type(await screen.findByLabelText('Length'), '12 1/', {
      skipBlur: true,
    });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is shown in inches once the field loses the focus', async () => {
    await renderNewPart({ length: '10\'6"' });

    expect(screen.getByLabelText('Length')).toHaveDisplayValue('126');
  });

  it('is replaced by a typed area', async () => {
    const app = await renderStoredPart();

    await press(app.user, 'Square feet', 'radio');
    await fillFields(app.user, { Area: '12,5' });

    expect(await readLineItems(app)).toMatchObject([
      { areaSqFt: 12.5, lengthIn: null, widthIn: null },
    ]);
  });

  it('returns after a switch to square feet and back', async () => {
    const { user } = await renderNewPart(PANEL);

    await press(user, 'Square feet', 'radio');
    await press(user, 'Length × width', 'radio');

    expect(await findLineTotal('$256.00')).toBeOnTheScreen();
  });
});

describe('invalid text', () => {
  it.each([
    [{ Length: '12abc' }, /^Enter a length like/],
    [{ Width: '0' }, 'Enter more than 0.'],
    [{ Quantity: '2.5' }, 'Enter a whole number, with no decimals.'],
  ])('in %j shows its error and no price', async (texts, message) => {
    const { user } = await renderStoredPart();

    await fillFields(user, texts);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await findLineTotal('—')).toBeOnTheScreen();
  });

  it('is questioned on Done before its error shows', async () => {
    const { user } = await renderStoredPart();
    await user.type(screen.getByLabelText('Quantity'), 'x', { skipBlur: true });

    await press(user, 'Done');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it('does not store its valid prefix', async () => {
    const app = await renderStoredPart({ qty: 3 });

    await fillFields(app.user, { Quantity: '40x' });

    expect(await readLineItems(app)).toMatchObject([{ qty: 3 }]);
  });

  it('stays on Done and Keep editing', async () => {
    const { user } = await renderStoredPart();
    await fillFields(user, { Length: '12abc' });

    await press(user, 'Done');
    await closeSheetWith(user, 'Keep editing');

    expect(screen.getByLabelText('Length')).toHaveDisplayValue('12abc');
  });

  it('gives way to the previous value on Back and Discard', async () => {
    const { user } = await renderStoredPart();
    await fillFields(user, { Length: '12abc', Width: '10' });

    await press(user, 'Back');
    await closeSheetWith(user, 'Discard');

    expect(await findButton(/^Valve cover.*22 × 10 in/)).toBeOnTheScreen();
  });
});

describe('closing the editor', () => {
  it('removes a line whose text was typed and then cleared', async () => {
    const app = await renderNewPart({ description: 'Gate' });
    await fillFields(app.user, { Description: '' });

    await press(app.user, 'Done');

    expect(await readLineItems(app)).toEqual([]);
  });

  it('keeps a line that has only a description', async () => {
    const { user } = await renderNewPart({ description: 'Gate' });

    await press(user, 'Done');

    expect(await findButton('Gate · Needs a size')).toBeOnTheScreen();
  });
});
