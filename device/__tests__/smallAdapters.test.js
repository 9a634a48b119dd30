import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';
import { openDatabase } from '../database';
import { haptics } from '../haptics';
import { keepAwake } from '../keepAwake';
import { getDeviceLanguageCode } from '../language';
import { links } from '../links';
import { systemUi } from '../systemUi';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-localization');
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-system-ui');

test('the database opens on a connection of its own', async () => {
  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('spadtag.db', { useNewConnection: true });
});

test('the device language is that of the first preferred locale', () => {
  getLocales.mockReturnValue([{ languageCode: 'sv' }, { languageCode: 'en' }]);

  expect(getDeviceLanguageCode()).toBe('sv');
});

test('a selection gives the selection haptic', async () => {
  await haptics.signalSelection();

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test('an impact gives a medium haptic', async () => {
  await haptics.signalImpact();

  expect(Haptics.impactAsync).toHaveBeenCalledWith('medium');
});

test('the keep-awake lock is acquired and released by tag', async () => {
  await keepAwake.acquireLock('timer');
  await keepAwake.releaseLock('timer');

  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledWith('timer');
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledWith('timer');
});

test('the Settings link opens the settings of the app', async () => {
  await links.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the splash screen is hidden on request', () => {
  systemUi.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the theme mode %s sets the native colour scheme %s', async (themeMode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await systemUi.applyTheme({ themeMode, backgroundColor: 'black' });

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('black');
});
