// The steps of the structure test: 'photo', 'lines', one per layer and question, and 'summary'.
import { LAYER_QUESTIONS } from '../content/layerQuestions';
import { findUnansweredQuestion, listSoilLayers } from './structureForm';

function formatQuestionStep(layer, question) {
  return `questions/${layer.index}/${LAYER_QUESTIONS.indexOf(question)}`;
}

/** Returns the step's `stage`, and for the stage 'questions' its layer and question indexes. */
export function parseStep(step) {
  const [stage, layerIndex, questionIndex] = step.split('/');
  return { stage, layerIndex: Number(layerIndex), questionIndex: Number(questionIndex) };
}

/** Returns the layer's first unanswered question, or its first question if all are answered. */
export function getLayerEntryStep(layer) {
  return formatQuestionStep(layer, findUnansweredQuestion(layer.answers) ?? LAYER_QUESTIONS[0]);
}

/** Returns the first unanswered question of `layers`, or the summary. */
export function findFirstOpenStep(layers) {
  const openLayer = layers.find((layer) => layer.score === null);
  return openLayer ? getLayerEntryStep(openLayer) : 'summary';
}

/** Returns the layer's next question; after its last one, the first open step. */
export function findStepAfterQuestion({ layers, layer, questionIndex }) {
  const nextQuestion = LAYER_QUESTIONS[questionIndex + 1];
  if (nextQuestion) return formatQuestionStep(layer, nextQuestion);
  return findFirstOpenStep(layers.filter((other) => other !== layer));
}

/** Returns the steps up to and including the first open one. A complete form opens its summary. */
export function listStepsToResume({ photo, profile }) {
  if (photo === null) return ['photo'];
  const layers = listSoilLayers(profile);
  const hasAnswers = layers?.some((layer) => Object.keys(layer.answers).length > 0);
  if (!hasAnswers) return ['photo', 'lines'];

  const openStep = findFirstOpenStep(layers);
  if (openStep === 'summary') return ['summary'];
  const questionSteps = layers.flatMap((layer) =>
    LAYER_QUESTIONS.map((question) => formatQuestionStep(layer, question)),
  );
  return ['photo', 'lines', ...questionSteps.slice(0, questionSteps.indexOf(openStep) + 1)];
}

/**
 * Returns whether Back may return to `step`. Changing the lines can remove a visited layer, or
 * leave a summary without all its scores.
 */
export function isStepAvailable(step, profile) {
  const { stage, layerIndex } = parseStep(step);
  if (stage === 'photo' || stage === 'lines') return true;
  const layers = listSoilLayers(profile);
  if (!layers) return false;
  if (stage === 'summary') return findFirstOpenStep(layers) === 'summary';
  return layers.some((layer) => layer.index === layerIndex);
}
