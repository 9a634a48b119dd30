// Every function takes one field's session details, newest first.
import { findPrecedingSession } from './comparison';
import { MAX_REPORT_SESSION_COUNT } from './reportFormat';

/** Returns the ids of as many of the newest sessions as one report holds. */
export function listNewestSessionIds(sessions) {
  return sessions.slice(0, MAX_REPORT_SESSION_COUNT).map((session) => session.id);
}

/**
 * Returns `sessionId` and the id of the session that it is compared with, or the newest sessions'
 * ids if `sessions` does not include `sessionId`.
 */
export function preselectSessionIds(sessions, sessionId) {
  const session = sessions.find(({ id }) => id === sessionId);
  if (!session) return listNewestSessionIds(sessions);
  return [session, findPrecedingSession(sessions, session)].filter(Boolean).map(({ id }) => id);
}
