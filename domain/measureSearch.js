import { MEASURE_GROUPS, MEASURES } from '../content/measures';
import { createSearchPredicate } from './names';

function getSearchKey(measure, group, language) {
  const texts = [group.title, measure.title, measure.summary, measure.body, measure.why];
  return texts
    .map((text) => text[language])
    .join(' ')
    .toLowerCase();
}

/** Returns `{ group, measures }` for each group with a match. `groupKey` null searches all. */
export function searchMeasures({ searchText, groupKey, language }) {
  const matchesQuery = createSearchPredicate(searchText);
  return MEASURE_GROUPS.filter((group) => groupKey === null || group.key === groupKey)
    .map((group) => ({
      group,
      measures: MEASURES.filter(
        (measure) =>
          measure.group === group.key && matchesQuery(getSearchKey(measure, group, language)),
      ),
    }))
    .filter(({ measures }) => measures.length > 0);
}
