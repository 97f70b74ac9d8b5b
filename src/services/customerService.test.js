import { seedQuote } from '../../dev/seed/seedQuote';
import { createTestAccount } from '../../tests/support/createTestAccount';

let services;
let customerService;
let customer;

beforeEach(async () => {
  ({ services } = await createTestAccount());
  ({ customerService } = services);
  customer = await customerService.saveCustomer({
    name: 'José',
    phone: '(555) 010-0142',
    email: 'Jose@Example.com',
  });
});

it.each([{ phone: '+1 555 010 0142' }, { email: ' jose@example.COM ' }])(
  'matches an existing customer by %p',
  async contact => {
    expect(await customerService.findMatchingCustomer(contact)).toMatchObject({
      id: customer.id,
    });
  },
);

it('does not match on blank contact details', async () => {
  await customerService.saveCustomer({ name: 'Walk-in' });

  expect(
    await customerService.findMatchingCustomer({ phone: '', email: '' }),
  ).toBeNull();
});

it.each(['jose', '010-0142', '(555) 010', 'example.com'])(
  'finds a customer by %p',
  async searchText => {
    await customerService.saveCustomer({ name: 'Walk-in' });

    expect(
      (await customerService.listCustomers({ searchText })).items,
    ).toMatchObject([{ id: customer.id }]);
  },
);

it('refuses to delete a customer with a quote', async () => {
  await seedQuote(services, { customerId: customer.id });

  await expect(customerService.deleteCustomer(customer.id)).rejects.toThrow(
    'customer_has_quotes',
  );
});

it('deletes a customer whose only draft was deleted', async () => {
  await services.quoteService.deleteDraft(
    (
      await seedQuote(services, { customerId: customer.id })
    ).id,
  );

  await customerService.deleteCustomer(customer.id);

  expect(await customerService.getCustomer(customer.id)).toBeNull();
});

it('omits an archived customer from the recent ones', async () => {
  await seedQuote(services, { customerId: customer.id });

  await customerService.saveCustomer({ id: customer.id, archived: true });

  expect(await customerService.listRecentCustomers()).toEqual([]);
});

it('sums accepted quotes for each currency', async () => {
  await seedQuote(services, { customerId: customer.id, status: 'accepted' });
  await seedQuote(services, { customerId: customer.id, status: 'sent' });
  await services.shopService.saveShop({ currency: 'EUR' });
  await seedQuote(services, { customerId: customer.id, status: 'accepted' });

  expect(
    (await customerService.getCustomer(customer.id)).acceptedTotals,
  ).toEqual([
    { currency: 'EUR', totalCents: 48000 },
    { currency: 'USD', totalCents: 48000 },
  ]);
});
