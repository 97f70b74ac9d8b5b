// Each seed runs in the page, so it can use only its arguments.

const seedLongContent = async ({
  services,
  adapters,
  seedQuote,
  buildWheelLine,
  buildFixedLine,
}) => {
  const name = 'Northwestern Agricultural Equipment & Trailer Manufacturing.';
  const customer = await services.customerService.saveCustomer({
    name,
    phone: '(555) 010-0142',
  });
  await services.shopService.saveShop({ name, taxRatePct: 8.875 });
  const history = [
    ['2026-11-20', 'sent'],
    ['2027-01-05', 'sent'],
    ['2027-01-12', 'accepted'],
    ['2027-01-21', 'draft'],
  ];
  for (const [date, status] of history) {
    adapters.clock.set(`${date}T10:42:00-08:00`);
    await seedQuote(services, {
      customerId: customer.id,
      status,
      adjustmentPct: -5,
      adjustmentNote: 'Fleet discount agreed with the purchasing department',
      depositPct: 50,
      lineItems: [
        buildWheelLine({ color: 'Gloss Black' }),
        buildFixedLine({
          description:
            'Livestock trailer frames, blasted, zinc primed and top coated',
          qty: 900,
          unitPriceCents: 487500,
        }),
      ],
    });
  }
};

/** One two-tone quote. `date` is the day it was made and sent. */
const seedTwoToneQuote = async (
  {
    services,
    adapters,
    seedQuote,
    buildWheelLine,
    buildPartLine,
    importSamplePhoto,
  },
  { date = '2027-01-19', hasPhoto = false, ...fields },
) => {
  await services.shopService.saveShop({ taxRatePct: 8 });
  adapters.clock.set(`${date}T10:42:00-08:00`);
  await seedQuote(services, {
    customer: { name: 'Harbor Auto Body', phone: '(555) 010-0142' },
    adjustmentCents: -3000,
    adjustmentNote: 'Repeat customer',
    photos: hasPhoto
      ? [{ ...(await importSamplePhoto()), lineItemId: null }]
      : [],
    lineItems: [
      buildWheelLine({
        stripping: true,
        sectionColors: {
          spokes: 'Gloss Black',
          face: 'Gloss Black',
          lip: 'Candy Red',
        },
      }),
      buildPartLine({ coats: 2, blast: true }),
    ],
    ...fields,
  });
};

const seedTwoCurrencies = async ({ services, seedQuote }) => {
  await seedQuote(services, { status: 'accepted' });
  await services.shopService.saveShop({ currency: 'EUR' });
  await seedQuote(services, { status: 'sent' });
};

/** Three months of quotes in `currency` for the customer `name`. */
const seedLocalHistory = async (
  { services, adapters, seedQuote, buildFixedLine },
  { currency, name, description, unitPriceCents },
) => {
  await services.shopService.saveShop({ currency, taxRatePct: 7.5 });
  const customer = await services.customerService.saveCustomer({ name });
  const history = [
    ['2026-10-28', 'accepted', 3],
    ['2026-12-28', 'sent', 8],
    ['2027-01-12', 'accepted', 12],
    ['2027-01-21', 'sent', 5],
  ];
  for (const [date, status, qty] of history) {
    adapters.clock.set(`${date}T13:42:00-08:00`);
    await seedQuote(services, {
      customerId: customer.id,
      status,
      lineItems: [buildFixedLine({ description, qty, unitPriceCents })],
    });
  }
};

/** Scene options for a shop on a phone in another locale, by scene name suffix. */
const LOCAL_SHOPS = {
  german: {
    settings: { locale: 'de-DE' },
    seed: seedLocalHistory,
    seedArgument: {
      currency: 'EUR',
      name: 'Kraftfahrzeuginstandsetzungsgesellschaft Müller',
      description: 'Motorradrahmen',
      unitPriceCents: 1248050,
    },
  },
  japanese: {
    settings: { locale: 'ja-JP' },
    seed: seedLocalHistory,
    seedArgument: {
      currency: 'JPY',
      name: '株式会社山田自動車整備工場',
      description: 'バイクフレーム',
      unitPriceCents: 98500000,
    },
  },
};

const seedDuplicateNumber = async ({ services, adapters, seedQuote }) => {
  await seedQuote(services, { status: 'sent' });
  adapters.clock.set('2026-11-20T10:42:00-08:00');
  await seedQuote(services, {
    status: 'sent',
    customer: { name: 'Apex Track Club' },
  });
  await services.database.write(sql =>
    sql.execute('UPDATE quotes SET number = 1'),
  );
};

module.exports = {
  LOCAL_SHOPS,
  seedDuplicateNumber,
  seedLongContent,
  seedTwoCurrencies,
  seedTwoToneQuote,
};
