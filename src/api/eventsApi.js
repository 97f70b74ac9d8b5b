import { getBackoffDelayMs } from '../utils/backoff';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const CLOSE_CODE_ACCOUNT_DELETED = 4410;
const RECONNECT_BACKOFF = { initialDelayMs: 1000, maxDelayMs: 60000 };

/**
 * Keeps one WebSocket open while there are listeners. Events sent while it is
 * closed are lost, so listeners catch up on each `ready` event.
 *
 * @param {object} adapters
 * @param {import('./httpClient').Credentials} credentials
 */
export const createEventsApi = (adapters, credentials) => {
  const { config, transport, network, appState } = adapters;
  const url = `${config.apiUrl.replace(/^http/, 'ws')}/events`;
  const listeners = new Set();
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;
  let unsubscribeFunctions = [];

  const disconnect = () => {
    clearTimeout(reconnectTimer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  };

  const handleMessage = ({ data }) => {
    const event = JSON.parse(data);
    if (event.type === 'ready') {
      failureCount = 0;
    }
    if (event.type === 'account_deleted') {
      credentials.reportAccountDeleted();
    }
    listeners.forEach(listener => listener(event));
  };

  const handleClose = (closeCode, accessToken) => {
    socket = null;
    if (closeCode === CLOSE_CODE_ACCOUNT_DELETED) {
      credentials.reportAccountDeleted();
      return;
    }
    if (closeCode === CLOSE_CODE_UNAUTHORIZED) {
      // A refused refresh ends the session. Any other failure repeats on the next connection.
      credentials.refreshTokens(accessToken).catch(() => {});
    }
    failureCount += 1;
    reconnectTimer = setTimeout(
      connect,
      getBackoffDelayMs(failureCount, RECONNECT_BACKOFF),
    );
  };

  function connect() {
    disconnect();
    if (!network.isOnline() || !credentials.isActive()) {
      return;
    }
    const accessToken = credentials.getAccessToken();
    socket = transport.createWebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => handleClose(code, accessToken);
  }

  const startListening = () => {
    // A socket can die without a close event on a network change or in the background.
    unsubscribeFunctions = [
      network.subscribe(connect),
      appState.subscribe(isForeground => isForeground && connect()),
    ];
    connect();
  };

  const stopListening = () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    disconnect();
  };

  return {
    /** Calls `listener({ type })` for each server event and returns an unsubscribe function. */
    subscribe: listener => {
      listeners.add(listener);
      if (listeners.size === 1) {
        startListening();
      }
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          stopListening();
        }
      };
    },
  };
};
