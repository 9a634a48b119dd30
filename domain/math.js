export function calculateSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values) {
  return calculateSum(values) / values.length;
}

/** Rounds half up. `toPrecision` removes the binary error that would round 4.95 down. */
export function roundToOneDecimal(value) {
  return Math.round(Number((value * 10).toPrecision(12))) / 10;
}

export function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}
