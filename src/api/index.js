import { createAccountApi } from './accountApi';
import { createAuthApi } from './authApi';
import { createEventsApi } from './eventsApi';
import { createHealthApi } from './healthApi';
import { createAuthenticatedClient, createPublicClient } from './httpClient';
import { createPhotosApi } from './photosApi';
import { createSyncApi } from './syncApi';

export const createPublicApi = adapters => ({
  auth: createAuthApi(createPublicClient(adapters)),
});

/**
 * @param {object} adapters
 * @param {import('./httpClient').Credentials} credentials
 */
export const createAuthenticatedApi = (adapters, credentials) => {
  const client = createAuthenticatedClient(adapters, credentials);
  return {
    account: createAccountApi(client),
    health: createHealthApi(client),
    photos: createPhotosApi(client),
    sync: createSyncApi(client),
    events: createEventsApi(adapters, credentials),
  };
};
