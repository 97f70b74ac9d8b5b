const isOutcomeUnknown = ({ status }) => status === null || status >= 500;

/**
 * Returns a function that registers `login`. A request whose response was lost may have created
 * the account, so a 409 for its repeat leads to a login.
 */
export const createRegistration = authApi => {
  let unconfirmedEmail = null;

  const logInAfterConflict = (login, conflictError) =>
    authApi.logIn(login).catch(error => {
      throw error.code === 'invalid_credentials' ? conflictError : error;
    });

  return async login => {
    try {
      return await authApi.register(login);
    } catch (error) {
      if (error.code === 'email_taken' && login.email === unconfirmedEmail) {
        return logInAfterConflict(login, error);
      }
      if (isOutcomeUnknown(error)) {
        unconfirmedEmail = login.email;
      }
      throw error;
    }
  };
};
