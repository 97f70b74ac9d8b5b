import { createFakePreferences } from '../../dev/fakes/keyValueStorage';
import { seedShop } from '../../dev/seed/seedShop';
import { TEST_CREDENTIALS } from '../../tests/support/createTestAccount';
import { createTestAdapters } from '../../tests/support/createTestAdapters';
import { seedPhotoQuote } from '../../tests/support/seedPhotoQuote';
import { registerTeardown } from '../../tests/support/teardown';
import { writeTestImage } from '../../tests/support/testImages';
import {
  readAccountPreferences,
  writeAccountPreferences,
} from './accountPreferences';
import {
  getDatabaseName,
  getPhotoDirectoryUri,
  getShareDirectoryUri,
} from './accountStorage';
import { createServices } from './createServices';

const OTHER_CREDENTIALS = { ...TEST_CREDENTIALS, email: 'other@example.com' };
const ALL_DATA = ['database', 'photos', 'sharedFiles', 'preferences'];

const flushBackgroundWork = () => jest.advanceTimersByTimeAsync(0);

const startApp = async adapters => {
  const { sessionService, store } = createServices(adapters);
  registerTeardown(sessionService.closeAccount);
  await sessionService.restoreSession();
  return { ...sessionService, getSession: () => store.getState().session };
};

/** Opens the signed-in account and gives it every kind of local data. */
const seedAccount = async (app, adapters) => {
  const { files, preferences } = adapters;
  const { id } = app.getSession().account;
  const services = await app.openAccount();
  await seedShop(services);
  await seedPhotoQuote(services, adapters);
  await files.writeText(`${getShareDirectoryUri(files, id)}/Q-0001.pdf`, 'PDF');
  await writeAccountPreferences(preferences, id, { period: 'month' });
  await flushBackgroundWork();
  return { accountId: id, services };
};

const listStoredData = async ({ sqlite, files, preferences }, id) => {
  const entriesByKind = {
    database: (await sqlite.listDatabaseNames()).filter(
      name => name === getDatabaseName(id),
    ),
    photos: await files.list(getPhotoDirectoryUri(files, id)),
    sharedFiles: await files.list(getShareDirectoryUri(files, id)),
    preferences: Object.keys(await readAccountPreferences(preferences, id)),
  };
  return ALL_DATA.filter(kind => entriesByKind[kind].length > 0);
};

let adapters;
let app;
let accountId;
let services;

const restartApp = async (overrides = {}) => {
  await app.closeAccount();
  app = await startApp({ ...adapters, ...overrides });
};

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  adapters = createTestAdapters();
  app = await startApp(adapters);
  await app.createAccount(TEST_CREDENTIALS);
  ({ accountId, services } = await seedAccount(app, adapters));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('start-up', () => {
  it('restores the session offline', async () => {
    adapters.network.setOnline(false);

    await restartApp();

    expect(app.getSession()).toMatchObject({
      status: 'signedIn',
      account: { id: accountId, email: TEST_CREDENTIALS.email },
    });
  });

  it('discards a keychain entry that survived a reinstall', async () => {
    await restartApp({ preferences: createFakePreferences(new Map()) });

    expect(app.getSession().status).toBe('signedOut');
    expect(await adapters.secureStore.read()).toBeNull();
  });

  it('leads to Sign in, with the data kept, when the keychain is unreadable', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest
      .spyOn(adapters.secureStore, 'read')
      .mockRejectedValue(new Error('E_CRYPTO_FAILED'));

    await restartApp();

    expect(app.getSession().status).toBe('signedOut');
    expect(await listStoredData(adapters, accountId)).toEqual(ALL_DATA);
  });

  it('uses the rotated refresh token', async () => {
    const forceRefresh = async () => {
      adapters.server.expireAccessTokens();
      await (await app.openAccount()).syncService.syncNow();
    };
    await forceRefresh();
    await forceRefresh();

    await restartApp();
    await forceRefresh();

    expect(app.getSession().status).toBe('signedIn');
  });
});

