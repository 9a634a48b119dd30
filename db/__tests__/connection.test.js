import { createNodeSqlite } from '../../dev/testing/nodeSqlite';
import { NewerDatabaseError, openConnection } from '../connection';
import { MIGRATIONS } from '../migrations';
import { getSettings, updateSettings } from '../settings';

async function createSwedishDatabase() {
  const openSqlite = createNodeSqlite();
  const database = await openConnection(openSqlite);
  await database.write((sql) => updateSettings(sql, { language: 'sv' }));
  return { openSqlite, database };
}

async function writeThenFail(sql) {
  await updateSettings(sql, { language: 'en' });
  throw new Error('Write failed');
}

test('rolls back a write that fails', async () => {
  const { database } = await createSwedishDatabase();

  await expect(database.write(writeThenFail)).rejects.toThrow('Write failed');

  expect(await database.read(getSettings)).toMatchObject({ language: 'sv' });
});

test('keeps concurrent calls out of a failing transaction', async () => {
  const { database } = await createSwedishDatabase();

  const [, , readOutcome] = await Promise.allSettled([
    database.write(writeThenFail),
    database.write((sql) => updateSettings(sql, { themeMode: 'dark' })),
    database.read(getSettings),
  ]);

  expect(readOutcome.value).toMatchObject({ language: 'sv', themeMode: 'dark' });
});

test('reports the original error when SQLite has rolled back by itself', async () => {
  const { database } = await createSwedishDatabase();
  await database.read((sql) => sql.execAsync('PRAGMA max_page_count = 1'));

  const writePromise = database.write((sql) =>
    updateSettings(sql, { lastExportedAt: 'x'.repeat(1e6) }),
  );

  await expect(writePromise).rejects.toThrow('database or disk is full');
});

test('applies only the migrations that are new', async () => {
  const { openSqlite } = await createSwedishDatabase();

  const database = await openConnection(openSqlite, [
    ...MIGRATIONS,
    "UPDATE settings SET themeMode = 'dark'",
  ]);

  expect(await database.read(getSettings)).toMatchObject({ language: 'sv', themeMode: 'dark' });
});

test('leaves the old data intact when a migration fails', async () => {
  const { openSqlite } = await createSwedishDatabase();
  const brokenMigration = 'DELETE FROM settings; DROP TABLE missingTable';

  await expect(openConnection(openSqlite, [...MIGRATIONS, brokenMigration])).rejects.toThrow(
    'missingTable',
  );

  const database = await openConnection(openSqlite);
  expect(await database.read(getSettings)).toMatchObject({ language: 'sv' });
});

test('refuses a database from a newer version', async () => {
  const { openSqlite } = await createSwedishDatabase();
  await openConnection(openSqlite, [...MIGRATIONS, 'CREATE TABLE newTable (id)']);

  await expect(openConnection(openSqlite)).rejects.toThrow(NewerDatabaseError);
});
