import { findMaximum } from './collections';
import { NUMBER_LIMITS } from './limits';
import { calculateMean, calculateSum } from './math';

/** Returns whether a range has no soil: it is above a line at 0 cm or below one at 200 cm. */
export function isEmptyRange({ topCm, bottomCm }) {
  return bottomCm === NUMBER_LIMITS.depthCm.min || topCm === NUMBER_LIMITS.depthCm.max;
}

/** Returns the range above each of the ascending `depthsCm` and the one below the last. */
export function listRangesBetweenLines(depthsCm) {
  return [0, ...depthsCm].map((topCm, index) => ({ topCm, bottomCm: depthsCm[index] ?? null }));
}

/** Returns each layer's `{ topCm, bottomCm }`, indexed by `layerOrder`. */
export function listLayerRanges(depthsCm) {
  return listRangesBetweenLines(depthsCm).filter((range) => !isEmptyRange(range));
}

/**
 * Returns the mean height of a polyline. Segments are weighted by their width, so that a cluster
 * of points at one end does not move the mean.
 */
export function calculateMeanY(points) {
  const segments = points.slice(1).map((end, index) => ({
    width: Math.abs(end.x - points[index].x),
    y: (end.y + points[index].y) / 2,
  }));
  const totalWidth = calculateSum(segments.map((segment) => segment.width));
  if (totalWidth === 0) return calculateMean(points.map((point) => point.y));
  return calculateSum(segments.map((segment) => segment.y * segment.width)) / totalWidth;
}

/** Returns the layer with the highest score; the uppermost one if several share it. */
export function findWorstLayer(layers) {
  return findMaximum(layers, (layer) => layer.score);
}
