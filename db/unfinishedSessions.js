import { findRunningTimerStart } from '../domain/timer';
import { OPEN_SUBTESTS } from './sessionSql';

/**
 * Returns the sessions that have an open subtest: those with a running timer first, then the most
 * recently changed. `timerStartedAt` is null unless a timer is running.
 */
export async function listUnfinishedSessions(sql) {
  const rows = await sql.getAllAsync(
    `SELECT sessions.id, fieldId, fields.name AS fieldName, date, ${OPEN_SUBTESTS} AS openSubtests,
       (
         SELECT formValues FROM subtestDrafts
         WHERE sessionId = sessions.id AND subtest = 'infiltration'
       ) AS infiltrationDraft
     FROM sessions JOIN fields ON fields.id = fieldId
     WHERE openSubtests != '[]'
     ORDER BY coalesce(
       (SELECT max(updatedAt) FROM subtestDrafts WHERE sessionId = sessions.id),
       sessions.updatedAt
     ) DESC`,
  );
  const sessions = rows.map(({ openSubtests, infiltrationDraft, ...session }) => ({
    ...session,
    openSubtests: JSON.parse(openSubtests),
    timerStartedAt:
      infiltrationDraft && findRunningTimerStart(JSON.parse(infiltrationDraft).levels),
  }));
  return [
    ...sessions.filter((session) => session.timerStartedAt !== null),
    ...sessions.filter((session) => session.timerStartedAt === null),
  ];
}
