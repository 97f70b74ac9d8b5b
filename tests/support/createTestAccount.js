import { seedShop } from '../../dev/seed/seedShop';
import { createAuthenticatedApi, createPublicApi } from '../../src/api';
import { createCredentials } from '../../src/api/credentials';
import { createAccountServices } from '../../src/services/createAccountServices';
import { createTestAdapters } from './createTestAdapters';
import { registerTeardown } from './teardown';

export const TEST_CREDENTIALS = {
  email: 'owner@example.com',
  password: 'powder-coat-123',
};

const authenticate = async (adapters, email) => {
  const authApi = createPublicApi(adapters).auth;
  const login = { ...TEST_CREDENTIALS, email };
  const { user, accessToken, refreshToken } = adapters.server.hasAccount(email)
    ? await authApi.logIn(login)
    : await authApi.register(login);
  const credentials = createCredentials({
    authApi,
    initialTokens: { accessToken, refreshToken },
    onTokensRefreshed: () => {},
    onSessionExpired: () => {},
    onAccountDeleted: () => {},
  });
  return {
    account: { id: user.id, email: user.email },
    api: createAuthenticatedApi(adapters, credentials),
  };
};

/**
 * Opens an account's real services without the screens, and closes them after
 * the test. A new account gets a shop and rates unless `isSetUp` is false. An
 * `email` that the server knows signs in, as a restart or a second phone does.
 */
export const createTestAccount = async ({
  adapters = createTestAdapters(),
  email = TEST_CREDENTIALS.email,
  isSetUp = !adapters.server.hasAccount(email),
  shop,
  rates,
} = {}) => {
  const { account, api } = await authenticate(adapters, email);
  const openServices = await createAccountServices({ adapters, api, account });

  let pendingClose = null;
  const close = () => (pendingClose ??= openServices.close());
  registerTeardown(close);

  if (isSetUp) {
    await seedShop(openServices, { shop, rates });
  }
  return { services: { ...openServices, close }, adapters, api, account };
};
