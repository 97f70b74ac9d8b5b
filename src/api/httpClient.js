import axios from 'axios';

import { ApiError, isAccountDeletedError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15000;

const API_MEDIA_TYPE_PATTERN = /^(application\/json|image\/)/;

/**
 * @typedef {object} Credentials
 * @property {() => boolean} isActive
 * @property {() => string} getAccessToken Throws once the session has ended.
 * @property {(rejectedAccessToken: string) => Promise<void>} refreshTokens
 * @property {() => void} reportAccountDeleted
 */

// Android reports axios's own timeout as a network error, so the client aborts requests itself.
const addTimeout = httpAdapter => async request => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), request.timeoutMs);
  try {
    const sendRequest = axios.getAdapter(httpAdapter, request);
    return await sendRequest({ ...request, signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
};

const parseErrorBody = ({ data, config }) => {
  if (config.responseType !== 'arraybuffer') {
    return data ?? {};
  }
  try {
    return JSON.parse(String.fromCharCode(...new Uint8Array(data)));
  } catch {
    return {};
  }
};

const convertError = error => {
  if (axios.isCancel(error)) {
    return new ApiError({ code: 'timeout' });
  }
  if (!axios.isAxiosError(error)) {
    return error;
  }
  const { response } = error;
  if (!response?.status) {
    return new ApiError({ code: 'network' });
  }
  const { code = 'http_error', fieldErrors } = parseErrorBody(response);
  return new ApiError({
    code,
    status: response.status,
    fieldErrors,
    retryAfterSeconds: Number(response.headers['retry-after']) || null,
  });
};

// A proxy's default page must not count as a stored photo, new tokens or a deleted account.
const rejectProxyResponse = response => {
  const { status, headers } = response;
  if (status === 200 && !API_MEDIA_TYPE_PATTERN.test(headers['content-type'])) {
    throw new ApiError({ code: 'network' });
  }
  return response;
};

const createAxiosInstance = ({ config, transport }) =>
  axios.create({
    baseURL: config.apiUrl,
    adapter: addTimeout(transport.httpAdapter),
    timeoutMs: REQUEST_TIMEOUT_MS,
  });

/** Creates a client for the routes that take no access token. It rejects with `ApiError`. */
export const createPublicClient = adapters => {
  const client = createAxiosInstance(adapters);
  client.interceptors.response.use(rejectProxyResponse, error => {
    throw convertError(error);
  });
  return client;
};

/**
 * Creates a client that sends the session's access token and, after a 401,
 * refreshes it and repeats the request once. It rejects with `ApiError`.
 *
 * @param {object} adapters
 * @param {Credentials} credentials
 */
export const createAuthenticatedClient = (adapters, credentials) => {
  const client = createAxiosInstance(adapters);

  client.interceptors.request.use(request => {
    const accessToken = credentials.getAccessToken();
    request.headers.set('Authorization', `Bearer ${accessToken}`);
    return { ...request, accessToken };
  });

  client.interceptors.response.use(rejectProxyResponse, async error => {
    const request = error.config;
    if (error.response?.status === 401 && !request.isRetry) {
      await credentials.refreshTokens(request.accessToken);
      return client.request({ ...request, isRetry: true });
    }
    const apiError = convertError(error);
    if (isAccountDeletedError(apiError)) {
      credentials.reportAccountDeleted();
    }
    throw apiError;
  });

  return client;
};
