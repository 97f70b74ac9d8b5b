import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from '../support/createTestAccount';
import { renderApp } from '../support/renderApp';

const LOGIN_ROUTE = 'POST /auth/login';

let app;

const findHeading = name => screen.findByRole('heading', { name });

const pressButton = async name =>
  app.user.press(await screen.findByRole('button', { name }));

const fillCredentials = async overrides => {
  const { email, password } = { ...TEST_CREDENTIALS, ...overrides };
  await app.user.paste(await screen.findByLabelText('Email'), email);
  await app.user.paste(screen.getByLabelText('Password'), password);
};

const listRequestedRoutes = () =>
  app.adapters.connection.requests.map(({ route }) => route);

beforeEach(async () => {
  app = await renderApp({ start: 'signedOut' });
});

describe('Sign in', () => {
  const signIn = async overrides => {
    await fillCredentials(overrides);
    await pressButton('Sign in');
  };

  beforeEach(() => {
    app.adapters.server.createAccount(TEST_CREDENTIALS);
  });

  it('ignores the case of the email and the spaces around it', async () => {
    await signIn({ email: ' Owner@Example.com ' });

    expect(await findHeading('Set up your shop')).toBeOnTheScreen();
  });

  it('names the empty fields and sends nothing', async () => {
    await pressButton('Sign in');

    expect(await screen.findByText('Enter your email.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(listRequestedRoutes()).toEqual([]);
  });

  it('reports a wrong password until the user types again', async () => {
    await signIn({ password: 'wrong-password' });
    expect(await screen.findByText(/don’t match/)).toBeOnTheScreen();

    await app.user.type(screen.getByLabelText('Password'), '1');

    expect(screen.queryByText(/don’t match/)).not.toBeOnTheScreen();
  });

  it('reveals the password on request', async () => {
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  it('is busy, and ignores the return key, while the server is slow', async () => {
    app.adapters.connection.holdResponses();
    await signIn();

    await act(async () =>
      fireEvent(screen.getByLabelText('Password'), 'submitEditing'),
    );

    expect(await screen.findByRole('button', { busy: true })).toHaveTextContent(
      'Sign in',
    );
    expect(listRequestedRoutes()).toEqual([LOGIN_ROUTE]);
  });

  it('times out after 15 seconds and succeeds on Retry', async () => {
    app.adapters.connection.holdResponses({ route: LOGIN_ROUTE, count: 1 });
    await signIn();

    await app.advanceTime(15000);
    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    await pressButton('Retry');

    expect(await findHeading('Set up your shop')).toBeOnTheScreen();
  });

  it('says "No connection" offline', async () => {
    await act(async () => app.adapters.network.setOnline(false));

    await signIn();

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  it('offers Retry after a server error', async () => {
    app.adapters.connection.failRequests({ status: 500 });

    await signIn();

    expect(await screen.findByText(/server had a problem/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('says how long to wait after too many tries', async () => {
    app.adapters.connection.failRequests({
      status: 429,
      retryAfterSeconds: 250,
    });

    await signIn();

    expect(await screen.findByText(/Wait 5 minutes/)).toBeOnTheScreen();
  });
});

describe('Create account', () => {
  const createAccount = async overrides => {
    await fillCredentials(overrides);
    await pressButton('Create account');
  };

  beforeEach(() => pressButton('Create account'));

  it('says what the server stores', async () => {
    expect(
      await screen.findByText(/your photos.*a backup of your shop/),
    ).toBeOnTheScreen();
  });

  it('leads to Shop Setup', async () => {
    await createAccount();

    expect(await findHeading('Set up your shop')).toBeOnTheScreen();
    expect(app.adapters.server.hasAccount(TEST_CREDENTIALS.email)).toBe(true);
  });

  it.each(['1234567', '🛞🛞🛞🛞'])(
    'refuses the password %s as too short',
    async password => {
      await createAccount({ password });

      expect(
        await screen.findByText('Use at least 8 characters.'),
      ).toBeOnTheScreen();
    },
  );

  it('reports a taken email under its field', async () => {
    app.adapters.server.createAccount(TEST_CREDENTIALS);

    await createAccount();

    expect(await screen.findByHintText(/already has an account/)).toBe(
      screen.getByLabelText('Email'),
    );
  });

  it('shows a field error from the server under its field', async () => {
    app.adapters.connection.failRequests({
      status: 422,
      fieldErrors: [{ field: 'password', message: 'Choose another one.' }],
    });

    await createAccount();

    expect(await screen.findByHintText('Choose another one.')).toBe(
      screen.getByLabelText('Password'),
    );
  });

  it('carries the typed email back to Sign in', async () => {
    await fillCredentials();

    await pressButton('Sign in');

    await findHeading('Sign in to your shop');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      TEST_CREDENTIALS.email,
    );
  });
});

describe('Forgot password', () => {
  beforeEach(async () => {
    await fillCredentials();
    await pressButton('Forgot password?');
  });

  it('sends a link to the email typed on Sign in', async () => {
    app.adapters.server.createAccount(TEST_CREDENTIALS);

    await pressButton('Send reset link');

    expect(await findHeading('Check your email')).toBeOnTheScreen();
    expect(app.adapters.server.resetEmails).toEqual([TEST_CREDENTIALS.email]);
  });

  it('gives the same answer for an unknown email', async () => {
    await pressButton('Send reset link');

    expect(await findHeading('Check your email')).toBeOnTheScreen();
  });

  it('stays on the form when the server is unreachable', async () => {
    app.adapters.connection.setOffline(true);

    await pressButton('Send reset link');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(await findHeading('Reset your password')).toBeOnTheScreen();
  });
});
