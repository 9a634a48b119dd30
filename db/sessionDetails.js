// A session's details are its record, `openSubtests`, `draftSubtests`, and its results as
// `general`, `structure` and `infiltration`, each null until that subtest is saved.
import { getGeneralResults } from './generalResults';
import { getInfiltrationResults } from './infiltrationResults';
import { parseSessionRow } from './sessions';
import { DRAFT_SUBTESTS, NEWEST_FIRST, OPEN_SUBTESTS } from './sessionSql';
import { IN_JSON_LIST } from './statements';
import { getStructureResults } from './structureResults';

/** Runs the same number of queries for any number of sessions. */
async function querySessionDetails(sql, columnName, values) {
  const rows = await sql.getAllAsync(
    `SELECT *, ${OPEN_SUBTESTS} AS openSubtests, ${DRAFT_SUBTESTS} AS draftSubtests
     FROM sessions WHERE ${columnName} ${IN_JSON_LIST} ${NEWEST_FIRST}`,
    [JSON.stringify(values)],
  );
  const sessionIds = rows.map((row) => row.id);
  const [generalResults, structureResults, infiltrationResults] = await Promise.all([
    getGeneralResults(sql, sessionIds),
    getStructureResults(sql, sessionIds),
    getInfiltrationResults(sql, sessionIds),
  ]);

  return rows.map((row) => ({
    ...parseSessionRow(row),
    openSubtests: JSON.parse(row.openSubtests),
    draftSubtests: JSON.parse(row.draftSubtests),
    general: generalResults.get(row.id) ?? null,
    structure: structureResults.get(row.id) ?? null,
    infiltration: infiltrationResults.get(row.id) ?? null,
  }));
}

/** Returns the details of every session on the given fields, newest first. */
export function listSessionDetails(sql, fieldIds) {
  return querySessionDetails(sql, 'fieldId', fieldIds);
}

/** Returns the details of one session, or null if it does not exist. */
export async function getSessionDetails(sql, sessionId) {
  const [session = null] = await querySessionDetails(sql, 'id', [sessionId]);
  return session;
}
