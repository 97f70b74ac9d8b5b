import { createTestAdapters } from '../../tests/support/createTestAdapters';
import { openDatabase } from './openDatabase';
import {
  getDeviceSettings,
  saveDeviceSettings,
} from './repositories/deviceSettingRepository';

const NAME = 'test.sqlite';
const SYNCHRONOUS_FULL = 2;

it('rolls back a write whose callback throws', async () => {
  const database = await openDatabase(createTestAdapters().sqlite, NAME);

  const write = database.write(async sql => {
    await saveDeviceSettings(sql, { syncCursor: 7 });
    throw new Error('Callback failed');
  });

  await expect(write).rejects.toThrow('Callback failed');
  expect(await database.read(getDeviceSettings)).toMatchObject({
    syncCursor: 0,
  });
});

it('enforces foreign keys', async () => {
  const database = await openDatabase(createTestAdapters().sqlite, NAME);

  const write = database.write(sql =>
    sql.execute("INSERT INTO sync_notices VALUES ('missing', 'renumbered', 1)"),
  );

  await expect(write).rejects.toThrow('FOREIGN KEY');
});

it('syncs a write-ahead log at every commit', async () => {
  const database = await openDatabase(createTestAdapters().sqlite, NAME);

  const rows = await database.read(sql =>
    sql.execute('SELECT * FROM pragma_journal_mode, pragma_synchronous'),
  );

  expect(rows).toEqual([{ journalMode: 'wal', synchronous: SYNCHRONOUS_FULL }]);
});

it('refuses a database from a newer app version', async () => {
  const { sqlite } = createTestAdapters();
  const database = await openDatabase(sqlite, NAME);
  await database.write(sql => sql.execute('PRAGMA user_version = 999'));
  await database.close();

  await expect(openDatabase(sqlite, NAME)).rejects.toThrow('database_too_new');
});

it('finishes queued writes before it closes', async () => {
  const { sqlite } = createTestAdapters();
  const database = await openDatabase(sqlite, NAME);

  database.write(sql => saveDeviceSettings(sql, { syncCursor: 7 }));
  await database.close();

  const reopened = await openDatabase(sqlite, NAME);
  expect(await reopened.read(getDeviceSettings)).toMatchObject({
    syncCursor: 7,
  });
});
