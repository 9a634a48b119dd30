import { deleteDraft } from './drafts';
import { insertGeneralResults } from './generalResults';
import { insertInfiltrationResults } from './infiltrationResults';
import { updateSession } from './sessions';
import { deleteSessionRows } from './statements';
import { insertStructureResults } from './structureResults';

// Deleting from `rootTable` cascades to the subtest's other tables.
const RESULT_STORES = {
  general: { rootTable: 'generalResults', insertResults: insertGeneralResults },
  structure: { rootTable: 'profilePhotos', insertResults: insertStructureResults },
  infiltration: { rootTable: 'infiltrationLevels', insertResults: insertInfiltrationResults },
};

/** Stores `results` of one subtest, each with its `sessionId`, instead of any earlier ones. */
export async function replaceResults(sql, subtest, results) {
  const { rootTable, insertResults } = RESULT_STORES[subtest];
  const sessionIds = results.map((result) => result.sessionId);
  await deleteSessionRows(sql, rootTable, sessionIds);
  await insertResults(sql, results);
}

/**
 * Saves a completed subtest: replaces its result, deletes its draft and marks the session as
 * updated. `sessionChanges` holds the subtest's values that are stored on the session.
 */
export async function saveSubtest(sql, { sessionId, subtest, result, sessionChanges = {} }) {
  await replaceResults(sql, subtest, [{ ...result, sessionId }]);
  await deleteDraft(sql, { sessionId, subtest });
  await updateSession(sql, sessionId, sessionChanges);
}

/** Deletes everything entered for a subtest, saved or not. */
export async function deleteSubtest(sql, { sessionId, subtest }) {
  await deleteSessionRows(sql, RESULT_STORES[subtest].rootTable, [sessionId]);
  await deleteDraft(sql, { sessionId, subtest });
  if (subtest === 'structure') {
    await updateSession(sql, sessionId, { earthwormCount: null, spadeTreadCount: null });
  }
}
