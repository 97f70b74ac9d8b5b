import { HttpError, validateFields } from './HttpError';

const EMAIL_PATTERN = /^\s*[^\s@.]+(\.[^\s@.]+)*@[^\s@.]+(\.[^\s@.]+)+\s*$/;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 1024;

const hasValidLength = (password, minLength) => {
  const { length } = [...password];
  return length >= minLength && length <= MAX_PASSWORD_LENGTH;
};

export const createAccountRoutes = (accountStore, resetEmails) => ({
  'POST /auth/register': ({ body: { email, password } }) => {
    validateFields({
      email: EMAIL_PATTERN.test(email),
      password: hasValidLength(password, MIN_PASSWORD_LENGTH),
    });
    if (accountStore.findAccount(email)) {
      throw new HttpError(409, 'email_taken');
    }
    const account = accountStore.createAccount({ email, password });
    return { status: 201, body: accountStore.startSession(account) };
  },

  'POST /auth/login': ({ body: { email, password } }) => {
    validateFields({
      email: EMAIL_PATTERN.test(email),
      password: hasValidLength(password, 1),
    });
    const account = accountStore.findAccount(email);
    if (account?.password.normalize() !== password.normalize()) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return { status: 200, body: accountStore.startSession(account) };
  },

  'POST /auth/refresh': ({ body }) => ({
    status: 200,
    body: accountStore.refreshSession(body.refreshToken),
  }),

  'POST /auth/logout': ({ body }) => {
    accountStore.endSession(body.refreshToken);
    return { status: 204 };
  },

  'POST /auth/reset': ({ body: { email } }) => {
    validateFields({ email: EMAIL_PATTERN.test(email) });
    const account = accountStore.findAccount(email);
    if (account) {
      resetEmails.push(account.email);
    }
    return { status: 202 };
  },

  'DELETE /account': ({ accessToken }) => {
    accountStore.deleteAccount(accountStore.authenticate(accessToken).account);
    return { status: 204 };
  },
});
