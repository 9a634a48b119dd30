import { getDraft } from '../../db/drafts';
import { getField } from '../../db/fields';
import { getLastRingSetup } from '../../db/infiltrationResults';
import { getSessionDetails } from '../../db/sessionDetails';
import { useScreenQuery } from '../../hooks/useScreenQuery';

async function readSubtestData(sql, { sessionId, subtest }) {
  const session = await getSessionDetails(sql, sessionId);
  if (!session) return null;
  return {
    subtest,
    session,
    field: await getField(sql, session.fieldId),
    draft: await getDraft(sql, { sessionId, subtest }),
    lastRingSetup: await getLastRingSetup(sql),
  };
}

export function useSubtestQuery(draftKey) {
  return useScreenQuery(readSubtestData, draftKey, { isSnapshot: true });
}
