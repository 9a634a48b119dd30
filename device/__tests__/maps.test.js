import { Linking, Platform } from 'react-native';
import { maps } from '../maps';

jest.mock('react-native-maps', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { android: true, ios: false } } },
}));

test('reads the key flag of its own platform', () => {
  expect(maps.hasApiKey()).toBe({ android: true, ios: false }[Platform.OS]);
});

test('hands plain decimal coordinates to the maps app', async () => {
  const expectedUrls = {
    android: 'geo:58.437200,-0.000001?q=58.437200,-0.000001',
    ios: 'https://maps.apple.com/?daddr=58.437200,-0.000001',
  };

  await maps.openMapsApp({ lat: 58.4372, lng: -9e-7 });

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
});

test('rejects when the phone has no maps app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(maps.openMapsApp({ lat: 58, lng: 15 })).rejects.toThrow('No Activity found');
});
