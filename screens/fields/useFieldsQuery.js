import { listFieldSummaries } from '../../db/fieldSummaries';
import { listUnfinishedSessions } from '../../db/unfinishedSessions';
import { useScreenQuery } from '../../hooks/useScreenQuery';

async function readFieldsOverview(sql) {
  return {
    fields: await listFieldSummaries(sql),
    unfinishedSessions: await listUnfinishedSessions(sql),
  };
}

export function useFieldsQuery() {
  return useScreenQuery(readFieldsOverview);
}
