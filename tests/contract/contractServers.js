import WebSocket from 'ws';

import { createMemoryServer } from '../../dev/memoryServer';
import { startApiServer } from '../support/apiServer';
import { createApiDevice } from './apiDevice';

export const startMemoryServer = async () => ({
  device: createApiDevice({
    apiUrl: 'https://api.example.com',
    transport: createMemoryServer().createConnection().transport,
  }),
  stop: async () => {},
});

export const startRealServer = async () => {
  const { url, stop } = await startApiServer();
  const transport = {
    httpAdapter: 'http',
    // Unlike a phone's WebSocket, `ws` throws an error event that has no listener.
    createWebSocket: socketUrl =>
      new WebSocket(socketUrl).on('error', () => {}),
  };
  return { device: createApiDevice({ apiUrl: url, transport }), stop };
};
