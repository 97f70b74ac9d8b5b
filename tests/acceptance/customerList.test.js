import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import {
  editOnOtherPhone,
  fillFields,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
  typeSearch,
  waitForTextRemoval,
} from '../support/settingsDriver';

const CUSTOMERS = [
  {
    id: 'harbor',
    name: 'Harbor Auto Body',
    phone: '(555) 010-0142',
    email: 'parts@harbor.example',
  },
  { name: 'José MÜLLER' },
  { name: 'Pat O’Brien' },
  { name: 'Westgate Motors' },
  { name: 'Old Town Cycles', phone: '555 010 0199', archived: true },
];

const openCustomers = async (customers = CUSTOMERS) => {
  const app = await renderApp({
    seed: ({ customerService }) =>
      Promise.all(
        customers.map(customer => customerService.saveCustomer(customer)),
      ),
  });
  await openTab(app.user, 'Customers');
  return app;
};

const openNewCustomer = async () => {
  const app = await openCustomers();
  await pressButton(app.user, 'New customer');
  return app;
};

const openHarborForm = async () => {
  const app = await openCustomers();
  await pressButton(app.user, /Harbor Auto Body/);
  await pressButton(app.user, 'Edit');
  return app;
};

describe('the Customers tab', () => {
  it('offers to add the first customer', async () => {
    const { user } = await openCustomers([]);
    await screen.findByText('No customers yet');

    await pressButton(user, 'Add a customer');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it.each([
    ['jose müller', 'José MÜLLER'],
    ["o'brien", 'Pat O’Brien'],
    ['010-0142', 'Harbor Auto Body'],
    ['Parts@', 'Harbor Auto Body'],
  ])('searches "%s" and finds %s', async (searchText, expectedName) => {
    const { user } = await openCustomers();
    await screen.findByText('Westgate Motors');

    await typeSearch(user, searchText);
    await waitForTextRemoval('Westgate Motors');

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  it('returns from no results to the whole list', async () => {
    const { user } = await openCustomers();

    await typeSearch(user, 'zeppelin');
    await pressButton(user, 'Show all customers');

    expect(await screen.findByText('Westgate Motors')).toBeOnTheScreen();
  });

  it('leads from a search without results to an archived match', async () => {
    const { user } = await openCustomers();
    await typeSearch(user, 'old town');

    await pressButton(user, 'Show archived matches');

    expect(await screen.findByText('Old Town Cycles')).toBeOnTheScreen();
  });

  it('lists archived customers apart from active ones', async () => {
    const { user } = await openCustomers();

    await selectOption(user, 'Archived');

    expect(await screen.findByText('Old Town Cycles')).toBeOnTheScreen();
    expect(screen.queryByText('Westgate Motors')).not.toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await openCustomers(
      Array.from({ length: 60 }, (_, index) => ({ name: `Customer ${index}` })),
    );
    const list = await screen.findByLabelText('Customer list');
    expect(list.props.data).toHaveLength(50);

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(60));
  });

  it('retries after a failed read', async () => {
    const { user, adapters } = await renderApp();
    await screen.findByText('No quotes yet');
    adapters.storageFaults.set({ failure: 'all' });
    await openTab(user, 'Customers');
    await screen.findByText('This didn’t load');

    adapters.storageFaults.set({ failure: 'none' });
    await pressButton(user, 'Retry');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });
});

describe('the customer form', () => {
  it('creates a customer with every field', async () => {
    const { user, services } = await openNewCustomer();

    await fillFields(user, {
      Name: ' Łukasz Nowak ',
      Phone: '+48 601 234 567',
      Email: ' Lukasz@Example.com ',
      Notes: 'Pays cash',
    });
    await toggleSwitch(user, 'Tax exempt');
    await pressButton(user, 'Save customer');
    await screen.findByRole('heading', { name: 'Łukasz Nowak' });

    const { items } = await services.customerService.listCustomers({
      searchText: 'nowak',
    });
    expect(items).toMatchObject([
      {
        name: 'Łukasz Nowak',
        phone: '+48 601 234 567',
        email: 'Lukasz@Example.com',
        notes: 'Pays cash',
        taxExempt: true,
      },
    ]);
  });

  it('requires a name', async () => {
    const { user } = await openNewCustomer();

    await pressButton(user, 'Save customer');

    expect(
      await screen.findByText('Enter the customer’s name.'),
    ).toBeOnTheScreen();
  });

  it('refuses a name over 200 characters', async () => {
    const { user } = await openNewCustomer();

    await fillFields(user, { Name: 'n'.repeat(201) });

    expect(
      await screen.findByText('Use 200 characters or fewer.'),
    ).toBeOnTheScreen();
  });

  it('shows an edited name in the list', async () => {
    const { user } = await openHarborForm();

    await fillFields(user, { Name: 'Harbor Collision' });
    await pressButton(user, 'Save customer');
    await screen.findByRole('heading', { name: 'Harbor Collision' });
    await pressButton(user, 'Back');

    expect(
      await screen.findByRole('button', { name: /Harbor Collision/ }),
    ).toBeOnTheScreen();
  });

  it('asks before discarding a new customer', async () => {
    const { user } = await openNewCustomer();

    await fillFields(user, { Name: 'Dana' });
    await pressButton(user, 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps a field that another phone changed while the form was open', async () => {
    const { user, adapters, services } = await openHarborForm();
    const getHarbor = () => services.customerService.getCustomer('harbor');
    await fillFields(user, { Notes: 'Ask for Dana' });

    await editOnOtherPhone(adapters, ({ customerService }) =>
      customerService.saveCustomer({ id: 'harbor', taxExempt: true }),
    );
    await waitFor(async () => expect((await getHarbor()).taxExempt).toBe(true));
    await pressButton(user, 'Save customer');
    await screen.findByText('Customer saved');

    expect(await getHarbor()).toMatchObject({
      notes: 'Ask for Dana',
      taxExempt: true,
    });
  });

  it.each([
    ['Phone', '+1 555.010.0142', 'Same phone as Harbor Auto Body'],
    ['Email', ' PARTS@harbor.example', 'Same email as Harbor Auto Body'],
    ['Phone', '5550100199', 'Same phone as Old Town Cycles (archived)'],
  ])('recognizes %s typed as "%s"', async (label, text, expectedNotice) => {
    const { user } = await openNewCustomer();

    await fillFields(user, { [label]: text });

    expect(
      await screen.findByLabelText(`${expectedNotice}. Use instead`),
    ).toBeOnTheScreen();
  });

  it('keeps the phone match on screen while the email is typed', async () => {
    const { user, adapters } = await openNewCustomer();
    await fillFields(user, { Phone: '555-010-0142' });
    await screen.findByText('Same phone as');
    adapters.storageFaults.set({ delayMs: 500 });

    await user.type(screen.getByLabelText('Email'), 'd');

    expect(screen.getByText('Same phone as')).toBeOnTheScreen();
  });

  it('opens the matching customer in place of a new one', async () => {
    const { user } = await openNewCustomer();

    await fillFields(user, { Name: 'Dana', Phone: '555-010-0142' });
    await pressButton(user, /Use instead/);

    expect(
      await screen.findByRole('heading', { name: 'Harbor Auto Body' }),
    ).toBeOnTheScreen();
  });

  it('does not match a customer with their own phone number', async () => {
    const { user, advanceTime } = await openHarborForm();

    await fillFields(user, { Phone: '555-010-0142' });
    await advanceTime(1000);

    expect(screen.queryByText('Same phone as')).not.toBeOnTheScreen();
  });
});
