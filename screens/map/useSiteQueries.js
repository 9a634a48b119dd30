import { listSites, listSiteSessions } from '../../db/sites';
import { useScreenQuery } from '../../hooks/useScreenQuery';

export function useSitesQuery() {
  return useScreenQuery(listSites);
}

export function useSiteSessionsQuery({ fieldId, groupIds }) {
  return useScreenQuery(listSiteSessions, { fieldId, groupIds });
}
