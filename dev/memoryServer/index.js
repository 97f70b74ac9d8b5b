import { createAccountRoutes } from './accountRoutes';
import { createAccountStore, createEmptyState } from './accountStore';
import { createConnection } from './connection';
import { HttpError } from './HttpError';
import { createPhotoRoutes } from './photoRoutes';
import { createSyncRoutes } from './syncRoutes';

/** Creates an in-memory stand-in for the API. tests/contract holds it to the real server's behavior. */
export const createMemoryServer = ({ state = createEmptyState() } = {}) => {
  const accountStore = createAccountStore(state);
  const resetEmails = [];
  const handlersByRoute = {
    'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
    ...createAccountRoutes(accountStore, resetEmails),
    ...createPhotoRoutes(accountStore),
    ...createSyncRoutes(accountStore),
  };

  const handleRequest = async request => {
    try {
      return await handlersByRoute[request.route](request);
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  };

  return {
    createConnection: () => createConnection({ accountStore, handleRequest }),

    /** Gives a structured-cloneable value to pass as `state` to a later instance. */
    getState: () => state,

    createAccount: login => {
      const { id, email } = accountStore.createAccount(login);
      return { id, email };
    },
    hasAccount: email => Boolean(accountStore.findAccount(email)),
    listPhotos: email => [
      ...(accountStore.findAccount(email)?.photosById.values() ?? []),
    ],
    listRecords: email => [
      ...(accountStore.findAccount(email)?.recordsByKey.values() ?? []),
    ],
    expireAccessTokens: accountStore.expireAccessTokens,
    resetPassword: accountStore.resetPassword,

    /** The addresses that were sent a reset link. */
    resetEmails,
  };
};
