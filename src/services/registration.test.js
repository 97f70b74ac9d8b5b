import { TEST_CREDENTIALS } from '../../tests/support/createTestAccount';
import { createTestAdapters } from '../../tests/support/createTestAdapters';
import { createServices } from './createServices';

describe('a registration that is repeated after a lost response', () => {
  const loseFirstResponse = async adapters => {
    const services = createServices(adapters);
    adapters.connection.dropResponses({ count: 1 });
    await expect(
      services.sessionService.createAccount(TEST_CREDENTIALS),
    ).rejects.toMatchObject({ code: 'network' });
    return services;
  };

  it('signs in to the account that the first request created', async () => {
    const adapters = createTestAdapters();
    const { sessionService, store } = await loseFirstResponse(adapters);

    await sessionService.createAccount(TEST_CREDENTIALS);

    expect(store.getState().session.status).toBe('signedIn');
  });

  it('reports a taken email if the account has another password', async () => {
    const adapters = createTestAdapters();
    adapters.server.createAccount({ ...TEST_CREDENTIALS, password: 'another' });
    const { sessionService } = await loseFirstResponse(adapters);

    await expect(
      sessionService.createAccount(TEST_CREDENTIALS),
    ).rejects.toMatchObject({ code: 'email_taken' });
  });
});
