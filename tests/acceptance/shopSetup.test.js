import { screen } from '@testing-library/react-native';

import { STARTER_RATES } from '../../src/domain/rates';
import { createTestAdapters } from '../support/createTestAdapters';
import { renderApp } from '../support/renderApp';
import {
  fillFields,
  pressButton,
  selectCurrency,
  toggleSwitch,
  typeSearch,
} from '../support/settingsDriver';

const startSetup = async options => {
  const app = await renderApp({ start: 'newAccount', ...options });
  await fillFields(app.user, { 'Shop name': 'Ridgeway Coatings' });
  return app;
};

const continueToRates = async user => {
  await pressButton(user, 'Continue');
  await screen.findByText('These are example rates');
};

const finishSetup = async user => {
  await continueToRates(user);
  await pressButton(user, 'Start quoting');
  await screen.findByText('No quotes yet');
};

describe('Shop Setup', () => {
  it('stores the details as people type them', async () => {
    const { user, services } = await startSetup();

    await fillFields(user, {
      'Shop name': ' B&M Coatings ',
      Phone: '(555) 010-0100',
      'Tax rate': '8,875 %',
      'Quotes valid for': ' 14',
      Terms: 'Tires off.\nPay at pickup.',
    });
    await continueToRates(user);

    expect(await services.shopService.getShop()).toMatchObject({
      name: 'B&M Coatings',
      phone: '(555) 010-0100',
      email: 'owner@example.com',
      taxRatePct: 8.875,
      validityDays: 14,
      terms: 'Tires off.\nPay at pickup.',
    });
  });

  it('reads a blank tax rate as no tax', async () => {
    const { user, services } = await startSetup();

    await fillFields(user, { 'Tax rate': '' });
    await continueToRates(user);

    expect((await services.shopService.getShop()).taxRatePct).toBe(0);
  });

  it.each([
    ['Shop name', '  ', /^Enter your shop’s name/],
    ['Email', 'shop@', /^Enter an email like/],
    ['Tax rate', '825', 'Enter from 0 to 100.'],
    ['Quotes valid for', '0', 'Enter from 1 to 365.'],
  ])('refuses %s typed as "%s"', async (label, text, expectedError) => {
    const { user, services } = await startSetup();

    await fillFields(user, { [label]: text });
    await pressButton(user, 'Continue');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(await services.shopService.getShop()).toBeNull();
  });

  it('starts with the currency of the phone', async () => {
    const adapters = createTestAdapters();
    adapters.locale.set({ locale: 'de-DE', country: 'DE', currency: 'EUR' });

    await startSetup({ adapters });

    expect(screen.getByLabelText('Currency: EUR · Euro')).toBeOnTheScreen();
  });

  it('finds a currency by its country', async () => {
    const { user } = await startSetup();

    await pressButton(user, /^Currency/);
    await typeSearch(user, 'poland');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Zloty, PLN');
  });

  it('saves the picked logo with the shop', async () => {
    const { user, services } = await startSetup();

    await pressButton(user, 'Add logo');
    await screen.findByLabelText('Shop logo');
    await continueToRates(user);

    expect((await services.shopService.getShop()).logo).toMatchObject({
      width: 64,
      height: 48,
    });
  });

  it('holds Continue until the picked logo is stored', async () => {
    const { user, adapters } = await startSetup();
    jest
      .spyOn(adapters.images, 'saveResized')
      .mockReturnValue(new Promise(() => {}));

    await pressButton(user, 'Add logo');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('explains a logo that cannot be read', async () => {
    const { user, adapters } = await startSetup();
    adapters.imagePicker.setOutcome('unreadable');

    await pressButton(user, 'Add logo');

    expect(await screen.findByText('That logo wasn’t added')).toBeOnTheScreen();
  });

  it('backs up the shop and its rates by default', async () => {
    const { user, adapters, account, advanceTime } = await startSetup();

    await finishSetup(user);
    await advanceTime(5000);

    const records = adapters.server.listRecords(account.email);
    expect(records.map(({ kind }) => kind)).toEqual(['shop', 'rate_set']);
  });

  it('uploads no record when backup is switched off', async () => {
    const { user, adapters, account, advanceTime } = await startSetup();

    await toggleSwitch(user, 'Back up to my account');
    await finishSetup(user);
    await advanceTime(5000);

    expect(adapters.server.listRecords(account.email)).toEqual([]);
  });

  it('signs out without a shop', async () => {
    const { user } = await startSetup();

    await pressButton(user, 'Sign out');
    await screen.findByText('Sign out?');
    await user.press(
      screen.getAllByRole('button', { name: 'Sign out' }).at(-1),
    );

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
  });
});

describe('Rates at setup', () => {
  it('saves the edited starter rates as version 1', async () => {
    const { user, services } = await startSetup();
    await continueToRates(user);

    await fillFields(user, { Margin: '20' });
    await pressButton(user, 'Start quoting');
    await screen.findByText('No quotes yet');

    expect(await services.rateService.listRateSets()).toMatchObject([
      { ...STARTER_RATES, marginPct: 20, version: 1 },
    ]);
  });

  it('resumes at the rates after a restart, with a way back to the shop', async () => {
    const { user, restartApp } = await startSetup();
    await continueToRates(user);

    await restartApp();
    await screen.findByText('These are example rates');
    await pressButton(user, 'Back');

    expect(await screen.findByLabelText('Shop name')).toHaveDisplayValue(
      'Ridgeway Coatings',
    );
  });

  it('follows a currency that was corrected after going back', async () => {
    const { user } = await startSetup();
    await continueToRates(user);

    await pressButton(user, 'Back');
    await selectCurrency(user, 'GBP');
    await continueToRates(user);

    expect(await screen.findByText('£480.00')).toBeOnTheScreen();
  });
});
