import { UserError } from '../domain/errors';
import initialSchema from './migrations/001_initialSchema';

// Append only: the format version of a database is the number of migrations applied to it.
const MIGRATIONS = [initialSchema];

export const migrateDatabase = async (sql, runTransaction) => {
  const [{ userVersion }] = await sql.execute('PRAGMA user_version');
  if (userVersion > MIGRATIONS.length) {
    throw new UserError('rules:database_too_new', { userVersion });
  }
  if (userVersion === MIGRATIONS.length) {
    return;
  }
  await runTransaction(async () => {
    for (const statement of MIGRATIONS.slice(userVersion).flat()) {
      await sql.execute(statement);
    }
    await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
};
