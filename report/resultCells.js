// Results as the cells of html/blocks.js. Each has a number, a word and a shape besides its colour.
import { describeAnswer } from '../domain/descriptions';
import { classifyInfiltrationRate, RATE_CLASS_TONES } from '../domain/infiltration';
import { getLayerScoreTone, MAX_LAYER_SCORE } from '../domain/layerScore';
import { getAnswerTone } from '../domain/verdict';
import { formatTotalScore } from '../i18n/formatters';

export const EMPTY_CELL = { text: '–' };

export function buildBadge(tone, label) {
  return { tone, icon: tone, label };
}

export function buildAnswerBadge(question, answer, translator) {
  const badge = buildBadge(getAnswerTone(answer), describeAnswer(question, answer, translator));
  return answer.isUnknown ? { ...badge, icon: 'unknown' } : badge;
}

export function buildVerdictCell({ totalScore, maxScore, verdict, unknownCount }, { t }) {
  return {
    value: formatTotalScore({ totalScore, maxScore }),
    badge: buildBadge(verdict, t(`results.verdicts.${verdict}`)),
    remark: unknownCount > 0 && t('results.unknownCount', { count: unknownCount }),
  };
}

export function buildLayerScoreCell(score, { formatScoreWord }) {
  return {
    value: `${score}/${MAX_LAYER_SCORE}`,
    badge: buildBadge(getLayerScoreTone(score), formatScoreWord(score)),
  };
}

export function buildTopsoilCell({ topsoilScore }, translator) {
  const value = translator.formatFixed(topsoilScore, 1);
  return { ...buildLayerScoreCell(topsoilScore, translator), value };
}

export function buildRateBadge(rateClass, { t }) {
  return buildBadge(RATE_CLASS_TONES[rateClass], t(`results.rateClasses.${rateClass}`));
}

export function buildRateCell({ rateMmPerH }, translator) {
  return {
    value: translator.formatRate(rateMmPerH),
    badge: buildRateBadge(classifyInfiltrationRate(rateMmPerH), translator),
  };
}
