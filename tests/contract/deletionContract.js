import { buildChange, buildLogin, buildUpload, FIRST_PAGE } from './builders';

const AUTHENTICATED_REQUESTS = {
  'DELETE /account': api => api.account.deleteAccount(),
  'POST /photos': api => api.photos.uploadPhoto(buildUpload()),
  'GET /photos/{id}': api => api.photos.downloadPhoto('photo-1'),
  'DELETE /photos/{id}': api => api.photos.deletePhoto('photo-1'),
  'POST /sync/push': api => api.sync.pushChanges([buildChange()]),
  'GET /sync/pull': api => api.sync.pullRecords(FIRST_PAGE),
};

const ACCOUNT_DELETED = { status: 410, code: 'account_deleted' };

export const describeDeletionContract = getDevice => {
  describe('a deleted account', () => {
    let login;
    let session;

    beforeEach(async () => {
      login = buildLogin();
      session = await getDevice().register(login);
      await session.api.sync.pushChanges([buildChange()]);
      await session.api.account.deleteAccount();
    });

    it.each(Object.entries(AUTHENTICATED_REQUESTS))(
      'gets 410 from %s',
      async (route, sendRequest) => {
        await expect(sendRequest(session.api)).rejects.toMatchObject(
          ACCOUNT_DELETED,
        );

        expect(session.onAccountDeleted).toHaveBeenCalledTimes(1);
      },
    );

    it.each(['refreshTokens', 'logOut'])('gets 410 from %s', async method => {
      await expect(
        getDevice().auth[method](session.tokens.refreshToken),
      ).rejects.toMatchObject(ACCOUNT_DELETED);
    });

    it('can no longer sign in', async () => {
      await expect(getDevice().logIn(login)).rejects.toMatchObject({
        status: 401,
      });
    });

    it('frees its email for a new, empty account', async () => {
      const { api } = await getDevice().register(login);

      expect((await api.sync.pullRecords(FIRST_PAGE)).records).toEqual([]);
    });
  });
};
