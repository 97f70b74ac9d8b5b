import { createServices } from '../../src/services/createServices';
import { DEMO_CREDENTIALS } from '../demo/credentials';
import { restoreOrSeedDemoShop } from '../demo/demoShop';
import { createFakeClock } from '../fakes/clock';
import { createFakeNetwork } from '../fakes/network';
import * as lineItemBuilders from '../seed/lineItemBuilders';
import { seedQuote } from '../seed/seedQuote';
import { seedShop } from '../seed/seedShop';
import { createBrowserSqlite } from './createBrowserAdapters';
import { writeSampleLogo } from './sampleLogo';
import { copySample } from './staticFiles';
import { failWhileOffline } from './transport';

const STATUS_EMAIL_TAKEN = 409;

const createAccountOrSignIn = async (sessionService, credentials) => {
  try {
    await sessionService.createAccount(credentials);
  } catch (error) {
    if (error.status !== STATUS_EMAIL_TAKEN) {
      throw error;
    }
    await sessionService.signIn(credentials);
  }
};

// A seed has its own clock for back-dating, and saves the database once, on close.
const createSeedAdapters = ({ phoneAdapters, stores, network }) => ({
  ...phoneAdapters,
  clock: createFakeClock({
    now: phoneAdapters.clock.now(),
    timeZone: phoneAdapters.clock.getTimeZone(),
  }),
  network,
  transport: failWhileOffline(phoneAdapters.transport, network.isOnline),
  sqlite: createBrowserSqlite({
    store: stores.databases,
    storageFaults: phoneAdapters.storageFaults,
  }),
});

/**
 * Signs the phone in and opens the account's real services. Call it before the
 * app renders, and `close` it first. `start` is 'newAccount', 'emptyShop' or 'demo'.
 */
export const openSeedSession = async ({
  phoneAdapters,
  stores,
  start,
  credentials,
}) => {
  const network = createFakeNetwork();
  const adapters = createSeedAdapters({ phoneAdapters, stores, network });
  const { files } = adapters;
  const { sessionService } = createServices(adapters);
  const accountCredentials = start === 'demo' ? DEMO_CREDENTIALS : credentials;
  await createAccountOrSignIn(sessionService, accountCredentials);
  // Only the demo needs its backup; otherwise uploads and backup are left to the app.
  network.setOnline(start === 'demo');
  const services = await sessionService.openAccount();

  const session = {
    ...lineItemBuilders,
    services,
    adapters,
    seedQuote,
    credentials: accountCredentials,
    importSamplePhoto: async (index = 0) =>
      services.photoService.importPhoto(await copySample(files, index)),
    importSampleLogo: async () =>
      services.photoService.importLogo(await writeSampleLogo(files)),
    close: sessionService.closeAccount,
  };
  if (start === 'emptyShop') {
    await seedShop(services);
  } else if (start === 'demo') {
    await restoreOrSeedDemoShop(session);
  }
  return session;
};
