import { GENERAL_QUESTIONS } from '../content/generalQuestions';
import { LAYER_QUESTIONS } from '../content/layerQuestions';
import { listItemsDoneBetween } from './actionItems';
import { calculateRateChange, calculateScoreChange, compareKnownAnswers } from './change';
import { getSeason } from './dates';
import { averageLevelsByDepth } from './infiltration';
import { pairLayers, pairLevels } from './pairing';
import { isSameSite } from './sites';
import { hasAnyResult } from './subtests';

/**
 * Returns the session to compare `session` with: the preceding one, preferring one that has a
 * result and is from the same site. `sessions` are newest first. Returns undefined for the oldest.
 */
export function findPrecedingSession(sessions, session) {
  const olderSessions = sessions.slice(sessions.indexOf(session) + 1);
  const candidates = olderSessions.filter(hasAnyResult);
  return (
    candidates.find((older) => isSameSite(older, session)) ?? candidates[0] ?? olderSessions[0]
  );
}

function compareGeneralResults(earlier, later) {
  const changedAnswers = GENERAL_QUESTIONS.flatMap((question) => {
    const [from, to] = [earlier.answers[question.key], later.answers[question.key]];
    if (from.value === to.value && from.isUnknown === to.isUnknown) return [];
    const change =
      from.isUnknown || to.isUnknown ? null : calculateScoreChange(from.value, to.value);
    return { question, earlier: from, later: to, change };
  });
  return { ...compareKnownAnswers(earlier, later), changedAnswers };
}

function listChangedLayerAnswers({ earlier, later }) {
  return LAYER_QUESTIONS.flatMap((question) => {
    const [from, to] = [earlier.answers[question.key], later.answers[question.key]];
    if (from === to) return [];
    const change = calculateScoreChange(from, to);
    return { question, layer: later, earlier: { value: from }, later: { value: to }, change };
  });
}

function compareStructureResults(earlierResult, laterResult) {
  const layerPairs = pairLayers(earlierResult.layers, laterResult.layers).map(
    ({ earlier, later }) => ({
      earlier,
      later,
      change: earlier && later && calculateScoreChange(earlier.score, later.score),
    }),
  );
  return {
    layerPairs,
    topsoilChange: calculateScoreChange(earlierResult.topsoilScore, laterResult.topsoilScore),
    changedAnswers: layerPairs.filter((pair) => pair.change).flatMap(listChangedLayerAnswers),
  };
}

function compareInfiltrationResults(earlierResult, laterResult) {
  const levelPairs = pairLevels(
    averageLevelsByDepth(earlierResult.levels),
    averageLevelsByDepth(laterResult.levels),
  ).map(({ earlier, later }) => ({
    earlier,
    later,
    change: earlier && later && calculateRateChange(earlier.rateMmPerH, later.rateMmPerH),
  }));
  return { levelPairs };
}

/** Lists the conditions that differ, as `{ condition, earlier?, later? }`. */
function listDifferences(earlier, later) {
  const valuePairs = [
    { condition: 'soilMoisture', earlier: earlier.soilMoisture, later: later.soilMoisture },
    { condition: 'season', earlier: getSeason(earlier.date), later: getSeason(later.date) },
  ];
  return [
    ...(isSameSite(earlier, later) ? [] : [{ condition: 'site' }]),
    ...valuePairs.filter((pair) => pair.earlier && pair.later && pair.earlier !== pair.later),
  ];
}

/** Compares two sessions' details. A subtest's entry is null unless both have its result. */
export function compareSessions({ earlier, later, actionItems }) {
  const compareSubtest = (subtest, compareResults) =>
    earlier[subtest] && later[subtest] && compareResults(earlier[subtest], later[subtest]);
  return {
    general: compareSubtest('general', compareGeneralResults),
    structure: compareSubtest('structure', compareStructureResults),
    infiltration: compareSubtest('infiltration', compareInfiltrationResults),
    differences: listDifferences(earlier, later),
    doneItems: listItemsDoneBetween(actionItems, earlier.date, later.date),
  };
}
