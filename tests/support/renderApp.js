import {
  act,
  configure,
  render,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import App from '../../App';
import { seedShop } from '../../dev/seed/seedShop';
import { createServices } from '../../src/services/createServices';
import { TEST_CREDENTIALS } from './createTestAccount';
import { createTestAdapters } from './createTestAdapters';
import { registerTeardown } from './teardown';

// Measured on Jest's fake timers, so machine load does not affect it.
configure({ asyncUtilTimeout: 5000 });

/**
 * Signs the phone in and opens the account beside the app. These services stay
 * offline, so only the app uploads and backs up.
 */
const openOfflineAccount = async adapters => {
  const { network, transport } = createTestAdapters({
    server: adapters.server,
  });
  const { sessionService, store } = createServices({
    ...adapters,
    network,
    transport,
  });
  const authenticate = adapters.server.hasAccount(TEST_CREDENTIALS.email)
    ? sessionService.signIn
    : sessionService.createAccount;
  await authenticate(TEST_CREDENTIALS);
  network.setOnline(false);

  return {
    account: store.getState().session.account,
    services: await sessionService.openAccount(),
    close: sessionService.closeAccount,
  };
};

/** Wraps `sqlite` for the app: counts its connections and runs `beforeRemove` before a deletion. */
const createAppSqlite = (sqlite, beforeRemove) => {
  let connectionCount = 0;

  return {
    getConnectionCount: () => connectionCount,
    async open(name) {
      const connection = await sqlite.open(name);
      connectionCount += 1;
      const close = async () => {
        await connection.close();
        connectionCount -= 1;
      };
      return { ...connection, close };
    },
    async remove(name) {
      await beforeRemove();
      await sqlite.remove(name);
    },
  };
};

/**
 * Renders the real App. `start` is 'emptyShop' (signed in, with a shop and
 * rates), 'newAccount' or 'signedOut'. `seed(services, adapters)` runs before
 * the app starts, and its result is returned as `seeded`.
 */
export const renderApp = async ({
  start = 'emptyShop',
  adapters = createTestAdapters(),
  shop,
  rates,
  seed,
} = {}) => {
  // WebAssembly compiles in real time, which a query on fake timers would not wait for.
  await initSqlJs();

  const {
    account,
    services,
    close = () => {},
  } = start === 'signedOut' ? {} : await openOfflineAccount(adapters);
  registerTeardown(close);
  if (start === 'emptyShop') {
    await seedShop(services, { shop, rates });
  }
  const seeded = await seed?.(services, adapters);

  const sqlite = createAppSqlite(adapters.sqlite, close);
  let view;

  const startApp = async () => {
    view = render(<App adapters={{ ...adapters, sqlite }} />);
    await act(() => jest.advanceTimersByTimeAsync(0));
  };

  const stopApp = async () => {
    view.unmount();
    await waitFor(() => expect(sqlite.getConnectionCount()).toBe(0));
  };

  await startApp();
  registerTeardown(() =>
    adapters.storageFaults.set({ failure: 'none', delayMs: 0 }),
  );

  return {
    user: userEvent.setup(),
    adapters,
    account,
    services,
    seeded,
    async restartApp() {
      await stopApp();
      await startApp();
    },
    advanceTime: durationMs =>
      act(() => {
        adapters.clock.advance(durationMs);
        return jest.advanceTimersByTimeAsync(durationMs);
      }),
  };
};
