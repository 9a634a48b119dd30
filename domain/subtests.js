/** The subtests, in the order in which they open. */
export const SUBTESTS = ['general', 'structure', 'infiltration'];

/** Returns `subtests` in opening order, without duplicates. */
export function sortSubtests(subtests) {
  return SUBTESTS.filter((subtest) => subtests.includes(subtest));
}

/** Returns the first of `openSubtests` that opens after `subtest`, or undefined. */
export function findNextSubtest(openSubtests, subtest) {
  return SUBTESTS.slice(SUBTESTS.indexOf(subtest) + 1).find((next) => openSubtests.includes(next));
}

/** Returns whether a session's details include a saved result. */
export function hasAnyResult(session) {
  return SUBTESTS.some((subtest) => session[subtest] !== null);
}

/** Returns the latest result, or null, of each subtest in `sessions` (newest first). */
export function collectLatestResults(sessions) {
  const findResult = (subtest) => sessions.find((session) => session[subtest])?.[subtest] ?? null;
  return Object.fromEntries(SUBTESTS.map((subtest) => [subtest, findResult(subtest)]));
}
