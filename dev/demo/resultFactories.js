// Builds subtest results from the compact notation that the demo farm and the tests use.
import { GENERAL_QUESTIONS } from '../../content/generalQuestions';
import { LAYER_QUESTIONS } from '../../content/layerQuestions';

/** @param {string} text One character per question: its value, or ? for "Don't know". */
export function parseGeneralAnswers(text) {
  const parseAnswer = (character) =>
    character === '?'
      ? { value: 0, isUnknown: true }
      : { value: Number(character), isUnknown: false };
  return Object.fromEntries(
    GENERAL_QUESTIONS.map(({ key }, index) => [key, parseAnswer(text[index])]),
  );
}

/** @param {string} text One digit per layer question. */
export function parseLayerAnswers(text) {
  return Object.fromEntries(LAYER_QUESTIONS.map(({ key }, index) => [key, Number(text[index])]));
}

/** Returns a slightly wavy line where `depthCm` lies on the fake camera's picture. */
export function buildLinePoints(depthCm) {
  const y = Math.min(0.1 + depthCm / 75, 0.98);
  return [0.006, -0.008, 0, 0.01, -0.004].map((offset, index) => ({
    x: index / 4,
    y: Number((y + offset).toFixed(4)),
  }));
}

/** Returns the readings of a level in a 15 cm ring with 450 ml. */
export function buildReadings([depthCm, minutes, remainingWaterMm = null]) {
  return { depthCm, ringDiameterCm: 15, volumeMl: 450, seconds: minutes * 60, remainingWaterMm };
}
