import { listSessionDetails } from '../../db/sessionDetails';
import { listSites } from '../../db/sites';
import { useScreenQuery } from '../../hooks/useScreenQuery';

async function readSiteSessions(sql, { fieldId, sessionIds }) {
  const fieldSessions = await listSessionDetails(sql, [fieldId]);
  return fieldSessions.filter((session) => sessionIds.includes(session.id));
}

export function useSitesQuery() {
  return useScreenQuery(listSites);
}

/** Queries the details of a site's sessions, newest first. */
export function useSiteSessionsQuery({ fieldId, sessionIds }) {
  return useScreenQuery(readSiteSessions, { fieldId, sessionIds });
}
