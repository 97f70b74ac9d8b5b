import { screen } from '@testing-library/react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import { STARTER_RATES } from '../../src/domain/rates';
import { createTestAdapters } from '../support/createTestAdapters';
import { renderApp } from '../support/renderApp';
import {
  editOnOtherPhone,
  fillFields,
  openSettingsRow,
  openTab,
  pressButton,
  selectOption,
} from '../support/settingsDriver';

const openRates = async options => {
  const app = await renderApp(options);
  await openSettingsRow(app.user, 'Rates');
  return app;
};

const saveRates = async user => {
  await pressButton(user, 'Save new rates');
  await screen.findByText(/^Rates saved as version/);
};

describe('Rates', () => {
  it('leaves the total of a sent quote unchanged (acceptance check 12)', async () => {
    const { user } = await openRates({
      seed: services => seedQuote(services, { status: 'sent' }),
    });
    await fillFields(user, { '16–18"': '200', Margin: '50' });
    await saveRates(user);

    await openTab(user, 'Quotes');
    await pressButton(user, /Q-0001/);

    await screen.findByText(/Priced with rates version 1/);
    const amounts = screen.getAllByText(/^\$[\d,.]+$/);
    amounts.forEach(amount => expect(amount).toHaveTextContent('$480.00'));
  });

  it('saves a new version and keeps the previous one', async () => {
    const { user, services } = await openRates();

    await fillFields(user, { Lip: '17.5' });
    await selectOption(user, 'Once per quote');
    await saveRates(user);

    expect(await services.rateService.listRateSets()).toMatchObject([
      {
        version: 2,
        sectionSurchargeCents: { lip: 1750, spokes: 2000 },
        minimumPerQuote: true,
      },
      { ...STARTER_RATES, version: 1 },
    ]);
  });

  it('saves no version when nothing changed', async () => {
    const { user, services } = await openRates();

    await fillFields(user, { Lip: '$15' });
    await pressButton(user, 'Keep these rates');
    await screen.findByRole('heading', { name: 'Settings' });

    expect(await services.rateService.listRateSets()).toHaveLength(1);
  });

  it('keeps a rate that another phone changed while the form was open', async () => {
    const { user, adapters, services } = await openRates();
    await fillFields(user, { Stripping: '40' });

    await editOnOtherPhone(adapters, ({ rateService }) =>
      rateService.saveRates({ ...STARTER_RATES, marginPct: 25 }),
    );
    await screen.findByText(/^Version 2/);
    await saveRates(user);

    const [currentRates] = await services.rateService.listRateSets();
    expect(currentRates).toMatchObject({
      version: 3,
      strippingPerWheelCents: 4000,
      marginPct: 25,
    });
  });

  it('asks before discarding edited rates', async () => {
    const { user } = await openRates();

    await fillFields(user, { Margin: '10' });
    await pressButton(user, 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('typed rates', () => {
  it.each([
    ['Spokes', '123,00', '123.00'],
    ['Spokes', '$1,200', '1200.00'],
    ['Spokes', '1.200,50', '1200.50'],
    ['Spokes', '12,99 €', '12.99'],
    ['Margin', '8,875%', '8.875'],
    ['Coat multiplier', '.75', '0.75'],
  ])(
    'shows %s typed as "%s" as %s after leaving the field',
    async (label, text, expectedText) => {
      const { user } = await openRates();
      const field = await screen.findByLabelText(label);

      await user.clear(field);
      await user.type(field, text);

      expect(field).toHaveDisplayValue(expectedText);
    },
  );

  it.each([
    ['Spokes', '12abc', 'Enter a number, using digits only.'],
    ['Spokes', '-5', 'Enter a number without a minus sign.'],
    ['Spokes', '', 'Enter a number, or 0 for none.'],
    ['Margin', '301', 'Enter from 0 to 300.'],
  ])('refuses %s typed as "%s"', async (label, text, expectedError) => {
    const { user, services } = await openRates();

    await fillFields(user, { [label]: text });
    await pressButton(user, 'Save new rates');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(await services.rateService.listRateSets()).toHaveLength(1);
  });

  it('refuses "1,250" where the comma is the decimal separator', async () => {
    const adapters = createTestAdapters();
    adapters.locale.set({ locale: 'de-DE', country: 'DE', currency: 'EUR' });
    const { user } = await openRates({ adapters });

    await fillFields(user, { Spokes: '1,250' });

    expect(
      await screen.findByText('Use 2 decimals at most.'),
    ).toBeOnTheScreen();
  });
});

describe('the live example', () => {
  it.each([
    ['16–18"', '130', 'Four 18" wheels, one color: $520.00, was $480.00'],
    ['Lip', '25', 'Four 18", two-tone lip: $720.00, was $680.00'],
    ['Coat multiplier', '1', '4 × 3 ft panel, two coats: $192.00, was $144.00'],
    ['Margin', 'lots', 'Four 18" wheels, one color: —'],
  ])('follows %s typed as "%s"', async (label, text, expectedExample) => {
    const { user } = await openRates();

    await fillFields(user, { [label]: text });

    expect(screen.getByLabelText(expectedExample)).toBeOnTheScreen();
  });

  it('explains the typed margin as an addition to cost', async () => {
    const { user } = await openRates();

    await fillFields(user, { Margin: '20' });

    expect(
      screen.getByText(
        'At 20%, a job that costs $100.00 is quoted at $120.00.',
      ),
    ).toBeOnTheScreen();
  });

  it('explains the typed coat multiplier as a percentage', async () => {
    const { user } = await openRates();

    await fillFields(user, { 'Coat multiplier': '0.55' });

    expect(screen.getByText('Each extra coat adds 55%.')).toBeOnTheScreen();
  });
});

describe('Rate history', () => {
  const openHistory = async () => {
    const app = await openRates({
      seed: ({ rateService }) =>
        rateService.saveRates({ ...STARTER_RATES, marginPct: 20 }),
    });
    await pressButton(app.user, 'Rate history');
    await screen.findByRole('heading', { name: 'Version 2' });
    return app;
  };

  it('lists only what a version changed', async () => {
    await openHistory();

    expect(screen.getByLabelText('Margin: 20%, was 0%')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Spokes: $20.00')).toHaveLength(1);
  });

  it('shows the unchanged rates of a version on request', async () => {
    const { user } = await openHistory();

    await pressButton(user, 'Show all rates');

    expect(screen.getAllByLabelText('Spokes: $20.00')).toHaveLength(2);
  });
});
