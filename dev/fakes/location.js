/** A point on the demo farm, about 140 m from its nearest test site. */
const DEFAULT_POSITION = { lat: 58.4363, lng: 15.5197, accuracyM: 4 };
const FIX_DELAY_MS = 400;
const RESTRICTED_ACCESS_MODES = ['denied', 'disabled', 'approximate'];

/** @param {'denied' | 'disabled' | 'approximate' | 'timeout'} [options.mode] How the GPS fails. */
export function createFakeLocation({
  mode,
  position = DEFAULT_POSITION,
  delayMs = FIX_DELAY_MS,
} = {}) {
  return {
    requestAccess: async () => (RESTRICTED_ACCESS_MODES.includes(mode) ? mode : 'granted'),

    // Like expo-location, this never settles when there is no fix.
    getCurrentPosition: () =>
      new Promise((resolve) => {
        if (mode !== 'timeout') setTimeout(() => resolve(position), delayMs);
      }),
  };
}
