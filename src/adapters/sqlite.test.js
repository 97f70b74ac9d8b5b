import { NitroSQLite } from 'react-native-nitro-sqlite';

import { sqlite } from './sqlite';

// The library's JavaScript runs for real. Both platforms share the C++ object below.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      open: jest.fn(),
      close: jest.fn(),
      drop: jest.fn(),
      executeAsync: jest.fn(),
    }),
  },
}));

const { native } = NitroSQLite;
const NAME = 'shop.db';

const failOnce = (method, type, message) =>
  method.mockImplementationOnce(() => {
    throw new Error(`[NativeNitroSQLiteException][${type}] ${message}`);
  });

beforeEach(() => Object.values(native).forEach(method => method.mockReset()));

describe('an open sqlite connection', () => {
  let connection;

  beforeEach(async () => {
    connection = await sqlite.open(NAME);
    native.executeAsync.mockResolvedValue({
      results: [],
      rowsAffected: 1,
      insertId: 7,
    });
  });
  afterEach(() => connection.close());

  it('gives the rows of a query as an array', async () => {
    native.executeAsync.mockResolvedValue({
      results: [{ id: 1 }, { id: 2 }],
      rowsAffected: 0,
    });

    expect(await connection.execute('SELECT id FROM quotes')).toEqual([
      { id: 1 },
      { id: 2 },
    ]);
  });

  it('gives no rows for a write', async () => {
    expect(await connection.execute('DELETE FROM quotes')).toEqual([]);
  });

  it('binds the parameters', async () => {
    await connection.execute('SELECT ?, ?', [1, null]);

    expect(native.executeAsync).toHaveBeenCalledWith(NAME, 'SELECT ?, ?', [
      1,
      null,
    ]);
  });

  it('rejects with the message from SQLite', async () => {
    failOnce(
      native.executeAsync,
      'SqlExecutionError',
      'database or disk is full',
    );

    await expect(connection.execute('COMMIT')).rejects.toThrow('disk is full');
  });

  it('is not closed by a second open of the same name', async () => {
    await expect(sqlite.open(NAME)).rejects.toThrow('already open');

    expect(native.close).not.toHaveBeenCalled();
  });
});

describe('sqlite.open', () => {
  it('closes a native connection that survived a JavaScript reload', async () => {
    failOnce(
      native.open,
      'DatabaseCannotBeOpened',
      `Database ${NAME} is already open. There is already a connection to the database.`,
    );

    const connection = await sqlite.open(NAME);

    expect(native.close).toHaveBeenCalledWith(NAME);
    await connection.close();
  });

  it('rejects when the file cannot be opened', async () => {
    failOnce(
      native.open,
      'DatabaseCannotBeOpened',
      'unable to open database file',
    );

    await expect(sqlite.open(NAME)).rejects.toThrow('unable to open');
  });
});

describe('sqlite.remove', () => {
  it('deletes the database', async () => {
    await sqlite.remove(NAME);

    expect(native.drop).toHaveBeenCalledWith(NAME);
  });

  it('reads and closes the database first, which deletes its write-ahead log', async () => {
    const methodNames = [];
    Object.entries(native).forEach(([methodName, method]) =>
      method.mockImplementation(() => methodNames.push(methodName)),
    );

    await sqlite.remove(NAME);

    expect(methodNames).toEqual(['open', 'executeAsync', 'close', 'drop']);
  });

  it('deletes a database that cannot be read', async () => {
    failOnce(
      native.executeAsync,
      'SqlExecutionError',
      'file is not a database',
    );

    await sqlite.remove(NAME);

    expect(native.drop).toHaveBeenCalledWith(NAME);
  });

  it('accepts a missing database', async () => {
    failOnce(
      native.drop,
      'SqlExecutionError',
      `Database file not found: /files/${NAME}`,
    );

    await expect(sqlite.remove(NAME)).resolves.toBeUndefined();
  });

  it('passes on any other failure', async () => {
    failOnce(native.drop, 'UnknownError', 'Permission denied');

    await expect(sqlite.remove(NAME)).rejects.toThrow('Permission denied');
  });
});
