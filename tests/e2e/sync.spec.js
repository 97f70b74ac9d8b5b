const {
  openFirstPreview,
  openQuoteDetail,
  seedDocument,
  shareDocument,
} = require('../support/browser/documentDriver');
const { startQuote } = require('../support/browser/editorDriver');
const { test: baseTest, expect } = require('./fixtures');

const test = baseTest.extend({
  // The first phone has backed up one sent quote with two photos; this one signs in afterwards.
  second: async ({ page, phone, credentials, openSecondPhone }, provide) => {
    await phone.open({
      seed: seedDocument,
      seedArgument: { photoCount: 2, quote: { status: 'sent' } },
    });
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByText('Backed up just now').waitFor();

    const second = await openSecondPhone();
    await second.phone.open({ start: 'signedOut' });
    await second.page.getByLabel('Email').fill(credentials.email);
    await second.page
      .getByLabel('Password', { exact: true })
      .fill(credentials.password);
    await second.page.getByRole('button', { name: 'Sign in' }).click();
    await second.page.getByRole('tab', { name: 'Quotes' }).waitFor();
    await provide(second);
  },
});

test('a second phone restores the totals, logo and photos of a document pixel for pixel', async ({
  page,
  phone,
  second,
}) => {
  await openFirstPreview(page);
  await openFirstPreview(second.page);
  await expect(
    second.page.getByRole('img', { name: /^(Shop logo|Photo \d)$/ }),
  ).toHaveCount(3);

  const original = await shareDocument({ page, phone }, 'image');
  const restored = await shareDocument(second, 'image');

  expect(restored.bytes.equals(original.bytes)).toBe(true);
});

test('the next number on a second phone follows on', async ({ second }) => {
  await startQuote(second.page);
  await second.page
    .getByRole('button', { name: 'Harbor Auto Body', exact: true })
    .click();

  await expect(
    second.page.getByRole('heading', { name: 'Quote Q-0002' }),
  ).toBeVisible();
});

test('a quote accepted on one phone shows on the other without a reload', async ({
  page,
  second,
}) => {
  await second.page.getByText('0%', { exact: true }).waitFor();

  await openQuoteDetail(page);
  await page.getByRole('button', { name: 'Mark accepted' }).click();

  await expect(second.page.getByText('100%', { exact: true })).toBeVisible();
});
