const { swipeLeft } = require('../support/browser/swipe');
const { test, expect } = require('./fixtures');

const PAGED_QUOTE_COUNT = 100;

const seedStatuses = async ({ services, seedQuote }, statuses) => {
  const { id: customerId } = await services.customerService.saveCustomer({
    name: 'Harbor Auto Body',
  });
  for (const status of statuses) {
    await seedQuote(services, { customerId, status });
  }
};

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

const openList = async ({ page, phone }, statuses) => {
  await phone.open({
    start: 'emptyShop',
    seed: seedStatuses,
    seedArgument: statuses,
  });
  await page.getByRole('tab', { name: 'Quotes' }).click();
  await expect(getButton(page, 'Export')).toBeVisible();
};

test('a swipe deletes a draft for good', async ({ page, phone }) => {
  await openList({ page, phone }, ['sent', 'draft']);

  await swipeLeft(page, getButton(page, /Q-0002/));
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete draft').click();
  await expect(page.getByText('Draft Q-0002 deleted')).toBeVisible();
  await phone.reload();
  await page.getByRole('tab', { name: 'Quotes' }).click();

  await expect(getButton(page, /Q-\d+/)).toHaveText([/Q-0001/]);
});

test('a swipe offers a sent quote only Duplicate', async ({ page, phone }) => {
  await openList({ page, phone }, ['sent']);

  await swipeLeft(page, getButton(page, /Q-0001/));
  await expect(getButton(page, /^(Duplicate|Delete)$/)).toHaveCount(1);
  await getButton(page, 'Duplicate').click();

  await expect(
    page.getByRole('heading', { name: 'Quote Q-0002' }),
  ).toBeVisible();
});

test('swiping a second row closes the first', async ({ page, phone }) => {
  await openList({ page, phone }, ['sent', 'draft']);
  await swipeLeft(page, getButton(page, /Q-0002/));
  await expect(getButton(page, 'Delete')).toBeVisible();

  await swipeLeft(page, getButton(page, /Q-0001/));

  await expect(getButton(page, 'Delete')).toBeHidden();
});

test('an accepted quote moves the Dashboard’s acceptance rate', async ({
  page,
  phone,
}) => {
  await openList({ page, phone }, ['sent', 'sent']);
  await getButton(page, /Q-0001/).click();

  await getButton(page, 'Mark accepted').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();

  await expect(page.getByText('50%')).toBeVisible();
});

test('scrolling pages to the oldest quote and unmounts distant rows', async ({
  page,
  phone,
}) => {
  await openList({ page, phone }, Array(PAGED_QUOTE_COUNT).fill('draft'));
  const list = page.getByRole('group', { name: 'Quote history' });

  await expect(async () => {
    await list.evaluate(element =>
      element.scrollBy(0, element.clientHeight * 2),
    );
    await expect(getButton(page, /Q-0001/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await expect(getButton(page, /Q-0070/)).toHaveCount(0);
});
