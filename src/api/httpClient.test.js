import { createMemoryServer } from '../../dev/memoryServer';
import { createApiDevice } from '../../tests/contract/apiDevice';
import { REQUEST_TIMEOUT_MS } from './httpClient';

const LOGIN = { email: 'shop@example.com', password: 'correct horse' };
const PULL = 'GET /sync/pull';
const REFRESH = 'POST /auth/refresh';

const setUp = async () => {
  const server = createMemoryServer();
  const connection = server.createConnection();
  const device = createApiDevice({
    apiUrl: 'https://api.test',
    transport: connection.transport,
  });
  const session = await device.register(LOGIN);
  return {
    server,
    connection,
    device,
    session,
    pullRecords: () => session.api.sync.pullRecords({ cursor: 0, limit: 1 }),
    countRequests: route =>
      connection.requests.filter(request => request.route === route).length,
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('errors', () => {
  it('reports a timeout after 15 seconds without a response', async () => {
    const { connection, pullRecords } = await setUp();
    connection.holdResponses();

    const outcome = pullRecords().catch(error => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: 'timeout', status: null });
  });

  it('accepts a response that arrives just before the timeout', async () => {
    const { connection, pullRecords } = await setUp();
    connection.setDelay(REQUEST_TIMEOUT_MS - 1);

    const page = pullRecords();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect((await page).records).toEqual([]);
  });

  it('allows a photo transfer more than 15 seconds', async () => {
    const { connection, session } = await setUp();
    connection.setDelay(REQUEST_TIMEOUT_MS * 2);

    const outcome = session.api.photos.downloadPhoto('a').catch(error => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS * 2);

    expect((await outcome).status).toBe(404);
  });

  it('reports a network error when the server is unreachable', async () => {
    const { connection, pullRecords } = await setUp();
    connection.setOffline(true);

    await expect(pullRecords()).rejects.toMatchObject({ code: 'network' });
  });

  it('reports a network error for a 200 that is not from the API', async () => {
    const { connection, session } = await setUp();
    connection.interceptRequests();

    await expect(session.api.account.deleteAccount()).rejects.toMatchObject({
      code: 'network',
    });
  });

  it('reads Retry-After from a 429', async () => {
    const { connection, pullRecords } = await setUp();
    connection.failRequests({ status: 429, retryAfterSeconds: 90 });

    await expect(pullRecords()).rejects.toMatchObject({
      retryAfterSeconds: 90,
    });
  });

  it('does not treat a 410 without the account_deleted code as a deletion', async () => {
    const { connection, session, pullRecords } = await setUp();
    connection.failRequests({ status: 410, code: 'gone' });

    await expect(pullRecords()).rejects.toMatchObject({ status: 410 });

    expect(session.onAccountDeleted).not.toHaveBeenCalled();
  });
});

describe('token refresh', () => {
  it('shares one refresh between concurrent 401s', async () => {
    const { server, pullRecords, countRequests } = await setUp();
    server.expireAccessTokens();

    await Promise.all([pullRecords(), pullRecords(), pullRecords()]);

    expect(countRequests(REFRESH)).toBe(1);
  });

  it('does not refresh for a 401 that arrives after the token was replaced', async () => {
    const { server, connection, pullRecords, countRequests } = await setUp();
    server.expireAccessTokens();
    const release = connection.holdResponses({ route: PULL, count: 1 });

    const slowRequest = pullRecords();
    await pullRecords();
    release();
    await slowRequest;

    expect(countRequests(REFRESH)).toBe(1);
  });

  it('repeats a refused request only once and keeps the session', async () => {
    const { connection, session, pullRecords, countRequests } = await setUp();
    connection.failRequests({ route: PULL, status: 401 });

    await expect(pullRecords()).rejects.toMatchObject({ status: 401 });

    expect(countRequests(PULL)).toBe(2);
    expect(session.onSessionExpired).not.toHaveBeenCalled();
  });

  it.each([429, 500, 503])(
    'keeps the session when the refresh route answers %i',
    async status => {
      const { server, connection, session, pullRecords } = await setUp();
      server.expireAccessTokens();
      connection.failRequests({ route: REFRESH, status });

      await expect(pullRecords()).rejects.toMatchObject({ status });

      expect(session.onSessionExpired).not.toHaveBeenCalled();
    },
  );

  it('recovers from a refresh whose response was lost', async () => {
    const { server, connection, pullRecords } = await setUp();
    server.expireAccessTokens();
    connection.dropResponses({ route: REFRESH, count: 1 });

    await expect(pullRecords()).rejects.toMatchObject({ code: 'network' });

    await expect(pullRecords()).resolves.toMatchObject({ records: [] });
  });

  it('keeps its tokens when a proxy answers the refresh with 200', async () => {
    const { server, connection, pullRecords } = await setUp();
    server.expireAccessTokens();
    connection.interceptRequests({ route: REFRESH, count: 1 });
    await pullRecords().catch(() => {});

    await expect(pullRecords()).resolves.toMatchObject({ records: [] });
  });

  it('keeps the stored refresh token valid while new ones cannot be stored', async () => {
    const { server, device, session, pullRecords } = await setUp();
    session.onTokensRefreshed.mockRejectedValue(new Error('E_CRYPTO_FAILED'));
    const forceRefresh = async () => {
      server.expireAccessTokens();
      await pullRecords();
    };

    await forceRefresh();
    await forceRefresh();

    await expect(
      device.auth.refreshTokens(session.tokens.refreshToken),
    ).resolves.toHaveProperty('accessToken');
  });

  it('sends nothing after the session has ended', async () => {
    const { session, pullRecords, countRequests } = await setUp();
    session.credentials.deactivate();

    await expect(pullRecords()).rejects.toMatchObject({
      code: 'session_ended',
    });

    expect(countRequests(PULL)).toBe(0);
  });
});
