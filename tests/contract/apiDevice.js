import { createAuthenticatedApi, createPublicApi } from '../../src/api';
import { createCredentials } from '../../src/api/credentials';

const ignoreSubscription = () => () => {};

/** Wires the app's API client as the session service does, with spies for its callbacks. */
export const createApiDevice = ({ apiUrl, transport, ...overrides }) => {
  const adapters = {
    config: { apiUrl },
    transport,
    network: { isOnline: () => true, subscribe: ignoreSubscription },
    appState: { subscribe: ignoreSubscription },
    ...overrides,
  };
  const { auth } = createPublicApi(adapters);

  const openSession = ({ user, ...tokens }) => {
    const callbacks = {
      onTokensRefreshed: jest.fn(),
      onSessionExpired: jest.fn(),
      onAccountDeleted: jest.fn(),
    };
    const credentials = createCredentials({
      authApi: auth,
      initialTokens: tokens,
      ...callbacks,
    });
    const api = createAuthenticatedApi(adapters, credentials);
    return { api, user, tokens, credentials, ...callbacks };
  };

  return {
    auth,
    openSession,
    register: async login => openSession(await auth.register(login)),
    logIn: async login => openSession(await auth.logIn(login)),
  };
};
