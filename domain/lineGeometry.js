// Points are normalised to 0–1. Distances are in the unit of the displayed photo's `size`.
import simplify from 'simplify-js';
import { insertItem } from './collections';
import { MAX_LINE_POINT_COUNT } from './limits';
import { clampValue } from './math';

const STROKE_TOLERANCE = 0.006;
const COORDINATE_DIGIT_COUNT = 4;

function normalizeCoordinate(offset, extent) {
  return Number(clampValue(offset / extent, 0, 1).toFixed(COORDINATE_DIGIT_COUNT));
}

/** Converts a touch position to a point on the photo. A touch outside it lands on its edge. */
export function normalizePoint({ x, y }, size) {
  return { x: normalizeCoordinate(x, size.width), y: normalizeCoordinate(y, size.height) };
}

/** Reduces a stroke to the few points that keep its shape, starting from its left end. */
export function simplifyStroke(points) {
  const simplified = simplify(points, STROKE_TOLERANCE, true).slice(0, MAX_LINE_POINT_COUNT);
  return simplified[0].x > simplified.at(-1).x ? simplified.reverse() : simplified;
}

export function calculateDistance(first, second, size) {
  return Math.hypot((first.x - second.x) * size.width, (first.y - second.y) * size.height);
}

/** Returns the height of a line at `x`. The line continues level beyond its ends. */
function interpolateY(points, x) {
  const endIndex = points.findIndex((point) => point.x > x);
  if (endIndex === -1) return points.at(-1).y;
  if (endIndex === 0) return points[0].y;
  const [start, end] = points.slice(endIndex - 1, endIndex + 1);
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}

export function calculateVerticalDistance(point, points, size) {
  return Math.abs(point.y - interpolateY(points, point.x)) * size.height;
}

/** Inserts `point` before the first point to its right. */
export function insertPoint(points, point) {
  const index = points.findIndex((other) => other.x > point.x);
  return insertItem(points, index === -1 ? points.length : index, point);
}
