import {
  createFakePreferences,
  createFakeSecureStore,
} from '../../dev/fakes/keyValueStorage';
import { createSessionStorage } from './sessionStorage';

it('does not let a slow write restore a session that was cleared after it', async () => {
  const secureStore = createFakeSecureStore(new Map());
  const writeSlowly = async text => {
    await new Promise(setImmediate);
    await secureStore.write(text);
  };
  const storage = createSessionStorage({
    secureStore: { ...secureStore, write: writeSlowly },
    preferences: createFakePreferences(new Map()),
  });

  await Promise.all([
    storage.writeSession({ account: { id: 'account-1' } }),
    storage.clearSession(),
  ]);

  expect(await storage.readSession()).toBeNull();
});
