import { buildLogin, FIRST_PAGE } from './builders';

export const describeAuthContract = getDevice => {
  describe('register and login', () => {
    it('signs in to the registered account, whatever the case of the email', async () => {
      const login = buildLogin();
      const { user } = await getDevice().register(login);

      const session = await getDevice().logIn({
        ...login,
        email: ` ${login.email.toUpperCase()} `,
      });

      expect(session.user).toEqual({ id: user.id, email: login.email });
    });

    it('answers 409 for a taken email', async () => {
      const login = buildLogin();
      await getDevice().register(login);

      await expect(getDevice().register(login)).rejects.toMatchObject({
        status: 409,
        code: 'email_taken',
      });
    });

    it('accepts one of several concurrent registrations of an email', async () => {
      const login = buildLogin();

      const outcomes = await Promise.allSettled(
        [login, login, login].map(getDevice().register),
      );

      const errors = outcomes.flatMap(({ reason }) => reason ?? []);
      expect(errors.map(({ status }) => status)).toEqual([409, 409]);
    });

    it('names each invalid field in a 422', async () => {
      await expect(
        getDevice().register({ email: 'shop', password: 'short' }),
      ).rejects.toMatchObject({
        status: 422,
        fieldErrors: [
          { field: 'email', message: expect.any(String) },
          { field: 'password', message: expect.any(String) },
        ],
      });
    });

    it.each([
      ['consecutive dots in the email', 'email', 'shop@example..com'],
      ['a password of 1,025 characters', 'password', 'a'.repeat(1025)],
    ])('answers 422 for %s', async (description, field, value) => {
      await expect(
        getDevice().register(buildLogin({ [field]: value })),
      ).rejects.toMatchObject({ status: 422, fieldErrors: [{ field }] });
    });

    it('accepts a password whose accents are encoded differently', async () => {
      const login = buildLogin({ password: 'crème brûlée'.normalize('NFC') });
      await getDevice().register(login);

      await expect(
        getDevice().logIn({
          ...login,
          password: login.password.normalize('NFD'),
        }),
      ).resolves.toHaveProperty('user.email', login.email);
    });

    it('checks a long non-ASCII password to its last character', async () => {
      const login = buildLogin({ password: `${'🛞'.repeat(40)}a` });
      await getDevice().register(login);

      await expect(
        getDevice().logIn({ ...login, password: `${'🛞'.repeat(40)}b` }),
      ).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
    });

    it('refuses an unknown email as it does a wrong password', async () => {
      await expect(getDevice().logIn(buildLogin())).rejects.toMatchObject({
        status: 401,
        code: 'invalid_credentials',
      });
    });

    it('accepts a reset request for an unknown email', async () => {
      await expect(
        getDevice().auth.requestPasswordReset(buildLogin().email),
      ).resolves.toBeUndefined();
    });
  });

  describe('tokens', () => {
    let auth;
    let tokens;

    beforeEach(async () => {
      ({ auth } = getDevice());
      ({ tokens } = await getDevice().register(buildLogin()));
    });

    it('refreshes a refused access token and repeats the request', async () => {
      const session = getDevice().openSession({
        ...tokens,
        accessToken: 'altered',
      });

      const page = await session.api.sync.pullRecords(FIRST_PAGE);

      expect(page.records).toEqual([]);
      expect(session.onTokensRefreshed).toHaveBeenCalledTimes(1);
    });

    it('refuses a refresh token as an access token', async () => {
      const session = getDevice().openSession({
        accessToken: tokens.refreshToken,
        refreshToken: 'altered',
      });

      await expect(
        session.api.sync.pullRecords(FIRST_PAGE),
      ).rejects.toMatchObject({ status: 401 });
    });

    it('refuses an access token as a refresh token', async () => {
      await expect(
        auth.refreshTokens(tokens.accessToken),
      ).rejects.toMatchObject({ status: 401 });
    });

    it('repeats a refresh whose response was lost', async () => {
      await auth.refreshTokens(tokens.refreshToken);

      const { refreshToken } = await auth.refreshTokens(tokens.refreshToken);

      await expect(auth.refreshTokens(refreshToken)).resolves.toHaveProperty(
        'accessToken',
      );
    });

    it('refuses a refresh token once its successor has been used', async () => {
      const successor = await auth.refreshTokens(tokens.refreshToken);
      await auth.refreshTokens(successor.refreshToken);

      await expect(
        auth.refreshTokens(tokens.refreshToken),
      ).rejects.toMatchObject({ status: 401 });
    });

    it('revokes the session when a superseded refresh token is used', async () => {
      const successor = await auth.refreshTokens(tokens.refreshToken);
      const newest = await auth.refreshTokens(successor.refreshToken);

      await auth.refreshTokens(tokens.refreshToken).catch(() => {});

      await expect(
        auth.refreshTokens(newest.refreshToken),
      ).rejects.toMatchObject({ status: 401 });
    });

    it('ends the session on logout', async () => {
      const session = getDevice().openSession(tokens);

      await auth.logOut(tokens.refreshToken);

      await expect(
        session.api.sync.pullRecords(FIRST_PAGE),
      ).rejects.toMatchObject({ status: 401 });
      expect(session.onSessionExpired).toHaveBeenCalledTimes(1);
    });
  });
};
