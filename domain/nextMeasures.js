import { getLocalDate } from './dates';
import { recommendMeasures } from './recommendations';
import { hasAnyResult } from './subtests';

/**
 * Recommends measures from the latest of `sessions` (newest first) that has a result, leaving out
 * those that are planned or have been done since that test.
 */
export function recommendNextMeasures({ field, sessions, actionItems }) {
  const session = sessions.find(hasAnyResult);
  if (!session) return [];

  const excludedMeasureKeys = actionItems
    .filter((item) => !item.done || (item.doneAt && getLocalDate(item.doneAt) >= session.date))
    .map((item) => item.measureKey)
    .filter(Boolean);
  return recommendMeasures({ session, soilType: field.soilType, excludedMeasureKeys });
}
