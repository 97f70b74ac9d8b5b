import { transport } from './transport';

// React Native defines both globals; Jest's Node environment does not.
beforeAll(() => {
  global.XMLHttpRequest = jest.fn();
  global.WebSocket = jest.fn();
});

describe('transport', () => {
  it("names an adapter that axios's React Native build has", () => {
    const axios = require('axios');

    expect(axios.getAdapter(transport.httpAdapter)).toBeInstanceOf(Function);
  });

  it('opens a WebSocket to the URL', () => {
    transport.createWebSocket('wss://api.example.com/events');

    expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/events');
  });
});
