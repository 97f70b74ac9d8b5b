import { AxiosError, CanceledError } from 'axios';

const PHOTO_PATH_PATTERN = /^\/photos\/(.+)$/;

const parseRequest = ({ method, url, headers, params = {}, data }) => ({
  route: `${method.toUpperCase()} ${url.replace(
    PHOTO_PATH_PATTERN,
    '/photos/{id}',
  )}`,
  pathId: url.match(PHOTO_PATH_PATTERN)?.[1],
  accessToken: headers.get('Authorization')?.replace('Bearer ', ''),
  params,
  body: typeof data === 'string' ? JSON.parse(data) : data,
});

// Bodies are serialized so that a device never shares an object with the server.
const serializeBody = ({ body, bytes }, responseType) => {
  const text = JSON.stringify(body) ?? '';
  return responseType === 'arraybuffer'
    ? Uint8Array.from(bytes ?? new TextEncoder().encode(text)).buffer
    : text;
};

const rejectOnAbort = signal =>
  new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new CanceledError()));
  });

/** Creates an axios adapter. `sendRequest` gives a response, or null for a network failure. */
export const createHttpAdapter = sendRequest => async config => {
  const result = await Promise.race([
    sendRequest(parseRequest(config)),
    rejectOnAbort(config.signal),
  ]);
  if (!result) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const response = {
    status: result.status,
    headers: {
      ...(result.body && { 'content-type': 'application/json' }),
      ...result.headers,
    },
    data: serializeBody(result, config.responseType),
    config,
  };
  if (!config.validateStatus(response.status)) {
    throw new AxiosError(
      `Request failed with status code ${response.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  }
  return response;
};
