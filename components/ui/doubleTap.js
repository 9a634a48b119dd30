export const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

// Shared by all controls, because the first tap often puts another control under the finger.
let lastTap = { timeMs: -Infinity, pageX: 0, pageY: 0 };

/** Records a tap and returns true, or returns false for the second tap of a double tap. */
export function registerTap({ pageX = 0, pageY = 0 } = {}) {
  const timeMs = performance.now();
  const isWithinTimeout = timeMs - lastTap.timeMs < DOUBLE_TAP_TIMEOUT_MS;
  const distance = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY);
  if (isWithinTimeout && distance < DOUBLE_TAP_RADIUS) return false;

  lastTap = { timeMs, pageX, pageY };
  return true;
}
