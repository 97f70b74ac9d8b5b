const { fillCredentials } = require('../support/browser/accountDriver');
const {
  addPart,
  addWheels,
  createCustomer,
  fillFields,
  openPreview,
  press,
  startQuote,
} = require('../support/browser/editorDriver');
const { test, expect } = require('./fixtures');

// Wheels: 4 × (120 + 20 + 15 + 25) × 1.2. Part: the minimum of 50 × 1.2. Tax: 8%.
const EXPECTED_TOTAL = '$997.92';
const EXPECTED_DOCUMENT_TEXTS = [
  'Summit Powder Works',
  'Q-0001',
  'Dana Reyes',
  'Gloss Black',
  'Candy Red',
  '$864.00',
  'Battery tray',
  '$60.00',
  '$73.92',
  EXPECTED_TOTAL,
];

test('a new shop prices and sends its first quote, which survives a reload', async ({
  page,
  phone,
  credentials,
}) => {
  await test.step('create an account', async () => {
    await phone.open({ start: 'signedOut' });
    await press(page, 'Create account');
    await expect(page.getByText('Create your account')).toBeVisible();
    await fillCredentials(page, credentials);
    await press(page, 'Create account');
  });

  await test.step('set up the shop and its rates', async () => {
    await fillFields(page, {
      'Shop name': 'Summit Powder Works',
      'Tax rate': '8',
    });
    await press(page, 'Continue');
    await fillFields(page, { 'Each added stage': '25', Margin: '20' });
    await press(page, 'Start quoting');
    await expect(page.getByText('No quotes yet')).toBeVisible();
  });

  await test.step('price two-tone wheels and a part', async () => {
    await startQuote(page);
    await createCustomer(page, { name: 'Dana Reyes', phone: '555 010 0142' });
    await addWheels(page, {
      diameterIn: 17,
      sectionColors: { spokes: 'Gloss Black', lip: 'Candy Red' },
    });
    await addPart(page, {
      description: 'Battery tray',
      length: '12',
      width: '12',
    });
  });

  await test.step('preview the quote', async () => {
    await openPreview(page);
    await expect(
      page.getByRole('button', { name: 'Share as PDF' }),
    ).toBeVisible();
    for (const text of EXPECTED_DOCUMENT_TEXTS) {
      await expect(
        page.getByText(text).filter({ visible: true }).first(),
      ).toBeVisible();
    }
  });

  await test.step('share it as a PDF', async () => {
    await press(page, 'Share as PDF');
    const pdf = await phone.readSharedFile();
    expect(pdf).toMatchObject({ fileName: 'Quote-Q-0001.pdf', pageCount: 1 });
    EXPECTED_DOCUMENT_TEXTS.forEach(text => expect(pdf.text).toContain(text));
    await phone.completeShare();
    await expect(page.getByText('Marked as sent')).toBeVisible();
  });

  await test.step('reload without a connection', async () => {
    // Offline, the quote can only come from the phone's own database.
    await phone.set({ isOnline: false });
    await phone.reload();
    await press(page, 'Quotes', 'tab');
    const row = page.getByRole('button', { name: /Q-0001/ }).first();
    await expect(row).toContainText('Dana Reyes');
    await expect(row).toContainText(EXPECTED_TOTAL);
    await expect(row).toContainText('Sent');
  });
});
