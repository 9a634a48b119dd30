// The layer editor's state is `{ lines, layers }`. `lines` are `{ id, points, depthText }`, sorted
// down the photo. `layers` has one `{ answers }` above each line and one below the last.
import { insertItem } from './collections';
import { calculateMeanY } from './layers';
import { parseDecimal } from './numberInput';
import { createNumberInputSchema, parseInput } from './schemas/inputs';
import { layerLineSchema } from './schemas/records';

const UNANSWERED_LAYER = { answers: {} };
// Short of the edges, so that both end handles are whole.
const TYPED_LINE_XS = [0.03, 0.5, 0.97];

export const EMPTY_PROFILE = { lines: [], layers: [UNANSWERED_LAYER] };

const depthInputSchema = createNumberInputSchema(parseDecimal, layerLineSchema.entries.depthCm);

/** @returns {{ value: number } | { errorCode: string }} */
export function parseDepth(depthText) {
  return parseInput(depthInputSchema, depthText);
}

function isSurfaceLine(line) {
  return parseDepth(line.depthText).value === 0;
}

function sortLinesByMeanY(lines) {
  return [...lines].sort(
    (first, second) => calculateMeanY(first.points) - calculateMeanY(second.points),
  );
}

function updateLine(lines, id, changes) {
  return lines.map((line) => (line.id === id ? { ...line, ...changes } : line));
}

/**
 * There is no soil above a line at 0 cm, so answers left there move to the layer below it. They
 * move back if the depth changes again, because "0" also occurs while another depth is typed.
 */
function reconcileSurfaceLayer(profile) {
  const [above, below, ...deeper] = profile.layers;
  const isAtSurface = isSurfaceLine(profile.lines[0]);
  if (isAtSurface && Object.keys(below.answers).length === 0) {
    return { ...profile, layers: [UNANSWERED_LAYER, { ...above, isMoved: true }, ...deeper] };
  }
  if (!isAtSurface && below.isMoved) {
    return { ...profile, layers: [{ answers: below.answers }, UNANSWERED_LAYER, ...deeper] };
  }
  return profile;
}

/** The split layer's answers stay on its upper part. */
function addLine({ lines, layers }, { id, points, depthText = '' }) {
  const line = { id, points, depthText };
  const newLines = sortLinesByMeanY([...lines, line]);
  const newLayers = insertItem(layers, newLines.indexOf(line) + 1, UNANSWERED_LAYER);
  return reconcileSurfaceLayer({ lines: newLines, layers: newLayers });
}

/** Adds a horizontal line midway between the lines above and below its depth. */
function addLineAtDepth(profile, { id, depthText }) {
  const { lines } = profile;
  const depthCm = parseDepth(depthText).value;
  const deeperIndex = lines.findIndex((line) => parseDepth(line.depthText).value > depthCm);
  const index = deeperIndex === -1 ? lines.length : deeperIndex;
  const edges = [0, ...lines.map((line) => calculateMeanY(line.points)), 1];
  const y = (edges[index] + edges[index + 1]) / 2;
  const points = TYPED_LINE_XS.map((x) => ({ x, y }));
  return addLine(profile, { id, points, depthText });
}

function moveLine(profile, { id, points }) {
  return { ...profile, lines: sortLinesByMeanY(updateLine(profile.lines, id, { points })) };
}

function setDepth(profile, { id, depthText }) {
  return reconcileSurfaceLayer({
    ...profile,
    lines: updateLine(profile.lines, id, { depthText }),
  });
}

/** The merged layer keeps the upper layer's answers, unless there was no soil above the line. */
function removeLine({ lines, layers }, { id }) {
  const index = lines.findIndex((line) => line.id === id);
  const { answers } = layers[index === 0 && isSurfaceLine(lines[0]) ? 1 : index];
  return {
    lines: lines.filter((line) => line.id !== id),
    layers: [...layers.slice(0, index), { answers }, ...layers.slice(index + 2)],
  };
}

function clearLines(profile) {
  return profile.lines.reduceRight(removeLine, profile);
}

const ACTION_HANDLERS = { addLine, addLineAtDepth, moveLine, setDepth, removeLine, clearLines };

/** Returns the state after `action`, whose `type` names one of the functions above. */
export function reduceProfile(profile, action) {
  return ACTION_HANDLERS[action.type](profile, action);
}
