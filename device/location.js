import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

// Declining Android's network-location dialog would reject the request even with GPS on.
const POSITION_OPTIONS = { accuracy: Accuracy.Highest, mayShowUserSettingsDialog: false };
// Android would otherwise report only every 25 m.
const WATCH_OPTIONS = { ...POSITION_OPTIONS, distanceInterval: 0 };

function convertPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

export const location = {
  /** @returns {Promise<'granted' | 'approximate' | 'denied' | 'disabled'>} */
  async requestAccess() {
    if (!(await hasServicesEnabledAsync())) return 'disabled';
    const { granted, android, ios } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'granted';
  },

  /** Resolves to `{ lat, lng, accuracyM }`. It has no timeout and may never settle. */
  async getCurrentPosition() {
    return convertPosition(await getCurrentPositionAsync(POSITION_OPTIONS));
  },

  /** Resolves to a subscription. The GPS runs until its `remove` is called. */
  watchPosition(onPosition, onError) {
    return watchPositionAsync(
      WATCH_OPTIONS,
      (update) => onPosition(convertPosition(update)),
      (reason) => onError(new Error(reason)),
    );
  },
};
