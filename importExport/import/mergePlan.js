// Decides what an import writes, from the result of `compareContents`. `shouldUseNewer` is the
// user's choice for the records that the file has in a newer version.
import { sortSubtests, SUBTESTS } from '../../domain/subtests';
import { assignUniqueNames } from '../../domain/uniqueNames';

/** For an action item that has no time of its own, so that any dated version is newer. */
const EARLIEST_TIMESTAMP = new Date(0).toISOString();

function isAccepted({ status }, shouldUseNewer) {
  return status === 'new' || (status === 'newer' && shouldUseNewer);
}

/** Returns `{ record, isNew, nameInFile }` for each field to write, with a unique name. */
export function planFields({ fields, storedFields }, shouldUseNewer) {
  const matches = fields.filter((match) => isAccepted(match, shouldUseNewer));
  const writtenIds = new Set(matches.map(({ record }) => record.id));
  const names = assignUniqueNames(
    matches.map(({ record }) => record.name),
    storedFields.filter(({ id }) => !writtenIds.has(id)).map(({ name }) => name),
  );
  return matches.map(({ record, stored }, index) => ({
    record: { ...record, name: names[index] },
    isNew: !stored,
    nameInFile: record.name,
  }));
}

/** Returns `{ record, isNew }` for each action item to write. */
export function planActionItems({ actionItems }, shouldUseNewer) {
  return actionItems
    .filter((match) => isAccepted(match, shouldUseNewer))
    .map(({ record, stored }) => ({
      record: { ...record, updatedAt: record.updatedAt ?? record.doneAt ?? EARLIEST_TIMESTAMP },
      isNew: !stored,
    }));
}

/** Returns the subtests that a stored session has no result for and the file does. */
export function listGainedSubtests({ record, stored }) {
  if (!stored) return [];
  return SUBTESTS.filter((subtest) => record.results[subtest] && !stored.hasResult[subtest]);
}

/** The structure test's counts are stored on the session, and follow that test's result. */
function pickCounts({ earthwormCount, spadeTreadCount }) {
  return { earthwormCount, spadeTreadCount };
}

function planNewSession({ record: { results, ...record } }) {
  const updatedAt = record.updatedAt ?? record.createdAt;
  return { record: { ...record, updatedAt }, isNew: true, results };
}

/** A photo that was exported without its picture keeps the stored one. */
function keepStoredPicture(structure, storedPhoto) {
  if (structure?.photo.id !== storedPhoto.id) return structure;
  const fileName = structure.photo.fileName ?? storedPhoto.fileName;
  return { ...structure, photo: { ...structure.photo, fileName } };
}

function planReplacedSession({ record: { results, ...record }, stored }) {
  const isStructureKept = stored.hasResult.structure && !results.structure;
  return {
    record: {
      ...record,
      ...pickCounts(isStructureKept ? stored : record),
      selectedSubtests: sortSubtests([...record.selectedSubtests, ...stored.selectedSubtests]),
    },
    isNew: false,
    results: { ...results, structure: keepStoredPicture(results.structure, stored.photo) },
  };
}

function planKeptSession(match) {
  const subtests = listGainedSubtests(match);
  if (subtests.length === 0) return null;

  const { record } = match;
  const { photo, hasResult, ...stored } = match.stored;
  return {
    record: {
      ...stored,
      ...pickCounts(subtests.includes('structure') ? record : stored),
      selectedSubtests: sortSubtests([...subtests, ...stored.selectedSubtests]),
    },
    isNew: false,
    results: Object.fromEntries(subtests.map((subtest) => [subtest, record.results[subtest]])),
  };
}

/** Returns `{ record, isNew, results }` for each session to write, with the results to write. */
export function planSessions({ sessions }, shouldUseNewer) {
  function planSession(match) {
    if (!match.stored) return planNewSession(match);
    return isAccepted(match, shouldUseNewer) ? planReplacedSession(match) : planKeptSession(match);
  }
  return sessions.map(planSession).filter(Boolean);
}
