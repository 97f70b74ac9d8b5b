import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import {
  addWheels,
  closeSheetWith,
  createCustomer,
  fillFields,
  press,
  startQuote,
} from '../support/editorDriver';
import { renderApp } from '../support/renderApp';
import {
  findButton,
  findTotal,
  readQuotes,
  renderNewQuote,
  setStorageFailure,
} from '../support/renderEditor';

const HARBOR = {
  name: 'Harbor Auto Body',
  phone: '(555) 010-0142',
  email: 'harbor@example.com',
};

const seedCustomers =
  (...customers) =>
  ({ customerService }) =>
    Promise.all(customers.map(fields => customerService.saveCustomer(fields)));

const findSelectedCustomer = name => findButton(`Change customer: ${name}`);

describe('choosing a customer', () => {
  it('offers the customer of an earlier quote (acceptance check 9)', async () => {
    const { user } = await renderNewQuote();
    await createCustomer(user, { name: 'Apex' });
    await press(user, 'Back');
    await startQuote(user);

    await press(user, 'Choose a customer');
    await closeSheetWith(user, 'Apex');

    expect(await findSelectedCustomer('Apex')).toBeOnTheScreen();
    expect(screen.getByText('Quote Q-0002')).toBeOnTheScreen();
  });

  it('takes one tap for a recent customer', async () => {
    const { user } = await renderNewQuote({
      seed: services => seedQuote(services, { customer: HARBOR }),
    });

    await press(user, HARBOR.name);

    expect(await findSelectedCustomer(HARBOR.name)).toBeOnTheScreen();
  });

  it('lists recent customers before the others', async () => {
    const { user } = await renderNewQuote({
      seed: async services => {
        await seedCustomers({ name: 'Abe', phone: '555 0101' })(services);
        await seedQuote(services, {
          customer: { name: 'Zoe', phone: '555 0102' },
        });
      },
    });

    await press(user, 'Choose a customer');
    await screen.findByText('Everyone else');

    expect(
      screen.getAllByText(/^555/).map(({ props }) => props.children),
    ).toEqual(['555 0102', '555 0101']);
  });

  it('searches without regard to accents', async () => {
    const { user } = await renderNewQuote({
      seed: seedCustomers(HARBOR, { name: 'José' }),
    });

    await press(user, 'Choose a customer');
    await fillFields(user, { 'Search customers': 'jose' });

    await waitFor(() => expect(screen.queryByText(HARBOR.name)).toBeNull());
    expect(screen.getByText('José')).toBeOnTheScreen();
  });

  it('leaves out archived customers', async () => {
    const { user } = await renderNewQuote({
      seed: seedCustomers({ ...HARBOR, archived: true }),
    });

    await press(user, 'Choose a customer');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const customers = Array.from({ length: 60 }, (_, index) => ({
      name: `Garage ${index + 100}`,
    }));
    const { user } = await renderNewQuote({
      seed: seedCustomers(...customers),
    });
    const countLoadedCustomers = () =>
      screen.UNSAFE_getAllByType(FlatList).at(-1).props.data.length;
    await press(user, 'Choose a customer');
    const firstRow = await screen.findByText('Garage 100');
    expect(countLoadedCustomers()).toBe(50);

    fireEvent(firstRow, 'endReached');

    await waitFor(() => expect(countLoadedCustomers()).toBe(60));
  });
});

describe('creating a customer', () => {
  it('starts from the search text', async () => {
    const { user } = await renderNewQuote();
    await press(user, 'Choose a customer');
    await fillFields(user, { 'Search customers': 'Apex' });

    await press(user, 'Add a new customer');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Apex');
  });

  it('requires a name', async () => {
    const { user } = await renderNewQuote();

    await press(user, 'New customer');
    await press(user, 'Save customer');

    expect(await screen.findByText(/Enter the customer/)).toBeOnTheScreen();
  });

  it.each([{ Phone: '5550100142' }, { Email: 'Harbor@example.com' }])(
    'offers the existing customer for %j',
    async contact => {
      const { user } = await renderNewQuote({ seed: seedCustomers(HARBOR) });
      await press(user, 'New customer');

      await fillFields(user, contact);
      await closeSheetWith(user, 'Use this customer');

      expect(await findSelectedCustomer(HARBOR.name)).toBeOnTheScreen();
    },
  );

  it('restores an archived customer with the same phone', async () => {
    const { user, services, seeded } = await renderNewQuote({
      seed: seedCustomers({ ...HARBOR, archived: true }),
    });
    await press(user, 'New customer');

    await fillFields(user, { Phone: '5550100142' });
    await closeSheetWith(user, 'Restore from the archive and use');

    expect(
      await services.customerService.getCustomer(seeded[0].id),
    ).toMatchObject({ archived: false, quoteCount: 1 });
  });

  it('keeps the typed name on Close and Keep editing', async () => {
    const app = await renderNewQuote();
    await press(app.user, 'New customer');
    await fillFields(app.user, { Name: 'Apex' });

    await press(app.user, 'Close');
    await press(app.user, 'Keep editing');
    await waitFor(() => expect(screen.queryByText('Discard')).toBeNull());
    await app.advanceTime(1000);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Apex');
  });

  it('keeps the form open after a failed save', async () => {
    const app = await renderNewQuote();
    await press(app.user, 'New customer');
    await fillFields(app.user, { Name: 'Apex' });
    await setStorageFailure(app, 'writes');

    await press(app.user, 'Save customer');

    expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Apex');
  });

  it('charges a tax-exempt customer no tax', async () => {
    const { user } = await renderNewQuote({ shop: { taxRatePct: 8 } });

    await createCustomer(user, { name: 'City', taxExempt: true });
    await addWheels(user);

    expect(await findTotal('$480.00')).toBeOnTheScreen();
  });
});

describe('a quote started from a customer', () => {
  const startQuoteForCustomer = async () => {
    const app = await renderApp({ seed: seedCustomers(HARBOR) });
    await press(app.user, 'Customers', 'tab');
    await press(app.user, /Harbor Auto Body/);
    await startQuote(app.user);
    await findSelectedCustomer(HARBOR.name);
    return app;
  };

  it('stores nothing when it is left unchanged', async () => {
    const app = await startQuoteForCustomer();

    await press(app.user, 'Back');

    expect(await readQuotes(app)).toEqual([]);
  });

  it('stores the customer with the first change to a line', async () => {
    const app = await startQuoteForCustomer();

    await press(app.user, 'Add wheels');
    await press(app.user, 'Increase Quantity');

    expect(await readQuotes(app)).toMatchObject([
      { customerId: app.seeded[0].id },
    ]);
  });
});
