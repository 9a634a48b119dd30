import { findMeasure } from '../content/measures';
import { MEASURE_RESTRICTIONS } from '../content/recommendationRules';
import { matchRules } from './findings';

const MAX_RECOMMENDATION_COUNT = 5;

/**
 * Returns at most five `{ measureKey, finding, isMaintenance }`, worst finding first.
 * `finding` is `{ text, layer?: { topCm, bottomCm }, level?: { depthCm, rateMmPerH } }`.
 *
 * Either every item is maintenance advice or none is. An empty result does not imply a healthy
 * field: the session has no usable result, or every applicable measure is excluded.
 *
 * @param {object} options
 * @param {object} options.session The `general`, `structure` and `infiltration` results, each
 *   nullable.
 * @param {'sand' | 'silt' | 'clay' | 'organic' | null} options.soilType
 * @param {string[]} [options.excludedMeasureKeys] Measures that are open on the action list.
 */
export function recommendMeasures({ session, soilType, excludedMeasureKeys = [] }) {
  const matches = rankMatches(matchRules(session));
  const isWet = matches.some(({ rule }) => rule.problem === 'wetness');
  const recommendations = selectMeasures(matches, { soilType, isWet }, excludedMeasureKeys);
  return isWet ? moveDrainageDependentsLast(recommendations) : recommendations;
}

/** Returns the problem findings by severity, or the maintenance findings if there is no problem. */
function rankMatches(matches) {
  const problemMatches = ['serious', 'mild'].flatMap((severity) =>
    interleaveByProblem(matches.filter(({ rule }) => rule.severity === severity)),
  );
  return problemMatches.length > 0 ? problemMatches : matches;
}

/** Orders each problem's first match before any second one, so no problem fills the limit alone. */
function interleaveByProblem(matches) {
  const countsByProblem = new Map();
  const rounds = [];
  for (const match of matches) {
    const roundIndex = countsByProblem.get(match.rule.problem) ?? 0;
    countsByProblem.set(match.rule.problem, roundIndex + 1);
    rounds[roundIndex] ??= [];
    rounds[roundIndex].push(match);
  }
  return rounds.flat();
}

/** Takes one measure per match, round-robin, until the limit is reached or none is applicable. */
function selectMeasures(matches, conditions, excludedMeasureKeys) {
  const queue = [...matches];
  const plannedKeys = [...excludedMeasureKeys];
  const recommendations = [];

  while (queue.length > 0 && recommendations.length < MAX_RECOMMENDATION_COUNT) {
    const match = queue.shift();
    const { rule, finding } = match;
    const measureKey = rule.measureKeys.find((key) => isApplicable(key, conditions, plannedKeys));
    if (!measureKey) continue;

    recommendations.push({ measureKey, finding, isMaintenance: rule.severity === 'none' });
    plannedKeys.push(measureKey);
    queue.push(match);
  }
  return recommendations;
}

function isApplicable(measureKey, { soilType, isWet }, plannedKeys) {
  if (plannedKeys.includes(measureKey) || !suitsSoilType(measureKey, soilType)) return false;
  if (isWet && requiresDrainage(measureKey)) return plannedKeys.some(isDrainageMeasure);
  return true;
}

function moveDrainageDependentsLast(recommendations) {
  return [
    ...recommendations.filter(({ measureKey }) => !requiresDrainage(measureKey)),
    ...recommendations.filter(({ measureKey }) => requiresDrainage(measureKey)),
  ];
}

function suitsSoilType(measureKey, soilType) {
  const { onlySoilTypes, exceptSoilTypes = [] } = MEASURE_RESTRICTIONS[measureKey] ?? {};
  return onlySoilTypes ? onlySoilTypes.includes(soilType) : !exceptSoilTypes.includes(soilType);
}

function requiresDrainage(measureKey) {
  return MEASURE_RESTRICTIONS[measureKey]?.requiresDrainage ?? false;
}

function isDrainageMeasure(measureKey) {
  return findMeasure(measureKey)?.group === 'drainage';
}
