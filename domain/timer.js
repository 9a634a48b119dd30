import { NUMBER_LIMITS } from './limits';

/**
 * Returns the whole seconds from `timerStartedAt` (ISO timestamp) to `nowMs`, or null if that is
 * negative or above the limit: the clock was changed, or the timer was forgotten.
 */
export function calculateElapsedSeconds(timerStartedAt, nowMs) {
  const seconds = Math.floor((nowMs - Date.parse(timerStartedAt)) / 1000);
  return seconds >= 0 && seconds <= NUMBER_LIMITS.seconds.max ? seconds : null;
}

/** Returns the start time of the first running timer among a draft's levels, or null. */
export function findRunningTimerStart(levels) {
  return levels.find((level) => level.timerStartedAt !== null)?.timerStartedAt ?? null;
}
