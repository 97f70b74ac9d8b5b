import axios from 'axios';

import { createMemoryServer } from '../memoryServer';

const STATE_KEY = 'state';

/** Reaches the in-memory server, whose state is saved after every request. */
export const createMemoryTransport = async ({ settings, store }) => {
  const server = createMemoryServer({ state: await store.get(STATE_KEY) });
  const connection = server.createConnection();

  const applySettings = values => {
    connection.setOffline(!values.isOnline || !values.isServerReachable);
    connection.setDelay(values.serverDelayMs);
    connection.clearFaults();
    if (values.serverStatus !== null) {
      connection.failRequests({ status: values.serverStatus });
    }
  };
  applySettings(settings.get());
  settings.subscribe(applySettings);

  return {
    ...connection.transport,
    httpAdapter: config =>
      connection.transport
        .httpAdapter(config)
        .finally(() => store.set(STATE_KEY, server.getState())),
  };
};

/** Fails each request and new socket of `transport` while `isOnline()` is false. */
export const failWhileOffline = (transport, isOnline) => {
  const offlineConnection = createMemoryServer().createConnection();
  offlineConnection.setOffline(true);
  const getTransport = () =>
    isOnline() ? transport : offlineConnection.transport;

  return {
    httpAdapter: config => getTransport().httpAdapter(config),
    createWebSocket: url => getTransport().createWebSocket(url),
  };
};

/** Reaches the real server, except while the simulated phone is offline. */
export const createNetworkTransport = settings => {
  const createWebSocket = url => {
    const socket = new WebSocket(url);
    const unsubscribe = settings.subscribe(({ isOnline }) => {
      if (!isOnline) {
        socket.close();
      }
    });
    socket.addEventListener('close', unsubscribe);
    return socket;
  };

  return failWhileOffline(
    { httpAdapter: axios.getAdapter('xhr'), createWebSocket },
    () => settings.get().isOnline,
  );
};
