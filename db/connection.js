import { Mutex } from 'async-mutex';
import { MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
`;

export class NewerDatabaseError extends Error {
  name = 'NewerDatabaseError';
}

/**
 * expo-sqlite's own helpers do not fit: the exclusive one runs without foreign keys, and the other
 * replaces the original error when SQLite has already rolled back, as it does on a full disk.
 */
async function runTransaction(sql, callback) {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await callback(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    if (await sql.isInTransactionAsync()) await sql.execAsync('ROLLBACK');
    throw error;
  }
}

async function migrateSchema(sql, migrations) {
  const { user_version: version } = await sql.getFirstAsync('PRAGMA user_version');
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${migrations.length}, got ${version}`,
    );
  }
  await runTransaction(sql, async () => {
    for (const migration of migrations.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

/**
 * Opens and migrates the database. The result's `read` and `write` each run a callback with the
 * SQLite handle, one callback at a time, in call order; `write` wraps it in a transaction.
 * A callback must not call `read` or `write` itself: it would wait for its own lock.
 *
 * @param {() => Promise<object>} openSqlite Returns a handle with expo-sqlite's async methods.
 */
export async function openConnection(openSqlite, migrations = MIGRATIONS) {
  const sql = await openSqlite();
  try {
    await sql.execAsync(CONNECTION_PRAGMAS);
    await migrateSchema(sql, migrations);
  } catch (error) {
    await sql.closeAsync();
    throw error;
  }

  const mutex = new Mutex();
  return {
    read: (callback) => mutex.runExclusive(() => callback(sql)),
    write: (callback) => mutex.runExclusive(() => runTransaction(sql, callback)),
  };
}