describe('sign-out', () => {
  it('works offline and deletes nothing', async () => {
    adapters.network.setOnline(false);

    await app.signOut();
    await restartApp();

    expect(app.getSession().status).toBe('signedOut');
    expect(await listStoredData(adapters, accountId)).toEqual(ALL_DATA);
  });

  it('revokes the session on the server', async () => {
    await app.signOut();
    await flushBackgroundWork();

    expect(adapters.connection.requests).toContainEqual({
      route: 'POST /auth/logout',
      status: 204,
    });
  });

  it('outlasts a restart when the keychain entry was not cleared', async () => {
    jest
      .spyOn(adapters.secureStore, 'clear')
      .mockRejectedValueOnce(new Error('E_KEYSTORE_ACCESS_ERROR'));
    await app.signOut().catch(() => {});

    await restartApp();

    expect(app.getSession().status).toBe('signedOut');
  });

  it('hides the shop from the next account', async () => {
    await app.signOut();

    await app.createAccount(OTHER_CREDENTIALS);

    const { shopService } = await app.openAccount();
    expect(await shopService.getShop()).toBeNull();
  });

  it('is not undone by a refresh that finishes later', async () => {
    adapters.server.expireAccessTokens();
    const release = adapters.connection.holdResponses({
      route: 'POST /auth/refresh',
    });
    services.syncService.syncNow();
    await flushBackgroundWork();

    await app.signOut();
    release();
    await flushBackgroundWork();

    expect(await adapters.secureStore.read()).toBeNull();
  });

  it('follows a revoked session and deletes nothing', async () => {
    adapters.server.resetPassword(TEST_CREDENTIALS.email, 'another-password');
    await flushBackgroundWork();

    expect(app.getSession().signOutReason).toBe('expired');
    expect(await listStoredData(adapters, accountId)).toEqual(ALL_DATA);
  });
});

describe('the original of a photo that was never imported', () => {
  it('is removed at the next start', async () => {
    const uri = await writeTestImage(adapters.files);

    await restartApp();
    await flushBackgroundWork();

    expect(await adapters.files.exists(uri)).toBe(false);
  });

  it('is removed with the account', async () => {
    const uri = await writeTestImage(adapters.files);

    await app.deleteAccount();

    expect(await adapters.files.exists(uri)).toBe(false);
  });
});

describe('account deletion', () => {
  it('clears the session and all data of the account', async () => {
    await app.deleteAccount();

    expect(app.getSession().signOutReason).toBe('deleted');
    expect(await adapters.secureStore.read()).toBeNull();
    expect(await listStoredData(adapters, accountId)).toEqual([]);
  });

  it('clears the data on a full disk', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest
      .spyOn(adapters.preferences, 'setItem')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await app.deleteAccount();

    expect(await listStoredData(adapters, accountId)).toEqual([]);
  });

  it('keeps the data of another account on the phone', async () => {
    await app.signOut();
    await app.createAccount(OTHER_CREDENTIALS);
    await seedAccount(app, adapters);

    await app.deleteAccount();

    expect(await listStoredData(adapters, accountId)).toEqual(ALL_DATA);
  });

  it('clears nothing when the server fails', async () => {
    adapters.connection.failRequests({ route: 'DELETE /account', status: 500 });

    await expect(app.deleteAccount()).rejects.toMatchObject({ status: 500 });

    expect(app.getSession().status).toBe('signedIn');
    expect(await listStoredData(adapters, accountId)).toEqual(ALL_DATA);
  });

  it('finishes on a retry after a lost response', async () => {
    // A closed account has no socket, which would report the deletion first.
    await app.closeAccount();
    adapters.connection.dropResponses({ route: 'DELETE /account', count: 1 });
    await expect(app.deleteAccount()).rejects.toMatchObject({
      code: 'network',
    });

    await app.deleteAccount();

    expect(await listStoredData(adapters, accountId)).toEqual([]);
  });

  it('clears a phone that was offline once it reconnects', async () => {
    adapters.network.setOnline(false);
    const otherPhone = await startApp(
      createTestAdapters({ server: adapters.server }),
    );
    await otherPhone.signIn(TEST_CREDENTIALS);
    await otherPhone.deleteAccount();

    adapters.network.setOnline(true);
    await flushBackgroundWork();

    expect(await listStoredData(adapters, accountId)).toEqual([]);
  });

  it.each([
    ['secureStore', 'clear'],
    ['sqlite', 'remove'],
    ['files', 'remove'],
    ['preferences', 'removeItem'],
  ])(
    'finishes at the next start after a crash in %s.%s',
    async (adapterName, method) => {
      const neverSettles = new Promise(() => {});
      jest
        .spyOn(adapters[adapterName], method)
        .mockReturnValueOnce(neverSettles);
      app.deleteAccount();
      await flushBackgroundWork();

      await restartApp();

      expect(app.getSession().status).toBe('signedOut');
      expect(await listStoredData(adapters, accountId)).toEqual([]);
    },
  );
});
