const { test, expect } = require('./fixtures');

const NEWEST_QUOTE_NUMBER = /Q-0061/;

const openNewestQuoteRow = async screen => {
  await screen.getByRole('tab', { name: 'Quotes' }).click();
  return screen.getByRole('button', { name: /Q-\d{4}/ }).first();
};

test('the controls open the demo shop in the phone frame', async ({ page }) => {
  await page.goto(process.env.PREVIEW_URL);
  await page.getByRole('button', { name: 'In memory' }).click();

  await page.getByRole('link', { name: 'Open the demo shop' }).click();

  const row = await openNewestQuoteRow(page.frameLocator('iframe'));
  await expect(row).toContainText(NEWEST_QUOTE_NUMBER);
});

test('a second browser restores the demo shop without adding quotes', async ({
  phone,
  openSecondPhone,
}) => {
  const listQuoteIds = async ({ services }) => {
    const { items } = await services.quoteService.listQuotes(
      {},
      { limit: 500 },
    );
    return items.map(({ id }) => id);
  };
  const first = await phone.open({ start: 'demo', seed: listQuoteIds });
  const { phone: secondPhone } = await openSecondPhone();
  secondPhone.allowConsoleError(/status of 409/);

  const second = await secondPhone.open({ start: 'demo', seed: listQuoteIds });

  expect(first.seeded).toHaveLength(61);
  expect(second.seeded).toEqual(first.seeded);
});
