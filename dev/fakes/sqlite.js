import initSqlJs from 'sql.js';

const BEGIN_PATTERN = /^\s*BEGIN\b/i;
const COMMIT_PATTERN = /^\s*(COMMIT|END)\b/i;
const ROLLBACK_PATTERN = /^\s*ROLLBACK\b(?!.*\bTO\b)/i;
const WRITE_PATTERN =
  /\b(INSERT|UPDATE|DELETE|REPLACE\s+INTO|CREATE|ALTER|DROP)\b|user_version\s*=/i;
const BINDABLE_TYPES = ['string', 'number', 'boolean'];

const assertBindable = params =>
  params.forEach((value, index) => {
    if (value !== null && !BINDABLE_TYPES.includes(typeof value)) {
      throw new TypeError(
        `Cannot bind params[${index}] of type ${typeof value}`,
      );
    }
  });

// `prepare` compiles only the first statement of `sql`, as the phone's driver does.
const runStatement = (database, sql, params = []) => {
  assertBindable(params);
  const statement = database.prepare(sql);
  try {
    statement.bind(params);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
};

// `export` reopens the database, which resets this per-connection pragma.
const exportDatabase = database => {
  const [pragma] = runStatement(database, 'PRAGMA foreign_keys');
  const bytes = database.export();
  runStatement(database, `PRAGMA foreign_keys = ${pragma.foreign_keys}`);
  return bytes;
};

const createTransactionLock = owner => {
  const lock = { owner };
  lock.released = new Promise(resolve => {
    lock.release = resolve;
  });
  return lock;
};

/**
 * Real SQLite through sql.js, with each database file kept in `store`. A file
 * is saved on close and, with `savesEachCommit`, before a commit resolves.
 * Connections to one file wait for each other's transactions.
 */
export const createFakeSqlite = ({
  store,
  storageFaults,
  savesEachCommit = false,
  sqlJsOptions,
}) => {
  const openFiles = new Map();

  const loadFile = async name => {
    const { Database } = await initSqlJs(sqlJsOptions);
    const bytes = await store.get(name);
    if (!openFiles.has(name)) {
      openFiles.set(name, {
        name,
        database: new Database(bytes),
        connections: new Set(),
        lock: null,
        hasUnsavedWrites: false,
      });
    }
    return openFiles.get(name);
  };

  const saveFile = async file => {
    if (file.hasUnsavedWrites && !file.lock) {
      file.hasUnsavedWrites = false;
      await store.set(file.name, exportDatabase(file.database));
    }
  };

  const releaseLock = file => {
    file.lock?.release();
    file.lock = null;
  };

  const createConnection = file => {
    const connection = {
      async execute(sql, params) {
        const isWrite = WRITE_PATTERN.test(sql);
        const isRollback = ROLLBACK_PATTERN.test(sql);
        if (!isRollback) {
          await storageFaults.applyFaults({ isWrite });
        }
        while (file.lock && file.lock.owner !== connection) {
          await file.lock.released;
        }
        if (!file.connections.has(connection)) {
          throw new Error(`Database ${file.name} is not open`);
        }

        const rows = runStatement(file.database, sql, params);
        file.hasUnsavedWrites ||= isWrite;
        if (BEGIN_PATTERN.test(sql)) {
          file.lock = createTransactionLock(connection);
        } else if (isRollback || COMMIT_PATTERN.test(sql)) {
          releaseLock(file);
        }
        if (savesEachCommit) {
          await saveFile(file);
        }
        return rows;
      },

      async close() {
        if (!file.connections.delete(connection)) {
          throw new Error(`Database ${file.name} is not open`);
        }
        if (file.lock?.owner === connection) {
          runStatement(file.database, 'ROLLBACK');
          releaseLock(file);
        }
        const pendingSave = saveFile(file);
        if (file.connections.size === 0) {
          openFiles.delete(file.name);
          file.database.close();
        }
        await pendingSave;
      },
    };
    file.connections.add(connection);
    return connection;
  };

  return {
    async open(name) {
      await storageFaults.applyFaults({ isWrite: false });
      return createConnection(await loadFile(name));
    },
    async remove(name) {
      await storageFaults.applyFaults({ isWrite: false });
      if (openFiles.has(name)) {
        throw new Error(`Database ${name} is still open`);
      }
      await store.delete(name);
    },
    listDatabaseNames: async () => [
      ...new Set([...(await store.keys()), ...openFiles.keys()]),
    ],
  };
};
