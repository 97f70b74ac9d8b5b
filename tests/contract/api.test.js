import { describeAuthContract } from './authContract';
import { buildLogin } from './builders';
import { startMemoryServer, startRealServer } from './contractServers';
import { describeDeletionContract } from './deletionContract';
import { describeEventsContract } from './eventsContract';
import { describePhotosContract } from './photosContract';
import { describeSyncContract } from './syncContract';

describe.each([
  ['the in-memory server', startMemoryServer],
  ['the real server', startRealServer],
])('%s', (serverName, startServer) => {
  let server;
  const getDevice = () => server.device;

  beforeAll(async () => {
    server = await startServer();
  });

  afterAll(() => server?.stop());

  it('is reported as reachable', async () => {
    const { api } = await getDevice().register(buildLogin());

    expect(await api.health.isServerReachable()).toBe(true);
  });

  describeAuthContract(getDevice);
  describePhotosContract(getDevice);
  describeSyncContract(getDevice);
  describeEventsContract(getDevice);
  describeDeletionContract(getDevice);
});
