export const transport = {
  // React Native's XMLHttpRequest streams { uri } form parts from disk.
  httpAdapter: 'xhr',
  createWebSocket: url => new WebSocket(url),
};
