/** A point on the demo farm, about 140 m from its nearest test site. */
const DEFAULT_POSITION = { lat: 58.4363, lng: 15.5197, accuracyM: 4 };
const FIX_DELAY_MS = 400;
const RESTRICTED_ACCESS_MODES = ['denied', 'disabled', 'approximate'];

/**
 * Tests can change `mode` and `position` in the result's `state`, and read its `watchCount`.
 * @param {'denied' | 'disabled' | 'approximate' | 'timeout' | 'failed'} [options.mode] How the GPS fails.
 */
export function createFakeLocation({
  mode,
  position = DEFAULT_POSITION,
  delayMs = FIX_DELAY_MS,
} = {}) {
  const state = { mode, position, watchCount: 0 };

  function assertAvailable() {
    if (state.mode === 'failed') throw new Error('Current location is unavailable');
  }

  return {
    state,
    requestAccess: async () =>
      RESTRICTED_ACCESS_MODES.includes(state.mode) ? state.mode : 'granted',

    // Like expo-location, this never settles when there is no fix.
    getCurrentPosition: () =>
      new Promise((resolve) => {
        assertAvailable();
        if (state.mode !== 'timeout') setTimeout(() => resolve(state.position), delayMs);
      }),

    async watchPosition(onPosition) {
      assertAvailable();
      state.watchCount += 1;
      const intervalId = setInterval(
        () => state.mode !== 'timeout' && onPosition(state.position),
        delayMs,
      );
      return {
        remove() {
          state.watchCount -= 1;
          clearInterval(intervalId);
        },
      };
    },
  };
}
