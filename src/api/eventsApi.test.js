import { createApiDevice } from '../../tests/contract/apiDevice';
import { TEST_CREDENTIALS } from '../../tests/support/createTestAccount';
import { createTestAdapters } from '../../tests/support/createTestAdapters';

const setUp = async () => {
  const { connection, transport, network, appState } = createTestAdapters();
  const createWebSocket = jest.spyOn(transport, 'createWebSocket');
  const { api } = await createApiDevice({
    apiUrl: 'https://api.example.com',
    transport,
    network,
    appState,
  }).register(TEST_CREDENTIALS);
  const eventTypes = [];
  const unsubscribe = api.events.subscribe(({ type }) => eventTypes.push(type));
  await jest.advanceTimersByTimeAsync(0);
  return {
    connection,
    network,
    appState,
    api,
    createWebSocket,
    eventTypes,
    unsubscribe,
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shares one socket, with no token in its URL, between listeners', async () => {
  const { api, createWebSocket } = await setUp();

  api.events.subscribe(() => {});

  expect(createWebSocket.mock.calls).toEqual([
    ['wss://api.example.com/events'],
  ]);
});

it('doubles the delay between failed connections', async () => {
  const { connection, createWebSocket } = await setUp();
  createWebSocket.mockClear();

  connection.setOffline(true);
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(createWebSocket).toHaveBeenCalledTimes(3);
});

it('sends ready again when the server is back', async () => {
  const { connection, eventTypes } = await setUp();

  connection.setOffline(true);
  connection.setOffline(false);
  await jest.advanceTimersByTimeAsync(1000);

  expect(eventTypes).toEqual(['ready', 'ready']);
});

it('opens no socket while the phone is offline', async () => {
  const { network, createWebSocket } = await setUp();

  network.setOnline(false);
  await jest.advanceTimersByTimeAsync(600000);

  expect(createWebSocket).toHaveBeenCalledTimes(1);
});

it('reconnects at once when the phone is back online', async () => {
  const { network, eventTypes } = await setUp();

  network.setOnline(false);
  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(eventTypes).toEqual(['ready', 'ready']);
});

it('replaces the socket on return to the foreground', async () => {
  const { appState, eventTypes } = await setUp();

  appState.setForeground(false);
  appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(600000);

  expect(eventTypes).toEqual(['ready', 'ready']);
});

it('stops reconnecting after the last listener unsubscribes', async () => {
  const { connection, createWebSocket, unsubscribe } = await setUp();
  connection.setOffline(true);
  await jest.advanceTimersByTimeAsync(0);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(600000);

  expect(createWebSocket).toHaveBeenCalledTimes(1);
});
