import { createEmitter } from '../utils/createEmitter';
import { migrateDatabase } from './migrateDatabase';
import { convertRowKeys, encodeValue } from './rows';

/**
 * Opens and migrates a database. `read` and `write` run their callbacks one at a time, so a
 * callback must use only the `sql` that it receives: a nested call would wait on itself.
 */
export const openDatabase = async (sqlite, name) => {
  const connection = await sqlite.open(name);
  const commits = createEmitter();
  let queueTail = Promise.resolve();
  let isClosed = false;

  const sql = {
    execute: async (text, params = []) =>
      convertRowKeys(await connection.execute(text, params.map(encodeValue))),
  };

  const enqueueTask = task => {
    // The native library finds a connection by name, so late work could reach a reopened database.
    if (isClosed) {
      return Promise.reject(new Error(`Database ${name} is closed`));
    }
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  };

  const runTransaction = async callback => {
    await sql.execute('BEGIN IMMEDIATE');
    try {
      const result = await callback(sql);
      await sql.execute('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and ROLLBACK would hide the cause.
      await sql.execute('ROLLBACK').catch(() => {});
      throw error;
    }
  };

  try {
    await sql.execute('PRAGMA foreign_keys = ON');
    // Without shared memory to allocate, a write-ahead log also opens on a full disk.
    await sql.execute('PRAGMA locking_mode = EXCLUSIVE');
    await migrateDatabase(sql, runTransaction);
    // A commit takes one fsync instead of four. The native build's default for a log takes none.
    await sql.execute('PRAGMA journal_mode = WAL');
    await sql.execute('PRAGMA synchronous = FULL');
  } catch (error) {
    await connection.close();
    throw error;
  }

  return {
    read: callback => enqueueTask(() => callback(sql)),
    write: async callback => {
      const result = await enqueueTask(() => runTransaction(callback));
      commits.emit();
      return result;
    },
    subscribe: commits.subscribe,
    close: async () => {
      if (!isClosed) {
        isClosed = true;
        await queueTail;
        await connection.close();
      }
    },
  };
};
