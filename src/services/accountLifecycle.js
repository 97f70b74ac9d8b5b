import { createAccountServices } from './createAccountServices';

/** Keeps at most one account open. Calls run in order, so a database is never opened twice. */
export const createAccountLifecycle = adapters => {
  let services = null;
  let unsubscribeFromEvents = null;
  let lastOperation = Promise.resolve();

  const enqueueOperation = operation => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };

  const openAccount = ({ account, api }) =>
    enqueueOperation(async () => {
      if (!services) {
        services = await createAccountServices({ adapters, api, account });
        // The socket reports revocation and deletion, so it stays open with backup off too.
        unsubscribeFromEvents = api.events.subscribe(() => {});
      }
      return services;
    });

  const closeAccount = () =>
    enqueueOperation(async () => {
      if (services) {
        const { close } = services;
        services = null;
        unsubscribeFromEvents();
        await close();
      }
    });

  return { openAccount, closeAccount };
};
