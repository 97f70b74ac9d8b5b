import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import {
  editOnOtherPhone,
  fillFields,
  openSettingsRow,
  openTab,
  pressButton,
  selectCurrency,
  waitForTextRemoval,
} from '../support/settingsDriver';
import { writeTestImage } from '../support/testImages';

const openProfile = async options => {
  const app = await renderApp(options);
  await openSettingsRow(app.user, 'Shop profile');
  return app;
};

const saveProfile = async user => {
  await pressButton(user, 'Save');
  await screen.findByText('Shop profile saved');
};

const seedLogo = async ({ photoService, shopService }, { files }) => {
  const uri = await writeTestImage(files, {
    width: 20,
    height: 20,
    format: 'png',
  });
  await shopService.saveShop({ logo: await photoService.importLogo(uri) });
};

describe('the Settings tab', () => {
  it('shows the app version', async () => {
    const { user } = await renderApp();

    await openTab(user, 'Settings');

    expect(await screen.findByText('Coatbook 1.0.0')).toBeOnTheScreen();
  });

  it('shows a profile change after it is saved', async () => {
    const { user } = await openProfile();

    await fillFields(user, { 'Shop name': 'Apex Powder', 'Tax rate': '7.5%' });
    await saveProfile(user);

    expect(await screen.findByText('Apex Powder')).toBeOnTheScreen();
    expect(screen.getByText('7.5%')).toBeOnTheScreen();
  });
});

describe('Shop profile', () => {
  it('replaces the logo', async () => {
    const { user, services } = await openProfile({ seed: seedLogo });

    await pressButton(user, 'Change logo');
    await screen.findByRole('button', { name: 'Change logo', busy: false });
    await saveProfile(user);

    expect((await services.shopService.getShop()).logo.width).toBe(64);
  });

  it('removes the logo', async () => {
    const { user, services } = await openProfile({ seed: seedLogo });

    await pressButton(user, 'Remove logo');
    await saveProfile(user);

    expect((await services.shopService.getShop()).logo).toBeNull();
  });

  it('keeps the logo when the picker is canceled', async () => {
    const { user, adapters } = await openProfile({ seed: seedLogo });
    adapters.imagePicker.setOutcome('canceled');

    await pressButton(user, 'Change logo');

    expect(await screen.findByLabelText('Shop logo')).toBeOnTheScreen();
  });

  it('keeps a field that another phone changed while the form was open', async () => {
    const { user, adapters, services } = await openProfile();
    const { getShop } = services.shopService;
    await fillFields(user, { Terms: 'Pay at pickup.' });

    await editOnOtherPhone(adapters, ({ shopService }) =>
      shopService.saveShop({ taxRatePct: 9 }),
    );
    await waitFor(async () => expect((await getShop()).taxRatePct).toBe(9));
    await saveProfile(user);

    expect(await getShop()).toMatchObject({
      terms: 'Pay at pickup.',
      taxRatePct: 9,
    });
  });

  it('keeps the typed text when the user chooses to keep editing', async () => {
    const { user } = await openProfile();
    await fillFields(user, { 'Shop name': 'Apex Powder' });

    await pressButton(user, 'Back');
    await pressButton(user, 'Keep editing');
    await waitForTextRemoval('Discard your changes?');

    expect(screen.getByLabelText('Shop name')).toHaveDisplayValue(
      'Apex Powder',
    );
  });

  it('saves nothing when the user discards the changes', async () => {
    const { user, services } = await openProfile();
    await fillFields(user, { 'Shop name': 'Apex Powder' });

    await pressButton(user, 'Back');
    await pressButton(user, 'Discard');
    await screen.findByRole('heading', { name: 'Settings' });

    expect((await services.shopService.getShop()).name).toBe(
      'Ridgeway Coatings',
    );
  });

  it('reports a failed save and saves the same text on the next try', async () => {
    const { user, adapters, services } = await openProfile();
    await fillFields(user, { 'Shop name': 'Apex Powder' });

    adapters.storageFaults.set({ failure: 'writes' });
    await pressButton(user, 'Save');
    await screen.findByText('That wasn’t saved');
    adapters.storageFaults.set({ failure: 'none' });
    await pressButton(user, 'OK');
    await saveProfile(user);

    expect((await services.shopService.getShop()).name).toBe('Apex Powder');
  });
});

describe('changing the currency', () => {
  const changeCurrency = async (code, options) => {
    const { user } = await openProfile(options);
    await selectCurrency(user, code);
    await pressButton(user, 'Save');
    await screen.findByText(`Check your rates in ${code}`);
  };

  it('leads to a review of the rates, which keep their numbers', async () => {
    await changeCurrency('EUR');

    expect(screen.getByLabelText('16–18"')).toHaveDisplayValue('120.00');
    expect(screen.getByText('€480.00')).toBeOnTheScreen();
  });

  it('flags a rate with decimals in a zero-decimal currency', async () => {
    await changeCurrency('JPY', { rates: { blastPerSqFtCents: 250 } });

    expect(
      await screen.findByText('Enter a whole number, with no decimals.'),
    ).toBeOnTheScreen();
  });
});
