// Builders for the statements that every repository needs. Table and column names come from the
// repositories' code; values are always bound as parameters.

const ROWS_PER_STATEMENT = 500;

/** Matches a list of values bound as one JSON parameter: `WHERE id ${IN_JSON_LIST}`. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

function buildInsert(tableName, columnNames, rowCount) {
  const columns = columnNames.map((name) => `"${name}"`).join(', ');
  const placeholders = `(${columnNames.map(() => '?').join(', ')})`;
  return `INSERT INTO ${tableName} (${columns}) VALUES ${Array(rowCount).fill(placeholders).join()}`;
}

/** Inserts `rows`, which all have the same keys, in as few statements as possible. */
export async function insertRows(sql, tableName, rows) {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const columnNames = Object.keys(batch[0]);
    const values = batch.flatMap((row) => columnNames.map((name) => row[name]));
    await sql.runAsync(buildInsert(tableName, columnNames, batch.length), values);
  }
}

/** Inserts `row`, or updates the row with its id. Unlike REPLACE, this deletes no child rows. */
export async function upsertRow(sql, tableName, row) {
  const columnNames = Object.keys(row);
  const assignments = columnNames.map((name) => `"${name}" = excluded."${name}"`).join(', ');
  await sql.runAsync(
    `${buildInsert(tableName, columnNames, 1)} ON CONFLICT (id) DO UPDATE SET ${assignments}`,
    Object.values(row),
  );
}

export async function updateRow(sql, tableName, id, changes) {
  const assignments = Object.keys(changes).map((name) => `"${name}" = ?`);
  await sql.runAsync(`UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

/** Deletes the rows of `tableName` that belong to the given sessions. */
export async function deleteSessionRows(sql, tableName, sessionIds) {
  await sql.runAsync(`DELETE FROM ${tableName} WHERE sessionId ${IN_JSON_LIST}`, [
    JSON.stringify(sessionIds),
  ]);
}
