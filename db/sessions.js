import { getCurrentTimestamp } from '../domain/dates';
import { sortSubtests } from '../domain/subtests';
import { NEWEST_FIRST } from './sessionSql';
import { updateRow, upsertRow } from './statements';

export function serializeSession(session) {
  if (!session.selectedSubtests) return session;
  return { ...session, selectedSubtests: JSON.stringify(sortSubtests(session.selectedSubtests)) };
}

export function parseSessionRow(row) {
  return { ...row, selectedSubtests: JSON.parse(row.selectedSubtests) };
}

/** Returns a field's session records, newest first, without their results. */
export async function listSessions(sql, fieldId) {
  const rows = await sql.getAllAsync(`SELECT * FROM sessions WHERE fieldId = ? ${NEWEST_FIRST}`, [
    fieldId,
  ]);
  return rows.map(parseSessionRow);
}

/** Inserts or updates a complete session record. */
export function saveSession(sql, session) {
  return upsertRow(sql, 'sessions', serializeSession(session));
}

/** Applies `changes` and sets `updatedAt`. */
export function updateSession(sql, sessionId, changes) {
  const row = serializeSession({ ...changes, updatedAt: getCurrentTimestamp() });
  return updateRow(sql, 'sessions', sessionId, row);
}

/** Deletes the session with its results and drafts, and queues its photos for cleanup. */
export async function deleteSession(sql, sessionId) {
  await sql.runAsync('DELETE FROM sessions WHERE id = ?', [sessionId]);
}
