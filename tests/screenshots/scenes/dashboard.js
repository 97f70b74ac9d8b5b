const {
  LOCAL_SHOPS,
  seedLongContent,
  seedTwoCurrencies,
  seedTwoToneQuote,
} = require('../seeds/quoteHistory');

const waitForText =
  text =>
  ({ page }) =>
    page.getByText(text).first().waitFor();

const selectNinetyDays = page =>
  page.getByRole('radio', { name: '90 days' }).click();

const openFollowUps = async ({ page }) => {
  await page.getByRole('button', { name: /^See all/ }).click();
  await page.getByText(/with no answer yet/).waitFor();
};

module.exports = [
  {
    name: 'dashboard',
    start: 'demo',
    run: async ({ page }) => {
      await selectNinetyDays(page);
      await page.getByText('Oct 26').waitFor();
    },
  },
  {
    name: 'dashboard-week-selected',
    start: 'demo',
    run: ({ page }) =>
      page.getByRole('slider').click({ position: { x: 180, y: 60 } }),
    scrollTo: page => page.getByRole('heading', { name: 'Follow up' }),
  },
  { name: 'dashboard-empty', run: waitForText('No quotes yet') },
  {
    name: 'dashboard-empty-period',
    seed: seedTwoToneQuote,
    seedArgument: { status: 'accepted', date: '2026-09-01' },
    run: waitForText('Nothing quoted this month'),
  },
  {
    name: 'dashboard-offline',
    seed: seedTwoToneQuote,
    seedArgument: { status: 'draft' },
    run: async ({ page, phone }) => {
      await phone.set({ isOnline: false });
      await page.getByText(/You’re offline/).waitFor();
    },
  },
  {
    name: 'dashboard-two-currencies',
    seed: seedTwoCurrencies,
    run: waitForText(/Also in USD/),
  },
  {
    name: 'dashboard-long-content',
    seed: seedLongContent,
    run: waitForText('Value accepted'),
  },
  ...Object.entries(LOCAL_SHOPS).map(([suffix, options]) => ({
    name: `dashboard-${suffix}`,
    ...options,
    run: ({ page }) => selectNinetyDays(page),
    scrollTo: page => page.getByRole('heading', { name: 'Quoted each week' }),
  })),
  {
    name: 'dashboard-error',
    seed: seedTwoToneQuote,
    seedArgument: { status: 'sent' },
    run: async ({ page, phone }) => {
      await page.getByText('Value accepted').waitFor();
      await phone.set({ storageFailure: 'all' });
      await page.getByRole('tab', { name: 'Quotes' }).click();
      await page.getByRole('tab', { name: 'Dashboard' }).click();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'dashboard-loading',
    run: async ({ page, phone }) => {
      await page.getByText('No quotes yet').waitFor();
      await phone.set({ storageDelayMs: 300 });
      await phone.reload();
      await page.getByRole('heading', { name: 'Dashboard' }).waitFor();
      await phone.set({ storageDelayMs: 600000 });
    },
  },
  { name: 'follow-ups', start: 'demo', run: openFollowUps },
  {
    name: 'follow-ups-offline',
    start: 'demo',
    settings: { isOnline: false },
    run: openFollowUps,
  },
  {
    name: 'follow-ups-empty',
    seed: seedTwoToneQuote,
    seedArgument: { status: 'sent', date: '2027-01-10' },
    run: async ({ page }) => {
      await openFollowUps({ page });
      await page.getByRole('button', { name: /Q-0001/ }).click();
      await page.getByRole('button', { name: 'Mark accepted' }).click();
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await page.getByRole('button', { name: 'Back to Dashboard' }).waitFor();
    },
  },
];
