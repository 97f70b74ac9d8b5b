import { v4 as createUuid } from 'uuid';

import { HttpError } from './HttpError';

const normalizeEmail = email => email.trim().toLowerCase();

export const createEmptyState = () => ({
  accountsByEmail: new Map(),
  accessGrantsByToken: new Map(),
  refreshGrantsByToken: new Map(),
});

/** Keeps accounts and sessions in `state`, and tracks their open sockets. */
export const createAccountStore = state => {
  const { accountsByEmail, accessGrantsByToken, refreshGrantsByToken } = state;
  const sessionsBySocket = new Map();

  const findAccount = email => accountsByEmail.get(normalizeEmail(email));

  const createAccount = ({ email, password, id = createUuid() }) => {
    const account = {
      id,
      email: normalizeEmail(email),
      password,
      isDeleted: false,
      sessions: [],
      photosById: new Map(),
      recordsByKey: new Map(),
      latestRevision: 0,
      syncEpoch: 0,
    };
    accountsByEmail.set(account.email, account);
    return account;
  };

  const issueTokens = (session, generation) => {
    const accessToken = `access-${createUuid()}`;
    const refreshToken = `refresh-${createUuid()}`;
    session.generation = generation;
    accessGrantsByToken.set(accessToken, { session, isExpired: false });
    refreshGrantsByToken.set(refreshToken, { session, generation });
    const { id, email } = session.account;
    return { accessToken, refreshToken, user: { id, email } };
  };

  const startSession = account => {
    const session = { account, isRevoked: false };
    account.sessions.push(session);
    return issueTokens(session, 0);
  };

  const assertAccountExists = grant => {
    if (grant?.session.account.isDeleted) {
      throw new HttpError(410, 'account_deleted');
    }
  };

  const getValidSession = grant => {
    assertAccountExists(grant);
    if (!grant || grant.isExpired || grant.session.isRevoked) {
      throw new HttpError(401, 'invalid_token');
    }
    return grant.session;
  };

  const closeSockets = (session, type, closeCode) =>
    sessionsBySocket.forEach((socketSession, socket) => {
      if (socketSession === session) {
        socket.sendEvent({ type });
        socket.close(closeCode);
      }
    });

  const revokeSession = session => {
    session.isRevoked = true;
    closeSockets(session, 'session_revoked', 4401);
  };

  // A token stays valid until its successor is used, so a lost response can be retried.
  const refreshSession = refreshToken => {
    const grant = refreshGrantsByToken.get(refreshToken);
    const session = getValidSession(grant);
    if (grant.generation < session.generation - 1) {
      revokeSession(session);
      throw new HttpError(401, 'invalid_token');
    }
    return issueTokens(session, grant.generation + 1);
  };

  return {
    findAccount,
    createAccount,
    startSession,
    refreshSession,

    authenticate: accessToken =>
      getValidSession(accessGrantsByToken.get(accessToken)),

    endSession: refreshToken => {
      const grant = refreshGrantsByToken.get(refreshToken);
      assertAccountExists(grant);
      if (grant) {
        revokeSession(grant.session);
      }
    },

    expireAccessTokens: () =>
      accessGrantsByToken.forEach(grant => {
        grant.isExpired = true;
      }),

    resetPassword: (email, password) => {
      const account = findAccount(email);
      account.password = password;
      account.sessions.forEach(revokeSession);
    },

    deleteAccount: account => {
      account.isDeleted = true;
      accountsByEmail.delete(account.email);
      account.sessions.forEach(session =>
        closeSockets(session, 'account_deleted', 4410),
      );
    },

    addSocket: (socket, session) => sessionsBySocket.set(socket, session),

    removeSocket: socket => sessionsBySocket.delete(socket),

    publishEvent: (account, event) =>
      sessionsBySocket.forEach((session, socket) => {
        if (session.account === account) {
          socket.sendEvent(event);
        }
      }),
  };
};
