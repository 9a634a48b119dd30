import { calculateMean, calculateSum, roundToOneDecimal } from './math';

const TOPSOIL_DEPTH_CM = 25;
const FAIR_LAYER_SCORE = 3;

export const MAX_LAYER_SCORE = 5;

/** Maps a layer's answer values (0–2) to a score from 1 (best) to 5 (worst). */
export function calculateLayerScore(answerValues) {
  return Math.round(1 + 2 * calculateMean(answerValues));
}

function getTopsoilThicknessCm({ topCm, bottomCm }) {
  const topsoilBottomCm = Math.min(bottomCm ?? TOPSOIL_DEPTH_CM, TOPSOIL_DEPTH_CM);
  return Math.max(topsoilBottomCm - topCm, 0);
}

/**
 * Returns the thickness-weighted mean of the layer scores over 0–25 cm, to one decimal.
 * The lowest layer has `bottomCm: null`.
 */
export function calculateTopsoilScore(layers) {
  const weightedScores = layers.map((layer) => layer.score * getTopsoilThicknessCm(layer));
  const thicknessCm = calculateSum(layers.map(getTopsoilThicknessCm));
  return roundToOneDecimal(calculateSum(weightedScores) / thicknessCm);
}

/** @returns {'good' | 'watch' | 'problem'} The colour group of a layer score or a topsoil score. */
export function getLayerScoreTone(score) {
  const wholeScore = Math.round(score);
  if (wholeScore === FAIR_LAYER_SCORE) return 'watch';
  return wholeScore < FAIR_LAYER_SCORE ? 'good' : 'problem';
}
