import { DEPTH_ZONES, RECOMMENDATION_RULES } from '../content/recommendationRules';
import { averageLevelsByDepth, classifyInfiltrationRate } from './infiltration';

/**
 * Returns `{ rule, finding }` for each rule that the session satisfies, in table order.
 * A rule that matches several times reports its shallowest layer or its slowest level.
 */
export function matchRules(session) {
  const observations = [
    ...listGeneralObservations(session.general?.answers ?? {}),
    ...listLayerObservations(session.structure?.layers ?? []),
    ...listLevelObservations(session.infiltration?.levels ?? []),
  ];

  return RECOMMENDATION_RULES.flatMap((rule) => {
    const observation = observations.find((candidate) => satisfiesCondition(candidate, rule.when));
    if (!observation) return [];
    return [{ rule, finding: { text: rule.text, ...observation.details } }];
  });
}

function satisfiesCondition(observation, { question, answer, rateClasses, zones }) {
  if (zones && !zones.includes(observation.zone)) return false;
  if (rateClasses) return rateClasses.includes(observation.rateClass);
  return observation.question === question && observation.answer === answer;
}

function listGeneralObservations(answers) {
  // An unknown answer is stored with value 0, which would otherwise match a maintenance rule.
  return Object.entries(answers)
    .filter(([, { isUnknown }]) => !isUnknown)
    .map(([question, { value }]) => ({ question, answer: value }));
}

function listLayerObservations(layers) {
  return layers.flatMap(({ topCm, bottomCm, answers }) => {
    const zone = getDepthZone(bottomCm === null ? topCm : (topCm + bottomCm) / 2);
    const details = { layer: { topCm, bottomCm } };
    return Object.entries(answers).map(([question, answer]) => ({
      question,
      answer,
      zone,
      details,
    }));
  });
}

function listLevelObservations(levels) {
  return averageLevelsByDepth(levels)
    .sort((first, second) => first.rateMmPerH - second.rateMmPerH)
    .map(({ depthCm, rateMmPerH }) => ({
      rateClass: classifyInfiltrationRate(rateMmPerH),
      zone: getDepthZone(depthCm),
      details: { level: { depthCm, rateMmPerH } },
    }));
}

function getDepthZone(depthCm) {
  return DEPTH_ZONES.find(({ bottomCm }) => depthCm < bottomCm).key;
}
