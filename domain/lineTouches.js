// Decides what a touch on the photo means. Radii are in the unit of the displayed photo's `size`.
import { findMinimum } from './collections';
import { calculateDistance, calculateVerticalDistance, insertPoint } from './lineGeometry';

const TAP_RADIUS = 10;
const HANDLE_RADIUS = 24;
const SELECT_RADIUS = 20;
const EXTEND_RADIUS = 36;

/** Returns whether a touch that began at `start` has moved far enough to be a drag. */
export function isDrag(start, point, size) {
  return calculateDistance(start, point, size) > TAP_RADIUS;
}

/** Returns the index of the point of `points` that a touch at `point` grabs, or -1. */
export function findHandleIndex(points, point, size) {
  const nearest = findMinimum(points, (handle) => calculateDistance(handle, point, size));
  return calculateDistance(nearest, point, size) <= HANDLE_RADIUS ? points.indexOf(nearest) : -1;
}

/**
 * @returns {{ type: 'addLine' | 'extendLine', points } | { type: 'selectLine', id }
 *   | { type: 'startLine' | 'none' }}
 */
export function interpretTap({ point, lines, selectedLine, pendingPoint, size }) {
  if (pendingPoint) {
    if (!isDrag(pendingPoint, point, size)) return { type: 'none' };
    return { type: 'addLine', points: insertPoint([pendingPoint], point) };
  }

  const getLineDistance = (line) => calculateVerticalDistance(point, line.points, size);
  const nearestLine = findMinimum(lines, getLineDistance);
  if (!nearestLine) return { type: 'startLine' };

  const distance = getLineDistance(nearestLine);
  if (nearestLine !== selectedLine) {
    return distance <= SELECT_RADIUS
      ? { type: 'selectLine', id: nearestLine.id }
      : { type: 'startLine' };
  }
  if (distance > EXTEND_RADIUS) return { type: 'startLine' };
  if (findHandleIndex(selectedLine.points, point, size) !== -1) return { type: 'none' };
  return { type: 'extendLine', points: insertPoint(selectedLine.points, point) };
}
