import { buildFixedLine } from '../../dev/seed/lineItemBuilders';
import { seedQuote } from '../../dev/seed/seedQuote';
import { createTestAccount } from '../../tests/support/createTestAccount';

let services;
let clock;

beforeEach(async () => {
  ({
    services,
    adapters: { clock },
  } = await createTestAccount());
});

const seedQuoteAt = (time, status) => {
  clock.set(time);
  return seedQuote(services, {
    status,
    lineItems: [buildFixedLine({ unitPriceCents: 10000 })],
  });
};

const getDashboardAt = (time, period = 'this_month') => {
  clock.set(time);
  return services.dashboardService.getDashboard(period);
};

it('has no acceptance rate when nothing was sent', async () => {
  await seedQuoteAt('2027-01-10T20:00Z', 'draft');

  expect((await getDashboardAt('2027-01-15T20:00Z')).acceptanceRate).toBeNull();
});

it('includes accepted quotes and excludes drafts in the value sent', async () => {
  for (const status of ['draft', 'sent', 'accepted']) {
    await seedQuoteAt('2027-01-10T20:00Z', status);
  }

  expect(await getDashboardAt('2027-01-15T20:00Z')).toMatchObject({
    sentCents: 20000,
    acceptedCents: 10000,
    acceptanceRate: 0.5,
  });
});

it('counts a sent quote by its sent date, not its creation date', async () => {
  const { id } = await seedQuoteAt('2027-01-20T20:00Z', 'draft');
  clock.set('2027-02-02T20:00Z');
  await services.quoteStatusService.markSent(id);

  expect((await getDashboardAt('2027-02-03T20:00Z')).counts.sent).toBe(1);
});

it.each([
  ['America/Los_Angeles', '-08:00'],
  ['Australia/Sydney', '+11:00'],
])('starts the month at local midnight in %s', async (timeZone, offset) => {
  clock.setTimeZone(timeZone);
  await seedQuoteAt(`2027-01-31T23:59${offset}`, 'sent');
  await seedQuoteAt(`2027-02-01T00:00${offset}`, 'accepted');

  expect((await getDashboardAt(`2027-02-01T09:00${offset}`)).counts).toEqual({
    draft: 0,
    sent: 0,
    accepted: 1,
  });
});

it.each([
  [
    'America/Los_Angeles',
    '2027-03-06T23:59-08:00',
    '2027-03-07T00:00-08:00',
    '2027-04-05T00:10-07:00',
  ],
  [
    'Australia/Sydney',
    '2027-03-06T23:59+11:00',
    '2027-03-07T00:00+11:00',
    '2027-04-05T23:50+10:00',
  ],
])(
  'spans 30 local dates across a daylight-saving change in %s',
  async (timeZone, before, inside, now) => {
    clock.setTimeZone(timeZone);
    await seedQuoteAt(before, 'sent');
    await seedQuoteAt(inside, 'accepted');

    expect((await getDashboardAt(now, 'last_30_days')).counts).toEqual({
      draft: 0,
      sent: 0,
      accepted: 1,
    });
  },
);

it('shows a week without quotes as zero', async () => {
  await seedQuoteAt('2027-02-07T23:00-08:00', 'accepted');
  await seedQuoteAt('2027-02-15T01:00-08:00', 'sent');

  expect((await getDashboardAt('2027-02-16T20:00Z')).weeks).toEqual([
    { startDate: '2027-02-01', valueCents: 10000 },
    { startDate: '2027-02-08', valueCents: 0 },
    { startDate: '2027-02-15', valueCents: 10000 },
  ]);
});

it('keeps another currency out of the totals', async () => {
  await seedQuoteAt('2027-01-10T20:00Z', 'sent');
  await services.shopService.saveShop({ currency: 'EUR' });
  await seedQuoteAt('2027-01-11T20:00Z', 'sent');

  expect(await getDashboardAt('2027-01-15T20:00Z')).toMatchObject({
    currency: 'EUR',
    sentCents: 10000,
    otherCurrencies: [{ currency: 'USD', sentCents: 10000 }],
  });
});

it('follows up only unexpired sent quotes that are three days old', async () => {
  await seedQuoteAt('2026-12-01T20:00Z', 'sent');
  await seedQuoteAt('2027-01-10T20:00Z', 'accepted');
  const { id } = await seedQuoteAt('2027-01-12T20:00Z', 'sent');
  await seedQuoteAt('2027-01-13T20:00Z', 'sent');

  expect((await getDashboardAt('2027-01-15T20:00Z')).followUps).toMatchObject({
    items: [{ id }],
    totalCount: 1,
  });
});

it('orders follow-ups by the soonest expiry', async () => {
  await seedQuoteAt('2027-01-05T20:00Z', 'sent');
  await services.shopService.saveShop({ validityDays: 7 });
  await seedQuoteAt('2027-01-10T20:00Z', 'sent');

  expect(
    (await getDashboardAt('2027-01-15T20:00Z')).followUps.items,
  ).toMatchObject([{ number: 2 }, { number: 1 }]);
});
