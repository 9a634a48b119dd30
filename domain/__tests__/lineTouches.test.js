import { normalizePoint, simplifyStroke } from '../lineGeometry';
import { findHandleIndex, interpretTap } from '../lineTouches';

const size = { width: 400, height: 500 };
const line = {
  id: 'line',
  points: [
    { x: 0.1, y: 0.4 },
    { x: 0.6, y: 0.4 },
  ],
};

test('a touch outside the photo lands on its edge', () => {
  expect(normalizePoint({ x: -20, y: 250 }, size)).toEqual({ x: 0, y: 0.5 });
});

test('a straight stroke drawn from the right becomes its two ends, left first', () => {
  const stroke = Array.from({ length: 301 }, (_, index) => ({ x: 1 - index / 300, y: 0.5 }));

  expect(simplifyStroke(stroke)).toEqual([
    { x: 0, y: 0.5 },
    { x: 1, y: 0.5 },
  ]);
});

test.each([
  [{ x: 0.62, y: 0.42 }, 1],
  [{ x: 0.35, y: 0.4 }, -1],
])('a touch at %j grabs the handle with index %i', (point, expectedIndex) => {
  expect(findHandleIndex(line.points, point, size)).toBe(expectedIndex);
});

describe('a tap', () => {
  const context = { lines: [line], size };

  test('on a line selects it', () => {
    expect(interpretTap({ ...context, point: { x: 0.3, y: 0.41 } })).toEqual({
      type: 'selectLine',
      id: 'line',
    });
  });

  test('beside the selected line extends it', () => {
    const point = { x: 0.9, y: 0.45 };

    expect(interpretTap({ ...context, selectedLine: line, point })).toEqual({
      type: 'extendLine',
      points: [...line.points, point],
    });
  });

  test('away from every line starts a new one', () => {
    expect(interpretTap({ ...context, selectedLine: line, point: { x: 0.3, y: 0.7 } })).toEqual({
      type: 'startLine',
    });
  });

  test('on the pending point makes no line of one point', () => {
    const point = { x: 0.3, y: 0.7 };

    expect(interpretTap({ ...context, pendingPoint: point, point })).toEqual({ type: 'none' });
  });
});
