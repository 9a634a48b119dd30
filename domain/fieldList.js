import { compareNames, createSearchPredicate, getNameKey } from './names';

const NO_RESULT = -1;

function getWorstLayerScore(field) {
  return Math.max(NO_RESULT, ...field.layerScores);
}

function compareWorstFirst(first, second) {
  const getTotalScore = (field) => field.general?.totalScore ?? NO_RESULT;
  return (
    getTotalScore(second) - getTotalScore(first) ||
    getWorstLayerScore(second) - getWorstLayerScore(first)
  );
}

/** Fields that were never tested come first. */
function compareOldestTestFirst(first, second) {
  const [firstDate, secondDate] = [first.lastTestDate ?? '', second.lastTestDate ?? ''];
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}

function compareByName(first, second) {
  return compareNames(first.name, second.name);
}

const COMPARATORS = {
  name: compareByName,
  worstFirst: compareWorstFirst,
  oldestTest: compareOldestTestFirst,
};

export const FIELD_SORT_ORDERS = Object.keys(COMPARATORS);

/** Sorts field summaries by one of `FIELD_SORT_ORDERS`, and equal ones by name. */
export function sortFields(fields, sortOrder) {
  const compareFields = COMPARATORS[sortOrder];
  return [...fields].sort(
    (first, second) => compareFields(first, second) || compareByName(first, second),
  );
}

/** Keeps the fields on `farmName`, or all of them if it is null. */
export function filterFieldsByFarm(fields, farmName) {
  if (farmName === null) return fields;
  const farmKey = getNameKey(farmName);
  return fields.filter((field) => getNameKey(field.farmName) === farmKey);
}

/** Keeps the fields whose name, farm and crop together contain every word of `query`. */
export function searchFields(fields, query) {
  if (query === '') return fields;
  const matchesQuery = createSearchPredicate(query);
  return fields.filter(({ name, farmName, crop }) =>
    matchesQuery(getNameKey([name, farmName, crop].join(' '))),
  );
}
