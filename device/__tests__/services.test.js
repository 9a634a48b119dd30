// Boots the real app on the real adapters. Only the native side of each library is mocked.
import { screen } from '@testing-library/react-native';
import { startApp } from '../../dev/testing/renderApp';
import { createTestServices } from '../../dev/testing/testServices';
import { createDeviceServices } from '../services';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const sqliteModule = require('../../dev/testing/nativeSqliteModule');
  const requireNativeModule = (name) =>
    name === 'ExpoSQLite' ? sqliteModule : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => () => null);

/** Returns names such as 'files.getUri' and 'openDatabase'. */
function listMemberNames(services) {
  return Object.entries(services).flatMap(([name, service]) =>
    typeof service === 'object' ? Object.keys(service).map((key) => `${name}.${key}`) : name,
  );
}

test('a field and a draft survive a restart', async () => {
  const { user, restartApp } = await startApp(createDeviceServices());
  await user.pressButton('Add field');
  await user.fillInput('Name', 'Norrgärdet');
  await user.pressButton('Save');
  await user.pressButton('Norrgärdet');
  await user.pressButton('New test session');
  await user.pressButton('Start test');
  await user.pressButton('Start');
  await user.pressRadio('Often');

  await restartApp();
  await user.pressButton('Continue test');

  expect(screen.getByText('2/20')).toBeOnTheScreen();
});

test.each(['Map', 'Measures', 'Settings'])('the %s tab opens', async (tabName) => {
  const { user } = await startApp(createDeviceServices());

  await user.pressTab(tabName);

  expect(screen.getByRole('heading', { name: tabName })).toBeOnTheScreen();
});

test('the screen tests fake every service of the phone', async () => {
  const fakeNames = listMemberNames(await createTestServices());

  expect(fakeNames).toEqual(expect.arrayContaining(listMemberNames(createDeviceServices())));
});
