// Each seed runs in the page, so it cannot refer to anything outside its own body.

const seedEstablishedShop = async ({
  services,
  adapters,
  importSampleLogo,
}) => {
  const { shopService, rateService, priceListService } = services;
  await shopService.saveShop({
    logo: await importSampleLogo(),
    taxRatePct: 8.25,
    terms: 'Tires must be removed before drop-off.\nPayment is due at pickup.',
  });
  const [firstRates] = await rateService.listRateSets();
  const secondRates = await rateService.saveRates({
    ...firstRates,
    marginPct: 20,
    minimumPerQuote: true,
  });
  adapters.clock.advance(60000);
  await rateService.saveRates({
    ...secondRates,
    wheelBaseCentsByBand: { ...firstRates.wheelBaseCentsByBand, upTo18: 13000 },
    blastPerSqFtCents: 250,
  });
  const items = [
    { description: 'Brake caliper', unitPriceCents: 8500, defaultQty: 4 },
    { description: 'Curb rash repair', unitPriceCents: 4500 },
    { description: 'Railing', unitPriceCents: 1800, unit: 'ft' },
    {
      description: 'Masking',
      unitPriceCents: 7500,
      unit: 'hour',
      defaultQty: 0.5,
    },
    {
      description:
        'Complete frame-off chassis, blasted, primed and coated twice',
      unitPriceCents: 123456789,
    },
  ];
  for (const item of items) {
    await priceListService.saveItem(item);
  }
};

const seedLongShopName = async ({ services }) => {
  await services.shopService.saveShop({
    name: 'Ridgeway Industrial and Automotive Powder Coating Company Ltd',
    currency: 'IDR',
    taxRatePct: 11.125,
    validityDays: 365,
  });
  const [rates] = await services.rateService.listRateSets();
  await services.rateService.saveRates({
    ...rates,
    wheelBaseCentsByBand: { ...rates.wheelBaseCentsByBand, upTo18: 125000000 },
  });
};

const seedCustomers = async ({
  services,
  seedQuote,
  buildWheelLine,
  buildFixedLine,
}) => {
  const { saveCustomer } = services.customerService;
  const harbor = await saveCustomer({
    name: 'Harbor Auto Body',
    phone: '(555) 010-0142',
    email: 'parts@harborauto.example',
    notes: 'Ask for Dana. Picks up on Fridays.',
  });
  const fleet = await saveCustomer({
    name: 'Northwest Metropolitan Transit Authority Fleet Services Depot',
    email: 'fleet.procurement.department@northwest-transit.example',
    taxExempt: true,
  });
  await saveCustomer({ name: 'José Müller', phone: '(555) 010-0177' });
  await saveCustomer({ name: 'Apex Track Club' });
  await saveCustomer({
    name: 'Westgate Motors',
    email: 'sam@westgate.example',
  });
  await saveCustomer({ name: 'Old Town Cycles', archived: true });

  const wheels = { color: 'Gloss Black', sectionColors: { lip: 'Candy Red' } };
  for (const status of ['accepted', 'sent', 'draft']) {
    const lineItems = [buildWheelLine(wheels)];
    await seedQuote(services, { customerId: harbor.id, status, lineItems });
  }
  for (const currency of ['CAD', 'USD']) {
    await services.shopService.saveShop({ currency });
    await seedQuote(services, {
      customerId: fleet.id,
      status: 'accepted',
      lineItems: [buildFixedLine({ unitPriceCents: 123456789 })],
    });
  }
};

module.exports = { seedCustomers, seedEstablishedShop, seedLongShopName };
