const {
  clickButton,
  getField,
  openSettingsRow,
  openTab,
  waitForText,
} = require('../../support/browser/settingsDriver');
const { LOCAL_SHOPS } = require('../seeds/quoteHistory');
const { seedEstablishedShop, seedLongShopName } = require('../seeds/shop');

const defineSetupScene = (name, run, options) => ({
  name: `setup-${name}`,
  start: 'newAccount',
  run: async ({ page, phone }) => {
    await getField(page, 'Shop name').waitFor();
    await run?.(page, phone);
  },
  ...options,
});

const defineRowScene = (name, rowName, run, options) => ({
  name: `settings-${name}`,
  seed: seedEstablishedShop,
  run: async ({ page, phone }) => {
    await openSettingsRow(page, rowName);
    await run?.(page, phone);
  },
  ...options,
});

const openSettings = async ({ page }) => {
  await openTab(page, 'Settings');
  await waitForText(page, 'Backed up just now');
};

module.exports = [
  defineSetupScene('shop'),
  defineSetupScene(
    'shop-backup-off',
    page => page.getByRole('switch').click(),
    {
      scrollTo: page => page.getByText('Sign out'),
    },
  ),
  defineSetupScene('shop-errors', async page => {
    await getField(page, 'Phone').fill('12');
    await clickButton(page, 'Continue');
    await waitForText(page, 'Enter your shop’s name');
  }),
  defineSetupScene('logo-error', async (page, phone) => {
    await clickButton(page, 'Add logo');
    await phone.pickFile({
      name: 'logo.png',
      mimeType: 'image/png',
      buffer: Buffer.from('text'),
    });
    await waitForText(page, 'That logo wasn’t added');
  }),
  defineSetupScene('currency', page => clickButton(page, /^Currency/)),
  defineSetupScene('currency-no-results', async page => {
    await clickButton(page, /^Currency/);
    await page.getByRole('searchbox').fill('doubloon');
  }),
  defineSetupScene('rates', async page => {
    await getField(page, 'Shop name').fill('Ridgeway Coatings');
    await clickButton(page, 'Continue');
    await waitForText(page, 'These are example rates');
  }),

  { name: 'settings-tab', seed: seedEstablishedShop, run: openSettings },
  {
    name: 'settings-tab-end',
    run: openSettings,
    scrollTo: page => page.getByText(/^Coatbook \d/),
  },
  { name: 'settings-tab-long-name', seed: seedLongShopName, run: openSettings },
  {
    name: 'settings-tab-error',
    run: async ({ page, phone }) => {
      await waitForText(page, 'No quotes yet');
      await phone.set({ storageFailure: 'all' });
      await openTab(page, 'Settings');
      await waitForText(page, 'This didn’t load');
    },
  },

  defineRowScene('profile', 'Shop profile'),
  defineRowScene('profile-unsaved', 'Shop profile', async page => {
    await getField(page, 'Shop name').fill('Ridgeway');
    await clickButton(page, 'Back');
    await waitForText(page, 'Discard your changes?');
  }),
  defineRowScene('profile-save-error', 'Shop profile', async (page, phone) => {
    await getField(page, 'Shop name').fill('Ridgeway');
    await phone.set({ storageFailure: 'writes' });
    await clickButton(page, 'Save');
    await waitForText(page, 'That wasn’t saved');
  }),

  defineRowScene('rates', 'Rates', page =>
    getField(page, '16–18"').fill('140'),
  ),
  defineRowScene('rates-margin', 'Rates', null, {
    scrollTo: page => getField(page, 'Margin'),
  }),
  defineRowScene('rates-errors', 'Rates', async page => {
    await getField(page, 'Up to 15"').fill('12abc');
    await getField(page, '21" and up').fill('');
    await clickButton(page, 'Save new rates');
  }),
  defineRowScene(
    'rates-large-amounts',
    'Rates',
    page => getField(page, '16–18"').fill('1450000'),
    {
      seed: seedLongShopName,
    },
  ),
  defineRowScene('rates-currency-review', 'Shop profile', async page => {
    await clickButton(page, /^Currency/);
    await page.getByRole('radio', { name: 'Euro, EUR' }).click();
    await clickButton(page, 'Save');
    await waitForText(page, 'Check your rates in EUR');
  }),
  defineRowScene('rates-german', 'Rates', null, LOCAL_SHOPS.german),
  defineRowScene('rates-history', 'Rates', page =>
    clickButton(page, 'Rate history'),
  ),

  defineRowScene('price-list', 'Price list'),
  defineRowScene('price-list-empty', 'Price list', null, { seed: undefined }),
  defineRowScene('price-list-no-results', 'Price list', page =>
    page.getByRole('searchbox').fill('gate'),
  ),
  defineRowScene('price-list-item', 'Price list', page =>
    clickButton(page, /^Railing/),
  ),
  defineRowScene('price-list-item-errors', 'Price list', async page => {
    await clickButton(page, 'Add item');
    await clickButton(page, 'Save item');
    await waitForText(page, 'Enter a price.');
  }),
  defineRowScene('price-list-item-delete', 'Price list', async page => {
    await clickButton(page, /^Railing/);
    await clickButton(page, 'Delete item');
  }),
];
