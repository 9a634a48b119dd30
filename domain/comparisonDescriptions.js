// Texts about the result of `compareSessions`. Each takes the translator.
import { GENERAL_QUESTIONS } from '../content/generalQuestions';

const VALUE_SCOPES = { soilMoisture: 'sessions.soilMoistures', season: 'common.seasons' };

/** Says how one of the comparison's `differences` limits it. */
export function describeDifference({ condition, earlier, later }, { t }) {
  const translateValue = (value) => value && t(`${VALUE_SCOPES[condition]}.${value}`).toLowerCase();
  return t(`compare.differences.${condition}`, {
    earlier: translateValue(earlier),
    later: translateValue(later),
  });
}

/** Says which part of the general questions the comparison's `general` change is based on. */
export function describeKnownAnswers({ knownCount, earlierTotal, laterTotal }, { t }) {
  return t(knownCount > 0 ? 'compare.knownOnly' : 'compare.noneKnown', {
    known: knownCount,
    total: GENERAL_QUESTIONS.length,
    earlier: earlierTotal,
    later: laterTotal,
  });
}
