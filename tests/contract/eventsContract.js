import { EventEmitter, on } from 'events';

import { registerTeardown } from '../support/teardown';
import { buildChange, buildLogin } from './builders';

/** Subscribes `session` and returns a function that resolves its next unread event. */
const subscribeToEvents = session => {
  const emitter = new EventEmitter();
  const events = on(emitter, 'event');
  registerTeardown(
    session.api.events.subscribe(event => emitter.emit('event', event)),
  );
  return async () => (await events.next()).value[0];
};

const waitForCall = mockFunction =>
  new Promise(resolve => mockFunction.mockImplementation(resolve));

export const describeEventsContract = getDevice => {
  describe('events', () => {
    let session;
    let secondSession;
    let readNextEvent;
    let firstEvent;

    beforeEach(async () => {
      const login = buildLogin();
      session = await getDevice().register(login);
      secondSession = await getDevice().logIn(login);
      readNextEvent = subscribeToEvents(session);
      firstEvent = await readNextEvent();
    });

    it('starts with a ready event', () => {
      expect(firstEvent).toEqual({ type: 'ready' });
    });

    it('announces the latest revision after a push', async () => {
      await secondSession.api.sync.pushChanges([buildChange(), buildChange()]);

      expect(await readNextEvent()).toEqual({
        type: 'records_changed',
        revision: 2,
      });
    });

    it('does not announce the push of another account', async () => {
      const otherAccount = await getDevice().register(buildLogin());
      await otherAccount.api.sync.pushChanges([buildChange(), buildChange()]);

      await secondSession.api.sync.pushChanges([buildChange()]);

      expect(await readNextEvent()).toMatchObject({ revision: 1 });
    });

    it('does not announce the logout of another session', async () => {
      await getDevice().auth.logOut(secondSession.tokens.refreshToken);

      await session.api.sync.pushChanges([buildChange()]);

      expect(await readNextEvent()).toMatchObject({ type: 'records_changed' });
    });

    it('ends a session that was revoked', async () => {
      const sessionExpired = waitForCall(session.onSessionExpired);

      await getDevice().auth.logOut(session.tokens.refreshToken);

      expect(await readNextEvent()).toEqual({ type: 'session_revoked' });
      await sessionExpired;
    });

    it('reports that the account was deleted', async () => {
      await secondSession.api.account.deleteAccount();

      expect(await readNextEvent()).toEqual({ type: 'account_deleted' });
      expect(session.onAccountDeleted).toHaveBeenCalled();
    });

    it('reports the deletion, not an expiry, to a phone that connects later', async () => {
      await session.api.account.deleteAccount();
      const accountDeleted = waitForCall(secondSession.onAccountDeleted);

      subscribeToEvents(secondSession);
      await accountDeleted;

      expect(secondSession.onSessionExpired).not.toHaveBeenCalled();
    });

    it('reconnects with a refreshed token after a refusal', async () => {
      const staleSession = getDevice().openSession({
        ...secondSession.tokens,
        accessToken: 'altered',
      });

      const readStaleSessionEvent = subscribeToEvents(staleSession);

      expect(await readStaleSessionEvent()).toEqual({ type: 'ready' });
    });
  });
};
