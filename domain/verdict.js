import { GENERAL_QUESTIONS } from '../content/generalQuestions';
import { calculateSum } from './math';

const WATCH_FROM_RATIO = 0.25;
const PROBLEM_ABOVE_RATIO = 0.5;
const MAX_ANSWER_VALUE = 2;
const ANSWER_TONES = ['good', 'watch', 'problem'];

export const MAX_GENERAL_SCORE = GENERAL_QUESTIONS.length * MAX_ANSWER_VALUE;

/** @returns {'good' | 'watch' | 'problem'} A higher score means more signs of problems. */
export function calculateVerdict(totalScore, maxScore) {
  const ratio = totalScore / maxScore;
  if (ratio < WATCH_FROM_RATIO) return 'good';
  return ratio > PROBLEM_ABOVE_RATIO ? 'problem' : 'watch';
}

/** Scores the general questions. `answers` maps each answered key to `{ value, isUnknown }`. */
export function calculateGeneralResult(answers) {
  const answerList = Object.values(answers);
  const totalScore = calculateSum(answerList.map((answer) => answer.value));
  return {
    totalScore,
    maxScore: MAX_GENERAL_SCORE,
    verdict: calculateVerdict(totalScore, MAX_GENERAL_SCORE),
    unknownCount: answerList.filter((answer) => answer.isUnknown).length,
  };
}

/** @returns {'good' | 'watch' | 'problem' | 'neutral'} The colour group of one answer. */
export function getAnswerTone({ value, isUnknown }) {
  return isUnknown ? 'neutral' : ANSWER_TONES[value];
}
