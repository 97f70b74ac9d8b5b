import { fireEvent, screen } from '@testing-library/react-native';

import { buildFixedLine } from '../../dev/seed/lineItemBuilders';
import {
  chooseLineOption,
  closeSheetWith,
  fillFields,
  openPreview,
  press,
  setAdjustment,
  setDeposit,
} from '../support/editorDriver';
import {
  findButton,
  findTotal,
  readQuotes,
  renderDraft,
} from '../support/renderEditor';

const NEGATIVE_TOTAL_MESSAGE = 'The discount is more than the subtotal.';

/** A draft with a subtotal of 100.00 and 8% tax. */
const renderTaxedDraft = quoteFields =>
  renderDraft(
    { lineItems: [buildFixedLine({ unitPriceCents: 10000 })], ...quoteFields },
    { shop: { taxRatePct: 8 } },
  );

describe('the adjustment', () => {
  it('is taxed with the subtotal (acceptance check 4)', async () => {
    const { user } = await renderTaxedDraft();

    await setAdjustment(user, { amount: '10' });

    expect(screen.getByText('$7.20')).toBeOnTheScreen();
    expect(await findTotal('$97.20')).toBeOnTheScreen();
  });

  it('adds a percentage under its reason', async () => {
    const { user } = await renderTaxedDraft();

    await setAdjustment(user, {
      direction: 'Surcharge',
      percent: '30',
      note: 'Rush',
    });

    expect(screen.getByText('Rush (30%)')).toBeOnTheScreen();
    expect(await findTotal('$140.40')).toBeOnTheScreen();
  });

  it('carries the typed number over to a percentage', async () => {
    const { user } = await renderTaxedDraft();
    await press(user, 'Discount or surcharge');
    await fillFields(user, { Amount: '15' });

    await press(user, 'Percentage', 'radio');

    expect(screen.getByLabelText('Percent')).toHaveDisplayValue('15');
  });

  it('shows a field error for a discount above the subtotal', async () => {
    const { user } = await renderTaxedDraft();
    await press(user, 'Discount or surcharge');

    await fillFields(user, { Amount: '150' });

    expect(screen.getByRole('alert')).toHaveTextContent(NEGATIVE_TOTAL_MESSAGE);
  });

  it('blocks Preview when removing a line makes the total negative', async () => {
    const { user } = await renderDraft({
      lineItems: [buildFixedLine(), buildFixedLine({ description: 'Hinge' })],
      adjustmentCents: -6000,
    });

    await chooseLineOption(user, 'Hinge', 'Remove item');

    expect(await findButton('Preview')).toBeDisabled();
    expect(screen.getByText(NEGATIVE_TOTAL_MESSAGE)).toBeOnTheScreen();
  });

  it('says on its row that it is above the subtotal', async () => {
    await renderTaxedDraft({ adjustmentCents: -15000 });

    expect(await findButton(/^Discount/)).toHaveTextContent(
      /More than the subtotal/,
    );
  });

  it('returns to its previous amount when invalid text is discarded', async () => {
    const { user } = await renderTaxedDraft({ adjustmentCents: -1000 });
    await press(user, /^Discount/);
    await fillFields(user, { Amount: '25x' });

    await press(user, 'Done');
    await closeSheetWith(user, 'Discard');

    expect(await findTotal('$97.20')).toBeOnTheScreen();
  });

  it.each([
    ['Discount', { adjustmentPct: 200 }],
    ['Percentage', { adjustmentCents: 200000 }],
  ])(
    'stays a surcharge when an out-of-range switch to %s is discarded',
    async (choice, adjustment) => {
      const app = await renderTaxedDraft(adjustment);
      await press(app.user, /^Surcharge/);
      await press(app.user, choice, 'radio');

      await press(app.user, 'Done');
      await closeSheetWith(app.user, 'Discard');

      expect(await readQuotes(app)).toMatchObject([adjustment]);
    },
  );

  it('keeps the other digits when its first digit is deleted', async () => {
    const { user } = await renderTaxedDraft({ adjustmentCents: -3000 });
    await press(user, /^Discount/);

    fireEvent.changeText(await screen.findByLabelText('Amount'), '0.00');
    await screen.findByText('Quote total $108.00');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.00');
  });

  it('can be removed', async () => {
    const { user } = await renderTaxedDraft({ adjustmentPct: -10 });

    await press(user, /^Discount/);
    await closeSheetWith(user, 'Remove');

    expect(await findTotal('$108.00')).toBeOnTheScreen();
  });
});

describe('the deposit', () => {
  it('takes a suggested percentage of the taxed total', async () => {
    const { user } = await renderTaxedDraft();

    await press(user, 'Deposit');
    await press(user, '50%', 'radio');
    await closeSheetWith(user, 'Done');

    expect(await findButton(/^Deposit/)).toHaveTextContent(/\$54\.00/);
  });

  it('is never above the total', async () => {
    const { user } = await renderTaxedDraft();

    await setDeposit(user, { amount: '500' });

    expect(await findButton(/^Deposit/)).toHaveTextContent(/\$108\.00/);
  });

  it('can be removed', async () => {
    const { user } = await renderTaxedDraft({ depositCents: 2500 });

    await press(user, /^Deposit/);
    await closeSheetWith(user, 'Remove');

    expect(screen.queryByText('$25.00')).toBeNull();
  });
});

describe('the tax exemption', () => {
  it('removes the tax', async () => {
    const { user } = await renderTaxedDraft();

    await press(user, 'Tax exempt');

    expect(await findTotal('$100.00')).toBeOnTheScreen();
  });

  it('can be turned off', async () => {
    const { user } = await renderTaxedDraft({ taxExempt: true });

    await press(user, 'Tax exempt', 'switch');

    expect(await findTotal('$108.00')).toBeOnTheScreen();
  });
});

it('prints the note to the customer', async () => {
  const { user } = await renderTaxedDraft();
  await press(user, 'Note');
  await fillFields(user, { Note: 'Ready Friday' });
  await closeSheetWith(user, 'Done');

  await openPreview(user);
  await findButton('Share as PDF');

  expect(screen.getByText('Ready Friday')).toBeOnTheScreen();
});
