import { getCurrentTimestamp } from '../domain/dates';

/** Returns the form values of a subtest's draft, or null if it has none. */
export async function getDraft(sql, { sessionId, subtest }) {
  const row = await sql.getFirstAsync(
    'SELECT formValues FROM subtestDrafts WHERE sessionId = ? AND subtest = ?',
    [sessionId, subtest],
  );
  return row && JSON.parse(row.formValues);
}

/** Returns every draft of `subtest` as `{ sessionId, formValues }`, most recently changed first. */
export async function listDrafts(sql, subtest) {
  const rows = await sql.getAllAsync(
    'SELECT sessionId, formValues FROM subtestDrafts WHERE subtest = ? ORDER BY updatedAt DESC',
    [subtest],
  );
  return rows.map((row) => ({ ...row, formValues: JSON.parse(row.formValues) }));
}

export async function saveDraft(sql, { sessionId, subtest, formValues }) {
  await sql.runAsync(
    `INSERT INTO subtestDrafts (sessionId, subtest, formValues, updatedAt) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET formValues = excluded.formValues, updatedAt = excluded.updatedAt`,
    [sessionId, subtest, JSON.stringify(formValues), getCurrentTimestamp()],
  );
}

export async function deleteDraft(sql, { sessionId, subtest }) {
  await sql.runAsync('DELETE FROM subtestDrafts WHERE sessionId = ? AND subtest = ?', [
    sessionId,
    subtest,
  ]);
}
