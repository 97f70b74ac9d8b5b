// SQLite accepts 32,766 parameters a statement; the widest table has fewer than 50 columns.
const ROWS_PER_STATEMENT = 200;

const toCamelCase = name =>
  name.replace(/_(.)/g, (match, letter) => letter.toUpperCase());
const toSnakeCase = name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/** SQL for `column IN ${ID_LIST}`, whose one parameter is an array. */
export const ID_LIST = '(SELECT value FROM json_each(?))';

/** Booleans bind as 0 or 1, and arrays and objects as JSON. */
export const encodeValue = value => {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return typeof value === 'object' && value !== null
    ? JSON.stringify(value)
    : value;
};

export const convertRowKeys = rows => {
  const columns = Object.keys(rows[0] ?? {}).map(column => [
    column,
    toCamelCase(column),
  ]);
  return rows.map(row => {
    const converted = {};
    for (const [column, key] of columns) {
      converted[key] = row[column];
    }
    return converted;
  });
};

export const pickFields = (object, fields) => {
  const picked = {};
  for (const field of fields) {
    picked[field] = object[field] ?? null;
  }
  return picked;
};

const writeRows = async (sql, table, rows, buildConflictClause) => {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    const keys = Object.keys(chunk[0]);
    const columns = keys.map(toSnakeCase);
    const placeholders = `(${keys.map(() => '?').join()})`;
    await sql.execute(
      `INSERT INTO ${table} (${columns.join()})
       VALUES ${chunk.map(() => placeholders).join()} ${buildConflictClause(
        columns,
      )}`,
      chunk.flatMap(row => keys.map(key => row[key])),
    );
  }
};

/**
 * Inserts `rows`, whose camelCase keys name the columns, and updates those that already exist.
 * The update leaves out `id`: assigning it makes SQLite search every table that refers to the row.
 */
export const upsertRows = (sql, table, rows) =>
  writeRows(
    sql,
    table,
    rows,
    columns =>
      `ON CONFLICT DO UPDATE SET ${columns
        .filter(column => column !== 'id')
        .map(column => `${column} = excluded.${column}`)
        .join()}`,
  );

export const insertMissingRows = (sql, table, rows) =>
  writeRows(sql, table, rows, () => 'ON CONFLICT DO NOTHING');

/** Joins `[sqlText, ...params]` conditions with AND, skipping falsy entries. */
export const buildWhereClause = conditions => {
  const activeConditions = conditions.filter(Boolean);
  return {
    where: activeConditions.map(([text]) => text).join(' AND '),
    params: activeConditions.flatMap(([, ...params]) => params),
  };
};
