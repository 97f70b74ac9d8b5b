import { createTestAdapters } from './createTestAdapters';
import { writeTestImage } from './testImages';

describe('sqlite', () => {
  const openNotes = async () => {
    const adapters = createTestAdapters();
    const connection = await adapters.sqlite.open('notes.db');
    await connection.execute('CREATE TABLE notes (body TEXT)');
    return { ...adapters, connection };
  };

  it('runs only the first statement of a string', async () => {
    const { connection } = await openNotes();

    await connection.execute(
      "INSERT INTO notes VALUES ('first'); INSERT INTO notes VALUES ('second')",
    );

    expect(await connection.execute('SELECT * FROM notes')).toEqual([
      { body: 'first' },
    ]);
  });

  it('rejects an undefined parameter', async () => {
    const { connection } = await openNotes();

    await expect(connection.execute('SELECT ?', [undefined])).rejects.toThrow(
      'Cannot bind params[0]',
    );
  });

  it('keeps only committed rows after close and reopen', async () => {
    const { connection, sqlite } = await openNotes();
    await connection.execute("INSERT INTO notes VALUES ('committed')");
    await connection.execute('BEGIN');
    await connection.execute("INSERT INTO notes VALUES ('uncommitted')");

    await connection.close();

    const reopened = await sqlite.open('notes.db');
    expect(await reopened.execute('SELECT * FROM notes')).toEqual([
      { body: 'committed' },
    ]);
  });

  it("hides one connection's rolled-back rows from another", async () => {
    const { connection, sqlite } = await openNotes();
    const otherConnection = await sqlite.open('notes.db');
    await connection.execute('BEGIN');
    await connection.execute("INSERT INTO notes VALUES ('uncommitted')");

    const pendingRows = otherConnection.execute('SELECT * FROM notes');
    await connection.execute('SELECT 1');
    await connection.execute('ROLLBACK');

    expect(await pendingRows).toEqual([]);
  });

  it('rejects a write on a full disk', async () => {
    const { connection, storageFaults } = await openNotes();

    storageFaults.set({ failure: 'writes' });

    await expect(connection.execute('DELETE FROM notes')).rejects.toThrow(
      'disk is full',
    );
  });
});

describe('share', () => {
  it('rejects a file outside the cache directory', async () => {
    const { files, share } = createTestAdapters();
    const uri = `${files.documentDirectoryUri}/quotes.csv`;
    await files.writeText(uri, 'number');

    await expect(share.open({ uri, mimeType: 'text/csv' })).rejects.toThrow(
      'outside the cache directory',
    );
  });
});

describe('images', () => {
  const RESIZE_OPTIONS = { maxSide: 100, format: 'jpg', quality: 80 };

  it.each([
    {
      source: { width: 400, height: 300 },
      expected: { width: 100, height: 75 },
    },
    {
      source: { width: 40, height: 30, format: 'png' },
      expected: { width: 40, height: 30 },
    },
  ])(
    'resizes a width of $source.width to $expected.width',
    async ({ source, expected }) => {
      const { files, images } = createTestAdapters();
      const uri = await writeTestImage(files, source);

      expect(
        await images.saveResized(uri, `${uri}.jpg`, RESIZE_OPTIONS),
      ).toEqual(expected);
    },
  );

  it('rejects a file that is not an image', async () => {
    const { files, images } = createTestAdapters();
    const uri = `${files.cacheDirectoryUri}/photo.jpg`;
    await files.writeText(uri, 'not an image');

    await expect(
      images.saveResized(uri, uri, RESIZE_OPTIONS),
    ).rejects.toThrow();
  });
});
