import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createTestAccount,
  TEST_CREDENTIALS,
} from '../support/createTestAccount';
import { createTestAdapters } from '../support/createTestAdapters';
import { renderApp } from '../support/renderApp';
import { seedPhotoQuote } from '../support/seedPhotoQuote';

const { email } = TEST_CREDENTIALS;

let app;

const findHeading = name => screen.findByRole('heading', { name });

// A dialog's button comes after the screen's button of the same name.
const pressButton = async name =>
  app.user.press((await screen.findAllByRole('button', { name })).at(-1));

const findSettingsTab = () => screen.findByRole('tab', { name: 'Settings' });

const listDatabaseNames = () => app.adapters.sqlite.listDatabaseNames();

beforeEach(async () => {
  app = await renderApp();
  await app.user.press(await findSettingsTab());
  await screen.findByText('Backed up just now');
});

describe('the session', () => {
  it('opens the shop after a restart offline', async () => {
    await act(async () => app.adapters.network.setOnline(false));

    await app.restartApp();

    expect(await findSettingsTab()).toBeOnTheScreen();
  });

  it('offers Retry when the database does not open', async () => {
    jest
      .spyOn(app.adapters.sqlite, 'open')
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await app.restartApp();
    await findHeading('Your shop didn’t open');

    await pressButton('Retry');

    expect(await findSettingsTab()).toBeOnTheScreen();
  });

  it('survives a server error during a token refresh', async () => {
    const { connection, server } = app.adapters;
    const refreshFailure = { route: 'POST /auth/refresh', status: 503 };
    server.expireAccessTokens();
    connection.failRequests(refreshFailure);

    await app.restartApp();
    await waitFor(() =>
      expect(connection.requests).toContainEqual(refreshFailure),
    );

    expect(await findSettingsTab()).toBeOnTheScreen();
  });

  it('ends after a password reset, with the email filled in', async () => {
    await act(async () =>
      app.adapters.server.resetPassword(email, 'another-password'),
    );

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });
});

describe('Sign out', () => {
  it('returns to Sign in after a confirmation and keeps the data', async () => {
    await pressButton('Sign out');
    await findHeading('Sign out?');

    await pressButton('Sign out');

    expect(await findHeading('Sign in to your shop')).toBeOnTheScreen();
    expect(await listDatabaseNames()).toHaveLength(1);
  });

  it('says how many changes and photos are waiting', async () => {
    await act(async () => {
      app.adapters.network.setOnline(false);
      await seedPhotoQuote(app.services, app.adapters, { lineItems: [] });
    });

    await pressButton('Sign out');

    expect(
      await findHeading('2 changes and 1 photo waiting'),
    ).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  const confirmDeletion = async () => {
    await pressButton('Delete account and data');
    await pressButton('Delete forever');
  };

  const expectPhoneCleared = async () => {
    expect(await screen.findByText(/have been deleted/)).toBeOnTheScreen();
    await waitFor(async () => expect(await listDatabaseNames()).toEqual([]));
  };

  beforeEach(async () => {
    await pressButton('Delete account and data');
    await findHeading('On our server');
  });

  it('removes the account from the server and the phone', async () => {
    await confirmDeletion();

    await expectPhoneCleared();
    expect(app.adapters.server.hasAccount(email)).toBe(false);
  });

  it('keeps the account when the confirmation is declined', async () => {
    await pressButton('Delete account and data');

    await pressButton('Keep my account');
    await app.advanceTime(1000);

    expect(app.adapters.server.hasAccount(email)).toBe(true);
  });

  it('clears nothing on a failure, and finishes on Retry', async () => {
    app.adapters.connection.failRequests({
      route: 'DELETE /account',
      status: 500,
      count: 1,
    });
    await confirmDeletion();
    await screen.findByText('Nothing was erased from this phone');
    expect(await listDatabaseNames()).toHaveLength(1);

    await pressButton('Retry');

    await expectPhoneCleared();
  });

  it('clears this phone when another phone deletes the account', async () => {
    await act(async () => {
      const { api } = await createTestAccount({
        adapters: createTestAdapters({ server: app.adapters.server }),
      });
      await api.account.deleteAccount();
    });

    await expectPhoneCleared();
  });
});
