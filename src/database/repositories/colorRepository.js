import { pickFields, upsertRows } from '../rows';

const COLOR_FIELDS = ['id', 'name', 'hex', 'updatedAt'];

export const listSavedColors = sql =>
  sql.execute(
    'SELECT name, hex FROM saved_colors ORDER BY updated_at DESC, name',
  );

export const findSavedColor = async (sql, id) =>
  (await sql.execute('SELECT * FROM saved_colors WHERE id = ?', [id]))[0] ??
  null;

export const saveColors = (sql, colors) =>
  upsertRows(
    sql,
    'saved_colors',
    colors.map(color => pickFields(color, COLOR_FIELDS)),
  );
