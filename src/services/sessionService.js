import { createAuthenticatedApi, createPublicApi } from '../api';
import { isAccountDeletedError } from '../api/ApiError';
import { createCredentials } from '../api/credentials';
import { signedIn, signedOut } from '../store/sessionSlice';
import { createAccountCleanup } from './accountCleanup';
import { createAccountLifecycle } from './accountLifecycle';
import { createRegistration } from './registration';
import { createSessionStorage } from './sessionStorage';

const logFailure = operationName => error =>
  console.warn(`${operationName} failed`, error);

/** Starts and ends sessions. No other module signs the user in or out. */
export const createSessionService = ({ adapters, store }) => {
  const authApi = createPublicApi(adapters).auth;
  const registerAccount = createRegistration(authApi);
  const storage = createSessionStorage(adapters);
  const cleanup = createAccountCleanup(adapters);
  const lifecycle = createAccountLifecycle(adapters);
  let currentSession = null;

  const endSession = async (session, signOutReason) => {
    if (session !== currentSession) {
      return;
    }
    currentSession = null;
    session.credentials.deactivate();
    store.dispatch(signedOut(signOutReason));
    await Promise.all([storage.clearSession(), lifecycle.closeAccount()]);
  };

  const removeAccount = async session => {
    const { id } = session.account;
    // A full disk prevents the write and must not prevent the removal.
    await cleanup
      .markAccountDeleted(id)
      .catch(logFailure('markAccountDeleted'));
    await endSession(session, 'deleted');
    await cleanup.removeAccountData(id);
  };

  // The response, the socket and every request in flight can each report the deletion.
  const handleAccountDeleted = session => {
    session.removal ??= removeAccount(session).catch(
      logFailure('removeAccount'),
    );
    return session.removal;
  };

  const startSession = ({ account, tokens }) => {
    const session = { account, removal: null };
    session.credentials = createCredentials({
      authApi,
      initialTokens: tokens,
      onTokensRefreshed: refreshedTokens =>
        storage.writeSession({ account, tokens: refreshedTokens }),
      onSessionExpired: () =>
        endSession(session, 'expired').catch(logFailure('endSession')),
      onAccountDeleted: () => handleAccountDeleted(session),
    });
    session.api = createAuthenticatedApi(adapters, session.credentials);
    currentSession = session;
    store.dispatch(signedIn(account));
  };

  const saveAndStartSession = async ({ user, accessToken, refreshToken }) => {
    const storedSession = {
      account: { id: user.id, email: user.email },
      tokens: { accessToken, refreshToken },
    };
    await storage.writeSession(storedSession);
    startSession(storedSession);
  };

  /** Finishes interrupted account removals and gives the session that remains, or null. */
  const loadStoredSession = async () => {
    const deletedIds = await cleanup.listPendingIds();
    const storedSession = await storage.readSession();
    const isDeleted = deletedIds.includes(storedSession?.account.id);
    if (isDeleted) {
      await storage.clearSession();
    }
    for (const accountId of deletedIds) {
      await cleanup
        .removeAccountData(accountId)
        .catch(logFailure('removeAccountData'));
    }
    return isDeleted ? null : storedSession;
  };

  /** Uses no network, so the app opens offline. An unreadable keychain leads to Sign in. */
  const restoreSession = async () => {
    // An interrupted import leaves the original photo, with its location data.
    adapters.files
      .removeTemporaryImages()
      .catch(logFailure('removeTemporaryImages'));
    const storedSession = await loadStoredSession().catch(
      logFailure('loadStoredSession'),
    );
    if (storedSession) {
      startSession(storedSession);
    } else {
      store.dispatch(signedOut());
    }
  };

  /** Keeps the account's data on the device. */
  const signOut = async () => {
    const session = currentSession;
    if (!session) {
      return;
    }
    await endSession(session, null);
    // Signing out works offline; a refresh token that is not revoked expires on the server.
    authApi.logOut(session.credentials.getRefreshToken()).catch(error => {
      if (isAccountDeletedError(error)) {
        handleAccountDeleted(session);
      }
    });
  };

  const deleteAccount = async () => {
    const session = currentSession;
    try {
      await session.api.account.deleteAccount();
    } catch (error) {
      // 410 means that an earlier attempt succeeded and its response was lost.
      if (!isAccountDeletedError(error)) {
        throw error;
      }
    }
    await handleAccountDeleted(session);
  };

  return {
    restoreSession,
    signIn: async login => saveAndStartSession(await authApi.logIn(login)),
    createAccount: async login =>
      saveAndStartSession(await registerAccount(login)),
    requestPasswordReset: authApi.requestPasswordReset,
    signOut,
    deleteAccount,
    openAccount: async () => lifecycle.openAccount(currentSession),
    closeAccount: lifecycle.closeAccount,
  };
};
