import { NitroSQLite, open } from 'react-native-nitro-sqlite';

// The library's errors carry no code, only a message.
const NATIVE_ALREADY_OPEN = /NativeNitroSQLiteException.*is already open/;
const FILE_NOT_FOUND = /Database file not found/;

const openConnection = name => {
  try {
    return open({ name });
  } catch (error) {
    if (!NATIVE_ALREADY_OPEN.test(error.message)) {
      throw error;
    }
    // Native connections outlive a JavaScript reload.
    NitroSQLite.native.close(name);
    return open({ name });
  }
};

// `drop` deletes only the main file. Closing after a read deletes a log that a killed app left.
const removeWriteAheadLog = async name => {
  const connection = openConnection(name);
  // An unreadable database must still be dropped.
  await connection.executeAsync('PRAGMA user_version').catch(() => {});
  connection.close();
};

export const sqlite = {
  async open(name) {
    const connection = openConnection(name);

    return {
      async execute(sql, params = []) {
        const { rows } = await connection.executeAsync(sql, params);
        return rows._array;
      },
      async close() {
        connection.close();
      },
    };
  },

  async remove(name) {
    await removeWriteAheadLog(name);
    try {
      NitroSQLite.native.drop(name);
    } catch (error) {
      if (!FILE_NOT_FOUND.test(error.message)) {
        throw error;
      }
    }
  },
};
