import { LAYER_QUESTIONS } from '../content/layerQuestions';
import { isEmptyRange, listRangesBetweenLines } from './layers';
import { calculateLayerScore } from './layerScore';
import { NUMBER_LIMITS } from './limits';
import { clampValue, roundToOneDecimal } from './math';
import { formatNumberInput, parseInteger } from './numberInput';
import { EMPTY_PROFILE, parseDepth } from './profileEditor';
import { createOptionalNumberInputSchema, parseInput } from './schemas/inputs';
import { sessionSchema } from './schemas/records';

const TYPICAL_LAYER_THICKNESS_CM = 20;

export const COUNT_NAMES = ['earthwormCount', 'spadeTreadCount'];

function convertToProfile({ lines, layers }, decimalSeparator) {
  const ranges = listRangesBetweenLines(lines.map((line) => line.depthCm));
  return {
    lines: lines.map(({ id, points, depthCm }) => ({
      id,
      points,
      depthText: formatNumberInput(depthCm, decimalSeparator),
    })),
    layers: ranges.map((range) => ({
      answers: isEmptyRange(range) ? {} : layers.find(({ topCm }) => topCm === range.topCm).answers,
    })),
  };
}

/** Returns the form values for a session's saved structure result, or empty ones. */
export function createStructureForm(session, decimalSeparator) {
  const { structure } = session;
  return {
    photo: structure?.photo ?? null,
    isAwaitingPhoto: false,
    profile: structure ? convertToProfile(structure, decimalSeparator) : EMPTY_PROFILE,
    newDepthText: '',
    earthwormCount: formatNumberInput(session.earthwormCount, decimalSeparator),
    spadeTreadCount: formatNumberInput(session.spadeTreadCount, decimalSeparator),
  };
}

/** Adds `depthCm` and any `errorCode` to each line. Depths must increase down the photo. */
export function validateLines(lines) {
  let depthAboveCm = -Infinity;
  return lines.map((line) => {
    const { value: depthCm, errorCode } = parseDepth(line.depthText);
    if (errorCode) return { ...line, errorCode };
    if (depthCm <= depthAboveCm) return { ...line, depthCm, errorCode: 'depthOrder' };
    depthAboveCm = depthCm;
    return { ...line, depthCm };
  });
}

/** Returns the error code for the typed depth of a line that is not added yet, or undefined. */
export function validateNewDepth(depthText, lines) {
  const { value: depthCm, errorCode } = parseDepth(depthText);
  if (errorCode) return errorCode;
  return lines.some((line) => line.depthCm === depthCm) ? 'depthInUse' : undefined;
}

/** Returns a line's depth after `stepCm`. Without a depth it starts one layer below the line above. */
export function stepDepth(lines, lineIndex, stepCm) {
  const { depthCm } = lines[lineIndex];
  const depthAboveCm = lines[lineIndex - 1]?.depthCm ?? 0;
  const newDepthCm =
    depthCm === undefined ? depthAboveCm + TYPICAL_LAYER_THICKNESS_CM : depthCm + stepCm;
  const { min, max } = NUMBER_LIMITS.depthCm;
  return clampValue(roundToOneDecimal(newDepthCm), min, max);
}

export function findUnansweredQuestion(answers) {
  return LAYER_QUESTIONS.find((question) => answers[question.key] === undefined);
}

/**
 * Returns the layers that hold soil as `{ index, topCm, bottomCm, answers, score }`, or null while
 * a line is invalid. `index` points into `profile.layers`; `score` is null until all is answered.
 */
export function listSoilLayers(profile) {
  const lines = validateLines(profile.lines);
  if (lines.some((line) => line.errorCode)) return null;

  return listRangesBetweenLines(lines.map((line) => line.depthCm))
    .map((range, index) => {
      const { answers } = profile.layers[index];
      const score = findUnansweredQuestion(answers)
        ? null
        : calculateLayerScore(Object.values(answers));
      return { ...range, index, answers, score };
    })
    .filter((layer) => !isEmptyRange(layer));
}

export function setLayerAnswer(profile, { layerIndex, questionKey, value }) {
  const layers = profile.layers.map((layer, index) =>
    index === layerIndex ? { answers: { ...layer.answers, [questionKey]: value } } : layer,
  );
  return { ...profile, layers };
}

/** Parses one of `COUNT_NAMES`. Blank text gives the value null. */
export function parseCount(name, text) {
  return parseInput(
    createOptionalNumberInputSchema(parseInteger, sessionSchema.entries[name]),
    text,
  );
}

/** Converts complete form values to the `result` and `sessionChanges` that are saved. */
export function convertToStructureResult(values) {
  const counts = COUNT_NAMES.map((name) => [name, parseCount(name, values[name]).value]);
  return {
    result: {
      photo: values.photo,
      lines: validateLines(values.profile.lines),
      layers: listSoilLayers(values.profile),
    },
    sessionChanges: Object.fromEntries(counts),
  };
}
