const {
  clickButton,
  getField,
  openTab,
  waitForText,
} = require('../../support/browser/settingsDriver');
const { seedCustomers } = require('../seeds/shop');

const defineScene = (name, run, options) => ({
  name: `customers-${name}`,
  seed: seedCustomers,
  run: async ({ page }) => {
    await openTab(page, 'Customers');
    await run(page);
  },
  ...options,
});

const defineStorageFaultScene = (name, faultSettings) => ({
  name: `customers-${name}`,
  run: async ({ page, phone }) => {
    await waitForText(page, 'No quotes yet');
    await phone.set(faultSettings);
    await openTab(page, 'Customers');
  },
});

const seedOneDraft = ({ services, seedQuote }) => seedQuote(services);

const showArchived = page =>
  page.getByRole('radio', { name: 'Archived' }).click();

const requestDelete = async (page, customerName) => {
  await clickButton(page, customerName);
  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete customer');
  await waitForText(page, 'Cancel');
};

module.exports = [
  defineScene('list', page => waitForText(page, 'Westgate Motors')),
  defineScene('empty', page => waitForText(page, 'No customers yet'), {
    seed: undefined,
  }),
  defineScene('no-results', async page => {
    await page.getByRole('searchbox').fill('zeppelin');
    await waitForText(page, 'No matching customers');
  }),
  defineScene('archived-match', async page => {
    await page.getByRole('searchbox').fill('old town');
    await waitForText(page, 'Found under Archived');
  }),
  defineScene('none-archived', showArchived, {
    seed: seedOneDraft,
  }),
  defineScene('offline', page => waitForText(page, 'Westgate Motors'), {
    settings: { isOnline: false },
  }),
  defineStorageFaultScene('loading', { storageDelayMs: 600000 }),
  defineStorageFaultScene('error', { storageFailure: 'all' }),

  defineScene('detail', page => clickButton(page, /^Harbor/)),
  defineScene('detail-long-name', page => clickButton(page, /^Northwest/)),
  defineScene('detail-archived', async page => {
    await showArchived(page);
    await clickButton(page, /^Old Town/);
  }),
  defineScene('detail-actions', async page => {
    await clickButton(page, /^Harbor/);
    await clickButton(page, 'More actions');
  }),
  defineScene('delete', page => requestDelete(page, /^Apex/)),
  defineScene('delete-blocked', page => requestDelete(page, /^Harbor/)),
  // Deletes the customer from a second detail screen, above the captured one.
  defineScene(
    'deleted',
    async page => {
      const buttonNames = [
        /1 quote/,
        /Q-0001/,
        /^View customer/,
        /Q-0001/,
        'Delete',
        'Delete draft',
      ];
      for (const name of buttonNames) {
        await clickButton(page, name);
      }
      await waitForText(page, /^Quotes you make/);
      for (const name of [
        'More actions',
        'Delete customer',
        'Delete',
        'Go back',
      ]) {
        await clickButton(page, name);
      }
      await waitForText(page, 'This customer was deleted');
    },
    { seed: seedOneDraft },
  ),

  defineScene('form', async page => {
    await clickButton(page, /^Harbor/);
    await clickButton(page, 'Edit');
  }),
  defineScene('form-errors', async page => {
    await clickButton(page, 'New customer');
    await getField(page, 'Email').fill('dana@');
    await clickButton(page, 'Save customer');
  }),
  defineScene('form-match', async page => {
    await clickButton(page, 'New customer');
    await getField(page, 'Name').fill('Dana');
    await getField(page, 'Phone').fill('555-010-0142');
    await waitForText(page, 'Use instead');
  }),
];
