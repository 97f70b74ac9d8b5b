import { buildChange, buildLogin, FIRST_PAGE } from './builders';

const toRecord = ({ baseRevision, ...fields }, revision) => ({
  ...fields,
  revision,
});

export const describeSyncContract = getDevice => {
  describe('sync', () => {
    let sync;

    const openAccount = async () =>
      (await getDevice().register(buildLogin())).api.sync;

    const pushChange = async change =>
      (await sync.pushChanges([change])).results[0];

    const listRecords = async () =>
      (await sync.pullRecords(FIRST_PAGE)).records;

    beforeEach(async () => {
      sync = await openAccount();
    });

    it('gives a new account an empty page', async () => {
      expect(await sync.pullRecords(FIRST_PAGE)).toEqual({
        records: [],
        cursor: 0,
        hasMore: false,
        remainingCount: 0,
        latestRevision: 0,
        epoch: 0,
      });
    });

    it('numbers the changes of every kind in one sequence', async () => {
      const changes = [buildChange(), buildChange({ kind: 'rate_set' })];

      const { results } = await sync.pushChanges(changes);

      expect(results).toEqual(
        changes.map(({ kind, id }, index) => ({
          kind,
          id,
          status: 'applied',
          revision: index + 1,
          record: null,
        })),
      );
    });

    it('returns record data unchanged', async () => {
      const change = buildChange({
        schemaVersion: 99,
        data: {
          name: 'B&M 18" 王伟 ₹\n',
          rate: 8.875,
          lines: [{ note: null }],
        },
      });

      await pushChange(change);

      expect(await listRecords()).toEqual([toRecord(change, 1)]);
    });

    it('applies a repeated change once', async () => {
      const change = buildChange();
      await pushChange(change);

      expect(await pushChange(change)).toMatchObject({
        status: 'applied',
        revision: 1,
      });
    });

    it('answers a stale base revision with the stored record', async () => {
      const storedChange = buildChange();
      await pushChange(storedChange);

      const result = await pushChange(buildChange({ id: storedChange.id }));

      expect(result).toMatchObject({
        status: 'conflict',
        revision: 1,
        record: toRecord(storedChange, 1),
      });
    });

    it('applies a change to an unknown record at any base revision', async () => {
      expect(await pushChange(buildChange({ baseRevision: 7 }))).toMatchObject({
        status: 'applied',
      });
    });

    it('lists a tombstone once, at its latest revision', async () => {
      const [first, second] = [buildChange(), buildChange()];
      await sync.pushChanges([first, second]);
      const deletion = buildChange({
        id: first.id,
        baseRevision: 1,
        deleted: true,
      });

      await pushChange(deletion);

      expect(await listRecords()).toEqual([
        toRecord(second, 2),
        toRecord(deletion, 3),
      ]);
    });

    it('pages through the records after a cursor', async () => {
      await sync.pushChanges([buildChange(), buildChange(), buildChange()]);

      const firstPage = await sync.pullRecords({ cursor: 0, limit: 2 });
      const lastPage = await sync.pullRecords({
        cursor: firstPage.cursor,
        limit: 2,
      });

      expect(firstPage).toMatchObject({
        records: [{ revision: 1 }, { revision: 2 }],
        hasMore: true,
        remainingCount: 1,
        latestRevision: 3,
      });
      expect(lastPage).toMatchObject({
        records: [{ revision: 3 }],
        cursor: 3,
        hasMore: false,
        remainingCount: 0,
      });
    });

    it('stores none of a batch of more than 200 changes', async () => {
      const changes = Array.from({ length: 201 }, () => buildChange());

      await expect(sync.pushChanges(changes)).rejects.toMatchObject({
        status: 422,
      });

      expect(await listRecords()).toEqual([]);
    });

    it('stores none of a batch with a record over 512 KB', async () => {
      const oversizedChange = buildChange({
        data: { notes: 'x'.repeat(512 * 1024) },
      });

      await expect(
        sync.pushChanges([buildChange(), oversizedChange]),
      ).rejects.toMatchObject({ status: 413 });

      expect(await listRecords()).toEqual([]);
    });

    it.each([
      ['a kind in camel case', { kind: 'rateSet' }],
      ['an id over 64 characters', { id: 'x'.repeat(65) }],
      ['a null base revision', { baseRevision: null }],
      ['a number as the deleted flag', { deleted: 1 }],
      ['null data', { data: null }],
    ])('answers 422 for %s', async (description, overrides) => {
      await expect(pushChange(buildChange(overrides))).rejects.toMatchObject({
        status: 422,
      });
    });

    it('hides records from another account', async () => {
      await pushChange(buildChange());
      const otherSync = await openAccount();

      expect((await otherSync.pullRecords(FIRST_PAGE)).records).toEqual([]);
    });

    it('keeps a record when another account pushes under its id', async () => {
      const change = buildChange();
      await pushChange(change);
      const otherSync = await openAccount();

      await otherSync.pushChanges([
        buildChange({ id: change.id, baseRevision: 1, deleted: true }),
      ]);

      expect(await listRecords()).toEqual([toRecord(change, 1)]);
    });
  });
};
