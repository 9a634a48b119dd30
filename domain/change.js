import { GENERAL_QUESTIONS } from '../content/generalQuestions';
import { calculateSum } from './math';

/** The colour group of each judgement. */
export const JUDGEMENT_TONES = { better: 'good', worse: 'problem', same: 'neutral' };

/** A change is `{ direction: 'up' | 'down' | 'none', judgement: 'better' | 'worse' | 'same' }`. */
function calculateChange(earlierValue, laterValue, betterDirection) {
  if (earlierValue === laterValue) return { direction: 'none', judgement: 'same' };
  const direction = laterValue > earlierValue ? 'up' : 'down';
  return { direction, judgement: direction === betterDirection ? 'better' : 'worse' };
}

export function calculateScoreChange(earlierScore, laterScore) {
  return calculateChange(earlierScore, laterScore, 'down');
}

export function calculateRateChange(earlierRate, laterRate) {
  return calculateChange(earlierRate, laterRate, 'up');
}

/**
 * Compares two general results on the questions known in both, so that "Don't know" never counts
 * as an improvement. `change` is null if there is no such question.
 */
export function compareKnownAnswers(earlier, later) {
  const knownKeys = GENERAL_QUESTIONS.map((question) => question.key).filter(
    (key) => !earlier.answers[key].isUnknown && !later.answers[key].isUnknown,
  );
  const [earlierTotal, laterTotal] = [earlier, later].map(({ answers }) =>
    calculateSum(knownKeys.map((key) => answers[key].value)),
  );
  const change = knownKeys.length > 0 ? calculateScoreChange(earlierTotal, laterTotal) : null;
  return { knownCount: knownKeys.length, earlierTotal, laterTotal, change };
}
