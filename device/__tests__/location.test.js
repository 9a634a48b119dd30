import {
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const UPDATE = { coords: { latitude: 58.4, longitude: 15.5, accuracy: 6 } };

test.each([
  [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedAccess) => {
  requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await location.requestAccess()).toBe(expectedAccess);
});

test('reports location services that are switched off', async () => {
  hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await location.requestAccess()).toBe('disabled');
});

test('requests one position at the highest accuracy without the settings dialog', async () => {
  getCurrentPositionAsync.mockResolvedValue(UPDATE);

  expect(await location.getCurrentPosition()).toEqual({ lat: 58.4, lng: 15.5, accuracyM: 6 });
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 5,
    mayShowUserSettingsDialog: false,
  });
});

test('watches every change of position', async () => {
  const onPosition = jest.fn();
  await location.watchPosition(onPosition, jest.fn());
  const [options, emitUpdate] = watchPositionAsync.mock.lastCall;

  emitUpdate(UPDATE);

  expect(options).toEqual({ accuracy: 5, mayShowUserSettingsDialog: false, distanceInterval: 0 });
  expect(onPosition).toHaveBeenCalledWith({ lat: 58.4, lng: 15.5, accuracyM: 6 });
});

test('reports the reason for a failed watch as an Error', async () => {
  const onError = jest.fn();
  await location.watchPosition(jest.fn(), onError);
  const [, , emitError] = watchPositionAsync.mock.lastCall;

  emitError('Location unavailable');

  expect(onError).toHaveBeenCalledWith(new Error('Location unavailable'));
});
