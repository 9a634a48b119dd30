import { getLocalDate } from './dates';
import { recommendMeasures } from './recommendations';
import { collectLatestResults, hasAnyResult } from './subtests';

/**
 * Recommends measures from the latest result of each subtest in `sessions` (newest first), leaving
 * out those that are planned or have been done since the latest test.
 */
export function recommendNextMeasures({ field, sessions, actionItems }) {
  const latestSession = sessions.find(hasAnyResult);
  if (!latestSession) return [];

  const excludedMeasureKeys = actionItems
    .filter(
      (item) => !item.done || (item.doneAt && getLocalDate(item.doneAt) >= latestSession.date),
    )
    .map((item) => item.measureKey)
    .filter(Boolean);
  return recommendMeasures({
    session: collectLatestResults(sessions),
    soilType: field.soilType,
    excludedMeasureKeys,
  });
}
