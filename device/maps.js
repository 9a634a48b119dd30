import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { GoogleMapView } from './GoogleMapView';

export const maps = {
  MapView: GoogleMapView,

  /** Mounting `MapView` in a build without a key crashes the app. */
  hasApiKey: () => Constants.expoConfig.extra.hasGoogleMapsKey[Platform.OS],

  /** Rejects if the phone has no maps app. */
  openMapsApp({ lat, lng }) {
    const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    return Linking.openURL(
      Platform.select({
        android: `geo:${coordinates}?q=${coordinates}`,
        ios: `https://maps.apple.com/?daddr=${coordinates}`,
      }),
    );
  },
};
