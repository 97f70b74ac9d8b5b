const {
  openFirstPreview,
  seedDocument,
} = require('../../support/browser/documentDriver');

const LONG_NAME =
  'Northwestern Agricultural Equipment & Trailer Restoration Co';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

const definePreviewScene = (
  name,
  seedArgument,
  { settings, run, scrollTo } = {},
) => ({
  name: `preview${name}`,
  seed: seedDocument,
  seedArgument,
  settings,
  scrollTo,
  run: async ({ page, phone }) => {
    await openFirstPreview(page);
    await run?.({ page, phone });
  },
});

const openBranding = async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^Branding/);
  await page.getByText('Your customer').waitFor();
};

module.exports = [
  definePreviewScene('', {
    photoCount: 2,
    quote: { adjustmentCents: -3000, adjustmentNote: 'Repeat customer' },
  }),
  definePreviewScene('-long-text', {
    shop: {
      name: LONG_NAME,
      logo: null,
      address: '1480 Industrial Parkway\nRidgeway, OR 97000',
      taxNumber: '93-1234567',
      accentColor: '#1E3A6E',
    },
    quote: {
      customer: { name: LONG_NAME },
      adjustmentCents: 123456700,
      depositPct: 50,
      note: 'Ready in five working days.',
    },
  }),
  definePreviewScene(
    '-german',
    {
      shop: {
        name: 'Pulverbeschichtungstechnik Müller & Söhne GmbH',
        email: 'angebote@pulverbeschichtung-mueller.example',
        currency: 'EUR',
        taxRatePct: 19,
        taxLabel: 'MwSt.',
      },
      quote: { adjustmentCents: 123456700, depositPct: 33.333 },
    },
    { settings: { locale: 'de-DE' } },
  ),
  definePreviewScene(
    '-japanese',
    {
      shop: { currency: 'JPY', terms: '(a) Cash. (b) Card. (c) Transfer.' },
      quote: { customer: { name: '山田自動車' } },
    },
    { settings: { locale: 'ja-JP' } },
  ),
  definePreviewScene(
    '-photos-and-terms',
    {
      photoCount: 3,
      quote: { depositPct: 50, note: 'Ready in five working days.' },
    },
    { scrollTo: page => page.getByText('Payment is due') },
  ),
  definePreviewScene(
    '-preparing',
    {},
    {
      settings: { documentExport: 'pending' },
      run: ({ page }) => clickButton(page, 'Share as PDF'),
    },
  ),
  definePreviewScene(
    '-share-canceled',
    {},
    {
      run: async ({ page, phone }) => {
        await clickButton(page, 'Share as image');
        await phone.cancelShare();
        await page.getByText('still a draft').waitFor();
      },
    },
  ),
  definePreviewScene(
    '-shared-earlier',
    {},
    {
      run: async ({ page, phone }) => {
        await clickButton(page, 'Share as image');
        await phone.cancelShare();
        await clickButton(page, 'Back');
        await phone.set({ now: '2027-01-25T09:00:00-08:00' });
        await clickButton(page, 'Preview');
        await page.getByText('go out on').waitFor();
      },
    },
  ),
  definePreviewScene(
    '-share-failed',
    {},
    {
      settings: { documentExport: 'failing' },
      run: async ({ page }) => {
        await clickButton(page, 'Share as PDF');
        await page.getByText('The quote wasn’t shared').waitFor();
      },
    },
  ),
  definePreviewScene(
    '-too-long-for-image',
    { lineCount: 45 },
    {
      run: async ({ page }) => {
        await clickButton(page, 'Share as image');
        await page.getByText('Too long for one image').waitFor();
      },
    },
  ),
  { name: 'branding', seed: seedDocument, run: openBranding },
  {
    name: 'branding-fields',
    seed: seedDocument,
    run: async ({ page }) => {
      await openBranding({ page });
      await page.getByRole('radio', { name: 'Teal' }).click();
      await page.getByLabel('Tax label').fill('VAT');
    },
    scrollTo: page => page.getByText('keep their look'),
  },
];
