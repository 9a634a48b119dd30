import { MAX_LAYER_SCORE } from './layerScore';
import { compareNames, createSearchPredicate, getNameKey } from './names';
import { MAX_GENERAL_SCORE } from './verdict';

const NO_RESULT = -1;

/** Returns the worst layer's position on its scale, from 0 to 1. */
function getLayerSeverity({ layerScores }) {
  if (layerScores.length === 0) return NO_RESULT;
  return (Math.max(...layerScores) - 1) / (MAX_LAYER_SCORE - 1);
}

/** The worst layer stands in for the problem signs of a field without a verdict. */
function getSeverity(field) {
  return field.general ? field.general.totalScore / MAX_GENERAL_SCORE : getLayerSeverity(field);
}

function compareWorstFirst(first, second) {
  return (
    getSeverity(second) - getSeverity(first) ||
    getLayerSeverity(second) - getLayerSeverity(first) ||
    Number(first.lastTestDate === null) - Number(second.lastTestDate === null)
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
