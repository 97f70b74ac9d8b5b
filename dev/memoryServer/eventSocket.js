const CLOSE_CODE_NORMAL = 1000;
const CLOSE_CODE_OFFSET = 4000;

/** Creates both ends of an /events connection. `client` has the WebSocket interface. */
export const createEventSocket = (accountStore, onClosed) => {
  let session = null;
  let isClosed = false;

  const dispatchEvent = (handlerName, event) =>
    Promise.resolve().then(() => client[handlerName]?.(event));

  const serverEnd = {
    accept: () => dispatchEvent('onopen', {}),

    sendEvent: event =>
      dispatchEvent('onmessage', { data: JSON.stringify(event) }),

    close: code => {
      if (!isClosed) {
        isClosed = true;
        accountStore.removeSocket(serverEnd);
        onClosed(serverEnd);
        dispatchEvent('onclose', { code });
      }
    },
  };

  const client = {
    send: message => {
      if (isClosed || session) {
        return;
      }
      const { accessToken } = JSON.parse(message);
      try {
        session = accountStore.authenticate(accessToken);
      } catch (error) {
        serverEnd.close(CLOSE_CODE_OFFSET + error.response.status);
        return;
      }
      accountStore.addSocket(serverEnd, session);
      serverEnd.sendEvent({ type: 'ready' });
    },

    close: () => serverEnd.close(CLOSE_CODE_NORMAL),
  };

  return { client, serverEnd };
};
