import { createStore } from '../store';
import { createSessionService } from './sessionService';

/** Creates the services that exist without a signed-in account. */
export const createServices = adapters => {
  const store = createStore();
  const sessionService = createSessionService({ adapters, store });
  return { adapters, store, sessionService };
};
