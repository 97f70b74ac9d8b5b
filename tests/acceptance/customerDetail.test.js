import { screen } from '@testing-library/react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import { renderApp } from '../support/renderApp';
import {
  editOnOtherPhone,
  openTab,
  pressButton,
} from '../support/settingsDriver';

const HARBOR = {
  id: 'harbor',
  name: 'Harbor Auto Body',
  phone: '(555) 010-0142 ext. 3',
  email: 'parts@harbor.example',
};

const seedHarborQuote = (services, status) =>
  seedQuote(services, { customerId: HARBOR.id, status });

const openCustomer = async ({ fields, seed } = {}) => {
  const app = await renderApp({
    seed: async services => {
      await services.customerService.saveCustomer({ ...HARBOR, ...fields });
      await seed?.(services);
    },
  });
  await openTab(app.user, 'Customers');
  await pressButton(app.user, /Harbor Auto Body/);
  await screen.findByRole('heading', { name: HARBOR.name });
  return app;
};

const selectAction = async (user, name) => {
  await pressButton(user, 'More actions');
  await pressButton(user, name);
};

describe('Customer detail', () => {
  it('lists only the quotes of this customer', async () => {
    await openCustomer({
      seed: async services => {
        await seedHarborQuote(services, 'sent');
        await seedQuote(services, { customer: { name: 'Westgate Motors' } });
      },
    });

    expect(screen.getByText(/Q-0001/)).toBeOnTheScreen();
    expect(screen.queryByText(/Q-0002/)).not.toBeOnTheScreen();
  });

  it('opens a quote', async () => {
    const { user } = await openCustomer({ seed: seedHarborQuote });

    await pressButton(user, /Q-0001/);

    expect(
      await screen.findByRole('heading', { name: 'Quote Q-0001' }),
    ).toBeOnTheScreen();
  });

  it('totals accepted quotes separately for each currency', async () => {
    await openCustomer({
      seed: async services => {
        await seedHarborQuote(services, 'accepted');
        await seedHarborQuote(services, 'accepted');
        await seedHarborQuote(services, 'sent');
        await services.shopService.saveShop({ currency: 'EUR' });
        await seedHarborQuote(services, 'accepted');
      },
    });

    expect(screen.getByLabelText('Accepted in USD: $960.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accepted in EUR: €480.00')).toBeOnTheScreen();
  });

  it('starts a quote for the customer', async () => {
    const { user } = await openCustomer();

    await pressButton(user, 'New quote');
    await screen.findByRole('button', { name: /^Change customer/ });

    expect(screen.getByText(HARBOR.name)).toBeOnTheScreen();
  });

  it('says so when another phone deletes the customer', async () => {
    const { adapters } = await openCustomer();

    await editOnOtherPhone(adapters, ({ customerService }) =>
      customerService.deleteCustomer(HARBOR.id),
    );

    expect(
      await screen.findByText('This customer was deleted'),
    ).toBeOnTheScreen();
  });
});

describe('contacting a customer', () => {
  it.each([
    ['Call', 'tel:5550100142'],
    ['Text', 'sms:5550100142'],
    ['Email', 'mailto:parts@harbor.example'],
  ])('%s opens %s', async (buttonName, expectedUrl) => {
    const { user, adapters } = await openCustomer();

    await pressButton(user, buttonName);

    expect(adapters.linking.openedUrls).toEqual([expectedUrl]);
  });

  it('says what is missing when there is no phone number', async () => {
    await openCustomer({ fields: { phone: '' } });

    expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
    expect(
      screen.getByText('Add a phone number to call or text.'),
    ).toBeOnTheScreen();
  });

  it('shows the address when no app can send email', async () => {
    const { user, adapters } = await openCustomer();
    adapters.linking.setCanOpenUrls(false);

    await pressButton(user, 'Email');

    expect(
      await screen.findByText(
        'You can reach this customer at parts@harbor.example.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('archiving and deleting a customer', () => {
  it('removes an archived customer from the active list', async () => {
    const { user } = await openCustomer();

    await selectAction(user, 'Archive customer');
    await screen.findByText('Customer archived');
    await pressButton(user, 'Back');

    expect(await screen.findByText('No active customers')).toBeOnTheScreen();
  });

  it('offers a new quote again after a restore', async () => {
    const { user } = await openCustomer();
    await selectAction(user, 'Archive customer');

    await pressButton(user, 'Restore');

    expect(
      await screen.findByRole('button', { name: 'New quote' }),
    ).toBeOnTheScreen();
  });

  it('deletes a customer without quotes after confirmation', async () => {
    const { user } = await openCustomer();

    await selectAction(user, 'Delete customer');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });

  it('explains why a customer with quotes stays, and archives them instead', async () => {
    const { user, services } = await openCustomer({ seed: seedHarborQuote });

    await selectAction(user, 'Delete customer');
    await screen.findByText(/Harbor Auto Body is on 1 quote in your history/);
    await pressButton(user, 'Archive instead');
    await screen.findByText('Customer archived');

    expect(await services.customerService.getCustomer(HARBOR.id)).toMatchObject(
      { archived: true, quoteCount: 1 },
    );
  });
});
