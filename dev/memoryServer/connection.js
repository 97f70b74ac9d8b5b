import { createEventSocket } from './eventSocket';
import { createHttpAdapter } from './httpAdapter';
import { HttpError } from './HttpError';

const CLOSE_CODE_ABNORMAL = 1006;

const sleep = delayMs => new Promise(resolve => setTimeout(resolve, delayMs));

/**
 * Connects one device to the server. A fault applies to its `route`, such as
 * 'POST /photos', or to all routes; and `count` times, or until `clearFaults`.
 */
export const createConnection = ({ accountStore, handleRequest }) => {
  const requests = [];
  const sockets = new Set();
  let faults = [];
  let isOffline = false;
  let delayMs = 0;

  const addFault = (type, { route, count = Infinity }, values = {}) => {
    const fault = { type, route, remainingCount: count, ...values };
    faults.push(fault);
    return fault;
  };

  const consumeFault = (type, route) => {
    const match = faults.find(
      fault =>
        fault.type === type &&
        fault.remainingCount > 0 &&
        (!fault.route || fault.route === route),
    );
    if (match) {
      match.remainingCount -= 1;
    }
    return match;
  };

  const sendRequest = async request => {
    const { route } = request;
    if (delayMs > 0) {
      await sleep(delayMs);
    }
    if (isOffline) {
      return null;
    }
    const response =
      consumeFault('fail', route)?.response ?? (await handleRequest(request));
    requests.push({ route, status: response.status });
    await consumeFault('hold', route)?.released;
    return isOffline || consumeFault('drop', route) ? null : response;
  };

  const createWebSocket = () => {
    const { client, serverEnd } = createEventSocket(accountStore, socket =>
      sockets.delete(socket),
    );
    if (isOffline) {
      serverEnd.close(CLOSE_CODE_ABNORMAL);
    } else {
      sockets.add(serverEnd);
      serverEnd.accept();
    }
    return client;
  };

  return {
    transport: { httpAdapter: createHttpAdapter(sendRequest), createWebSocket },

    /** `{ route, status }` of each request that reached the server. */
    requests,

    setOffline: value => {
      isOffline = value;
      if (isOffline) {
        sockets.forEach(socket => socket.close(CLOSE_CODE_ABNORMAL));
      }
    },

    setDelay: value => {
      delayMs = value;
    },

    /** Responds with `status` without running the route. */
    failRequests: ({ status, code = 'simulated_failure', ...options }) => {
      const { response } = new HttpError(status, code, options);
      addFault('fail', options, { response });
    },

    /** Responds with an empty 200 without running the route, as a misconfigured proxy does. */
    interceptRequests: (options = {}) => {
      addFault('fail', options, { response: { status: 200 } });
    },

    /** Runs the route, then reports a network error. */
    dropResponses: (options = {}) => {
      addFault('drop', options);
    },

    /** Runs the route, then withholds the response until the returned function is called. */
    holdResponses: (options = {}) => {
      let release;
      const released = new Promise(resolve => {
        release = resolve;
      });
      const fault = addFault('hold', options, { released });
      return () => {
        fault.remainingCount = 0;
        release();
      };
    },

    clearFaults: () => {
      faults = [];
    },
  };
};
