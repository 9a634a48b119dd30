import { groupItems } from '../../domain/collections';
import { SUBTESTS } from '../../domain/subtests';
import { InvalidRecordError } from '../errors';
import { processInBatches } from '../progress';
import {
  assembleGeneralResult,
  assembleInfiltrationResult,
  assembleStructureResult,
} from './assembleResults';

const SESSIONS_PER_BATCH = 100;

function assertConsistentLocation(record) {
  const hasLocation = record.locationSource !== 'none';
  if ([record.lat, record.lng].some((coordinate) => (coordinate !== null) !== hasLocation)) {
    throw new InvalidRecordError({ rule: 'inconsistentLocation', section: 'sessions', record });
  }
}

/**
 * Returns the sessions of the validated `sections`, each with `results`: the result of each subtest
 * or null. A subtest that has a result is always among `selectedSubtests`.
 */
export async function assembleSessions(sections, reportProgress) {
  const groupBySession = (records) => groupItems(records, (record) => record.sessionId);
  const generalAnswers = groupBySession(sections['answers.general']);
  const layerAnswers = groupBySession(sections['answers.layer']);
  const levels = groupBySession(sections.infiltration);
  const photos = groupBySession(sections.photos);
  const lines = groupItems(sections.layers, (line) => line.photoId);

  function assembleSession(session) {
    const { id } = session;
    assertConsistentLocation(session);
    const [photo, secondPhoto] = photos.get(id) ?? [];
    if (secondPhoto) {
      throw new InvalidRecordError({ rule: 'duplicate', section: 'photos', record: secondPhoto });
    }
    const results = {
      general: assembleGeneralResult(generalAnswers.get(id)),
      structure: assembleStructureResult(photo, lines.get(photo?.id), layerAnswers.get(id)),
      infiltration: assembleInfiltrationResult(levels.get(id)),
    };
    const selectedSubtests = SUBTESTS.filter(
      (subtest) => results[subtest] || session.selectedSubtests?.includes(subtest),
    );
    return { ...session, selectedSubtests, results };
  }

  const sessions = [];
  const options = { batchSize: SESSIONS_PER_BATCH, reportProgress };
  await processInBatches(sections.sessions, options, (batch) =>
    sessions.push(...batch.map(assembleSession)),
  );
  return sessions;
}
