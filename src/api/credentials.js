import { ApiError, isAccountDeletedError } from './ApiError';

/**
 * Holds the tokens of one session. Each sign-in gets its own instance, so a
 * request that outlives its session cannot carry another account's token.
 */
export const createCredentials = ({
  authApi,
  initialTokens,
  onTokensRefreshed,
  onSessionExpired,
  onAccountDeleted,
}) => {
  let tokens = initialTokens;
  let isActive = true;
  let pendingRefresh = null;

  const assertActive = () => {
    if (!isActive) {
      throw new ApiError({ code: 'session_ended' });
    }
  };

  const requestTokens = async () => {
    try {
      return await authApi.refreshTokens(tokens.refreshToken);
    } catch (error) {
      if (error.status === 401) {
        onSessionExpired();
      } else if (isAccountDeletedError(error)) {
        onAccountDeleted();
      }
      throw error;
    }
  };

  const rotateTokens = async () => {
    const { accessToken, refreshToken } = await requestTokens();
    assertActive();
    try {
      await onTokensRefreshed({ accessToken, refreshToken });
      tokens = { accessToken, refreshToken };
    } catch {
      // Using the new refresh token would invalidate the stored one, which the next start needs.
      tokens = { ...tokens, accessToken };
    }
  };

  return {
    isActive: () => isActive,

    getAccessToken: () => {
      assertActive();
      return tokens.accessToken;
    },

    getRefreshToken: () => tokens.refreshToken,

    /** Concurrent callers share one request; a token that was already replaced needs none. */
    refreshTokens: async rejectedAccessToken => {
      assertActive();
      if (!pendingRefresh && rejectedAccessToken === tokens.accessToken) {
        pendingRefresh = rotateTokens().finally(() => {
          pendingRefresh = null;
        });
      }
      await pendingRefresh;
    },

    reportAccountDeleted: onAccountDeleted,

    deactivate: () => {
      isActive = false;
    },
  };
};
