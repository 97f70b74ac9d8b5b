import { createTaskQueue } from '../utils/createTaskQueue';
import { createAccountServices } from './createAccountServices';

/** Keeps at most one account open. Calls run in order, so a database is never opened twice. */
export const createAccountLifecycle = adapters => {
  const enqueueTask = createTaskQueue();
  let services = null;
  let unsubscribeFromEvents = null;

  const openAccount = ({ account, api }) =>
    enqueueTask(async () => {
      if (!services) {
        services = await createAccountServices({ adapters, api, account });
        // The socket reports revocation and deletion, so it stays open with backup off too.
        unsubscribeFromEvents = api.events.subscribe(() => {});
      }
      return services;
    });

  const closeAccount = () =>
    enqueueTask(async () => {
      if (services) {
        const { close } = services;
        services = null;
        unsubscribeFromEvents();
        await close();
      }
    });

  return { openAccount, closeAccount };
};
