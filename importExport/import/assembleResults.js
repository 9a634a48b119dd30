// Each function turns one session's records into the result that `replaceResults` stores. It
// returns null if the session has none, and throws unless they form a complete subtest.
import { GENERAL_QUESTIONS } from '../../content/generalQuestions';
import { LAYER_QUESTIONS } from '../../content/layerQuestions';
import { calculateMeanY, listLayerRanges } from '../../domain/layers';
import { MAX_LEVEL_COUNT, MAX_LINE_COUNT } from '../../domain/limits';
import { InvalidRecordError } from '../errors';

export function assembleGeneralResult(answers = []) {
  if (answers.length === 0) return null;
  if (answers.length < GENERAL_QUESTIONS.length) {
    const [record] = answers;
    throw new InvalidRecordError({ rule: 'missingAnswers', section: 'answers.general', record });
  }
  return { answers: Object.fromEntries(answers.map((answer) => [answer.questionKey, answer])) };
}

/** Equal heights are valid: the editor produces them for lines at the edge of the photo. */
function isBelowLine(line, lineAbove) {
  return (
    line.depthCm > lineAbove.depthCm &&
    calculateMeanY(line.points) >= calculateMeanY(lineAbove.points)
  );
}

function assembleLines(records) {
  const section = 'layers';
  if (records.length > MAX_LINE_COUNT) {
    throw new InvalidRecordError({ rule: 'tooManyLines', section, record: records[0] });
  }
  const lines = [...records].sort((first, second) => first.order - second.order);
  const record = lines.find(
    (line, index) => line.order !== index || (index > 0 && !isBelowLine(line, lines[index - 1])),
  );
  if (record) throw new InvalidRecordError({ rule: 'lineOrder', section, record });
  return lines;
}

function assembleLayers(photo, lines, answers) {
  const section = 'answers.layer';
  const layers = listLayerRanges(lines.map((line) => line.depthCm)).map(() => ({ answers: {} }));
  for (const record of answers) {
    const layer = layers[record.layerOrder];
    if (!layer) throw new InvalidRecordError({ rule: 'missingLayer', section, record });
    layer.answers[record.questionKey] = record.value;
  }
  if (answers.length < layers.length * LAYER_QUESTIONS.length) {
    throw new InvalidRecordError({ rule: 'missingAnswers', section, record: photo });
  }
  return layers;
}

export function assembleStructureResult(photo, lineRecords = [], answers = []) {
  if (!photo) return null;
  if (!photo.isPictureValid) {
    throw new InvalidRecordError({ rule: 'notJpeg', section: 'photos', record: photo });
  }
  const lines = assembleLines(lineRecords);
  return { photo, lines, layers: assembleLayers(photo, lines, answers) };
}

export function assembleInfiltrationResult(levels = []) {
  if (levels.length === 0) return null;
  if (levels.length > MAX_LEVEL_COUNT) {
    const [record] = levels;
    throw new InvalidRecordError({ rule: 'tooManyLevels', section: 'infiltration', record });
  }
  return { levels };
}
