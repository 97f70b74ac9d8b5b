const { swipeLeft } = require('../../support/browser/swipe');
const {
  LOCAL_SHOPS,
  seedDuplicateNumber,
  seedLongContent,
  seedTwoToneQuote,
} = require('../seeds/quoteHistory');

const STALLED_STORAGE = { storageDelayMs: 600000 };
const FAILING_STORAGE = { storageFailure: 'all' };

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).first();

const openTab = page => page.getByRole('tab', { name: 'Quotes' }).click();

const openList = async ({ page }) => {
  await openTab(page);
  await getButton(page, 'Export').waitFor();
};

const openDetail = async ({ page }) => {
  await openList({ page });
  await getButton(page, /Q-0001/).click();
  await page.getByRole('heading', { name: 'Quote Q-0001' }).waitFor();
};

const buildQuoteScene = (name, seedArgument, overrides) => ({
  name,
  seed: seedTwoToneQuote,
  seedArgument,
  run: openDetail,
  ...overrides,
});

const buildDetailActionScene = (name, status, buttonName, expectedText) =>
  buildQuoteScene(
    name,
    { status },
    {
      run: async ({ page }) => {
        await openDetail({ page });
        await getButton(page, buttonName).click();
        await page.getByText(expectedText).waitFor();
      },
    },
  );

const buildListStorageScene = (name, settings, getExpectedElement) => ({
  name,
  run: async ({ page, phone }) => {
    await page.getByText('No quotes yet').waitFor();
    await phone.set(settings);
    await openTab(page);
    await getExpectedElement(page).waitFor();
  },
});

module.exports = [
  { name: 'quotes-list', start: 'demo', run: openList },
  { name: 'quotes-long-content', seed: seedLongContent, run: openList },
  {
    name: 'quotes-empty',
    run: async ({ page }) => {
      await openTab(page);
      await page.getByText(/Every job you price/).waitFor();
    },
  },
  buildQuoteScene(
    'quotes-no-results',
    { status: 'sent' },
    {
      run: async ({ page }) => {
        await openList({ page });
        await page.getByRole('searchbox').fill('zephyr');
        await page.getByText('No matching quotes').waitFor();
      },
    },
  ),
  buildQuoteScene(
    'quotes-date-filter',
    { status: 'sent' },
    {
      run: async ({ page }) => {
        await openList({ page });
        await getButton(page, 'Dates').click();
        await getButton(page, /^From/).click();
      },
    },
  ),
  buildQuoteScene(
    'quotes-filtered-offline',
    { status: 'sent' },
    {
      run: async ({ page, phone }) => {
        await getButton(page, 'Sent: 1 quote').click();
        await phone.set({ isOnline: false });
        await getButton(page, 'Export').waitFor();
      },
    },
  ),
  buildQuoteScene(
    'quotes-swiped',
    { status: 'draft' },
    {
      run: async ({ page }) => {
        await openList({ page });
        await swipeLeft(page, getButton(page, /Q-0001/));
        await getButton(page, 'Delete').waitFor();
      },
    },
  ),
  buildQuoteScene(
    'quotes-row-menu',
    { status: 'draft' },
    {
      run: async ({ page }) => {
        await openList({ page });
        await getButton(page, /Q-0001/).hover();
        await page.mouse.down();
        await getButton(page, 'Delete').waitFor();
        await page.mouse.up();
      },
    },
  ),
  buildListStorageScene('quotes-loading', STALLED_STORAGE, page =>
    page.getByRole('progressbar'),
  ),
  buildListStorageScene('quotes-error', FAILING_STORAGE, page =>
    getButton(page, 'Retry'),
  ),
  { name: 'quotes-duplicate-number', seed: seedDuplicateNumber, run: openList },
  {
    name: 'quote-detail-duplicate-number',
    seed: seedDuplicateNumber,
    run: openDetail,
  },
  buildQuoteScene(
    'quote-detail-loading',
    { status: 'sent' },
    {
      run: async ({ page, phone }) => {
        await openList({ page });
        await phone.set(STALLED_STORAGE);
        await getButton(page, /Q-0001/).click();
        await page.getByRole('progressbar').waitFor();
      },
    },
  ),
  buildQuoteScene(
    'quote-detail-error',
    { status: 'sent' },
    {
      run: async ({ page, phone }) => {
        await openDetail({ page });
        await getButton(page, /^View customer/).click();
        await phone.set(FAILING_STORAGE);
        await getButton(page, 'Back').click();
        await getButton(page, 'Retry').waitFor();
      },
    },
  ),
  buildQuoteScene('quote-detail-draft', { status: 'draft' }),
  buildQuoteScene('quote-detail-incomplete', { customerId: null }),
  buildQuoteScene('quote-detail-sent', { status: 'sent' }),
  buildQuoteScene('quote-detail-expired', {
    status: 'sent',
    date: '2026-11-20',
  }),
  buildQuoteScene(
    'quote-detail-photos',
    { status: 'sent', hasPhoto: true, note: 'Ready five days after drop-off.' },
    { scrollTo: page => page.getByRole('heading', { name: 'Photos' }) },
  ),
  buildDetailActionScene(
    'quote-detail-accepted',
    'sent',
    'Mark accepted',
    'Marked as accepted',
  ),
  buildDetailActionScene(
    'quote-detail-revert',
    'sent',
    'Revert to draft',
    'Revert Q-0001 to draft?',
  ),
  buildDetailActionScene(
    'quote-detail-delete',
    'draft',
    'Delete',
    'Delete draft Q-0001?',
  ),
  buildQuoteScene(
    'quote-detail-deleted',
    { status: 'draft' },
    {
      // Deletes the draft from a second detail screen, above the captured one.
      run: async ({ page }) => {
        await openDetail({ page });
        await getButton(page, /^View customer/).click();
        await getButton(page, /Q-0001/).click();
        await getButton(page, 'Delete').click();
        await getButton(page, 'Delete draft').click();
        await page.getByText(/^Quotes you make/).waitFor();
        await getButton(page, 'Back').click();
        await page.getByText('This quote was deleted').waitFor();
      },
    },
  ),
  ...Object.entries(LOCAL_SHOPS).flatMap(([suffix, options]) => [
    { name: `quotes-${suffix}`, ...options, run: openList },
    { name: `quote-detail-${suffix}`, ...options, run: openDetail },
  ]),
  { name: 'quote-detail-long-content', seed: seedLongContent, run: openDetail },
  {
    name: 'quote-detail-long-totals',
    seed: seedLongContent,
    run: openDetail,
    scrollTo: page => page.getByText('Subtotal'),
  },
];
