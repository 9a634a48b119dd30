import { Linking } from 'react-native';

export const links = {
  openAppSettings: () => Linking.openSettings(),
};
