// Texts that the screens and the reports both build from results. Each takes the translator.
import { LAYER_QUESTIONS } from '../content/layerQuestions';
import { findMeasure } from '../content/measures';

export function describeAnswer(question, answer, { t, localizeText }) {
  if (answer.isUnknown) return t('results.dontKnow');
  return localizeText(question.options[answer.value].label);
}

/** Lists a layer's five answers as one sentence: "Crumbs, roots spread freely, …". */
export function describeLayerAnswers(answers, { localizeText }) {
  const [first, ...others] = LAYER_QUESTIONS.map((question) =>
    localizeText(question.options[answers[question.key]].label),
  );
  return [first, ...others.map((label) => label.toLowerCase())].join(', ');
}

/** Fills in the finding behind a recommendation: "Plates at 25–40 cm". */
export function describeFinding({ text, layer, level }, translator) {
  const { t, localizeText, formatLayerRange, formatRate, formatDepth } = translator;
  const depthKey = level?.depthCm === 0 ? 'results.atSurface' : 'results.atDepth';
  return localizeText(text, {
    range: layer && formatLayerRange(layer),
    rate: level && formatRate(level.rateMmPerH),
    depth: level && t(depthKey, { depth: formatDepth(level.depthCm) }),
  });
}

export function describeActionItem({ measureKey, customText }, { t, localizeText }) {
  if (customText !== null) return customText;
  const measure = findMeasure(measureKey);
  return measure ? localizeText(measure.title) : t('actions.unknownMeasure');
}

/** Returns `{ label, value }` for each condition and count that was recorded for a session. */
export function listSessionFacts(session, { t }) {
  const { soilMoisture } = session;
  return [
    { label: t('fields.crop'), value: session.crop },
    {
      label: t('sessions.soilMoisture'),
      value: soilMoisture && t(`sessions.soilMoistures.${soilMoisture}`),
    },
    { label: t('structure.earthwormCount'), value: session.earthwormCount },
    { label: t('structure.spadeTreadCount'), value: session.spadeTreadCount },
  ].filter((fact) => fact.value !== null);
}
