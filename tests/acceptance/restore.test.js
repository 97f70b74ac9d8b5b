import { act, screen } from '@testing-library/react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import { createTestAccount } from '../support/createTestAccount';
import { createTestAdapters } from '../support/createTestAdapters';
import { pushNewerRecord } from '../support/newerRecord';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/settingsDriver';

const PULL_ROUTE = 'GET /sync/pull';

/** Backs up a shop with one sent quote, and returns that phone and the adapters of an empty one. */
const backUpShop = async ({ extraCustomerCount = 0 } = {}) => {
  const firstPhone = await createTestAccount();
  const { services, adapters } = firstPhone;
  await seedQuote(services, { status: 'sent' });
  for (let index = 0; index < extraCustomerCount; index += 1) {
    await services.customerService.saveCustomer({ name: `Customer ${index}` });
  }
  await services.syncService.syncNow();
  await services.close();
  return {
    firstPhone,
    adapters: createTestAdapters({ server: adapters.server }),
  };
};

const startNewPhone = adapters => renderApp({ start: 'newAccount', adapters });

/** Restores 625 records, and calls `interrupt(connection)` between the first 500 and the rest. */
const interruptRestore = async interrupt => {
  const { adapters } = await backUpShop({ extraCustomerCount: 621 });
  const releaseFirstPage = adapters.connection.holdResponses({
    route: PULL_ROUTE,
    count: 1,
  });
  const app = await startNewPhone(adapters);
  await screen.findByText('Opening your account…');
  interrupt(adapters.connection);
  await act(async () => releaseFirstPage());
  return app;
};

describe('signing in on a new phone', () => {
  it('restores the shop and skips Shop Setup', async () => {
    const { adapters } = await backUpShop();

    const { user } = await startNewPhone(adapters);
    await openTab(user, 'Quotes');

    expect(await screen.findByText('$480.00')).toBeOnTheScreen();
  });

  it('shows progress between pages', async () => {
    await interruptRestore(connection =>
      connection.holdResponses({ route: PULL_ROUTE }),
    );

    await screen.findByText('Restoring your shop');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('resumes an interrupted restore on Retry', async () => {
    const { user, adapters } = await interruptRestore(connection =>
      connection.failRequests({ route: PULL_ROUTE, status: 500 }),
    );
    await screen.findByText(/^Paused at 40%/);

    adapters.connection.clearFaults();
    await pressButton(user, 'Retry');

    expect(await screen.findByText('Ridgeway Coatings')).toBeOnTheScreen();
  });

  it('waits offline and continues on reconnection', async () => {
    const { adapters } = await backUpShop();
    adapters.network.setOnline(false);
    await startNewPhone(adapters);
    await screen.findByRole('heading', { name: 'You’re offline' });

    await act(async () => adapters.network.setOnline(true));

    expect(await screen.findByText('Ridgeway Coatings')).toBeOnTheScreen();
  });

  it('asks for an update when a newer app backed up the shop', async () => {
    const { firstPhone, adapters } = await backUpShop();
    await pushNewerRecord(firstPhone, 'shop');

    await startNewPhone(adapters);

    expect(
      await screen.findByText('Update Coatbook to continue'),
    ).toBeOnTheScreen();
  });
});

describe('a failed restore', () => {
  const failRestore = async () => {
    const { adapters } = await backUpShop();
    adapters.connection.failRequests({ route: PULL_ROUTE, status: 500 });
    const app = await startNewPhone(adapters);
    await screen.findByText('Couldn’t load your account');
    return app;
  };

  it('does not become Shop Setup after a restart', async () => {
    const { restartApp } = await failRestore();

    await restartApp();

    expect(
      await screen.findByText('Couldn’t load your account'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Set up your shop')).not.toBeOnTheScreen();
  });

  it('lets the user sign out', async () => {
    const { user } = await failRestore();

    await pressButton(user, 'Sign out');
    await screen.findByText('Sign out?');
    await user.press(
      screen.getAllByRole('button', { name: 'Sign out' }).at(-1),
    );

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
  });
});
