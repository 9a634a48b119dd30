import { screen, within } from '@testing-library/react-native';
import { OAK, OAK_SESSION, openMap } from '../../../dev/testing/mapScenarios';
import { advanceTime, waitUntilSettled } from '../../../dev/testing/renderApp';

async function openCallout(options) {
  const app = await openMap(options);
  await app.user.pressButton(/By the oak/);
  return app;
}

test('opens the result of the newest session', async () => {
  const { user } = await openCallout({ sessions: [OAK_SESSION, { ...OAK, date: '2024-10-01' }] });

  await user.pressButton('Show result');

  expect(screen.getByRole('heading', { name: '9 Oct 2026' })).toBeOnTheScreen();
});

test('lists the sessions of the site, newest first', async () => {
  const sessions = [{ ...OAK, date: '2024-10-01' }, OAK_SESSION, { ...OAK, date: '2025-10-03' }];
  const { user } = await openCallout({ sessions });

  await user.pressButton('3 tests here');

  const dates = within(screen.getByLabelText('3 tests here')).getAllByText(/Oct/);
  expect(dates.map((date) => date.props.children)).toEqual([
    '9 Oct 2026',
    '3 Oct 2025',
    '1 Oct 2024',
  ]);
});

test('shows the distance, the direction and the user offline', async () => {
  await openCallout({ isOffline: true });

  expect(screen.getByText('141 m')).toBeOnTheScreen();
  expect(screen.getByText('north-east · ±4 m')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Your position' })).toBeOnTheScreen();
});

test('follows the user to the site', async () => {
  const { services } = await openCallout();

  services.location.state.position = { lat: 58.43718, lng: 15.5214, accuracyM: 3 };
  await waitUntilSettled();

  expect(screen.getByText('2 m')).toBeOnTheScreen();
  expect(screen.getByText('you are there · ±3 m')).toBeOnTheScreen();
});

test.each([
  ['Close', (user) => user.pressButton('Close')],
  ['another tab', (user) => user.pressTab('Settings')],
  ['Show result', (user) => user.pressButton('Show result')],
])('stops the GPS after %s', async (_, leaveCallout) => {
  const { user, services } = await openCallout();
  expect(services.location.state.watchCount).toBe(1);

  await leaveCallout(user);

  expect(services.location.state.watchCount).toBe(0);
});

test('closes on Android Back and stays on the map', async () => {
  const { user } = await openCallout();

  await user.pressAndroidBack();

  expect(screen.getByLabelText('Pin colours')).toBeOnTheScreen();
});

test.each([
  ['denied', /is not allowed to use your location/],
  ['disabled', /Location is switched off/],
  ['approximate', /only an approximate location/],
  ['timeout', /found no position in time/],
  ['failed', /could not give a position/],
])('says why there is no distance for the GPS mode %s', async (mode, expectedMessage) => {
  await openCallout({ gps: { mode }, logError: jest.fn() });

  await advanceTime(20_000);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('shows the distance after Try again once location is switched on', async () => {
  const { user, services } = await openCallout({ gps: { mode: 'disabled' } });
  services.location.state.mode = undefined;

  await user.pressButton('Try again');

  expect(screen.getByText('141 m')).toBeOnTheScreen();
});

test('hands the coordinates to the maps app', async () => {
  const { user, services } = await openCallout();

  await user.pressButton('Navigate');

  expect(services.maps.openMapsApp).toHaveBeenCalledWith({ lat: 58.4372, lng: 15.5214 });
});

test('shows the coordinates when the phone has no maps app', async () => {
  const { user, services } = await openCallout({ logError: jest.fn() });
  services.maps.openMapsApp.mockRejectedValue(new Error('No Activity found'));

  await user.pressButton('Navigate');

  expect(screen.getByText(/No maps app.*58\.43720, 15\.52140/)).toBeOnTheScreen();
});

test('loads the sessions with Try again after a failed read', async () => {
  const { user, services } = await openMap({ logError: jest.fn() });
  services.databaseFault.mode = 'unreadable';
  await user.pressButton(/By the oak/);
  services.databaseFault.mode = null;

  await user.pressButton('Try again');

  expect(screen.getByRole('button', { name: /9 Oct 2026/ })).toBeOnTheScreen();
});

test('starts a new session at the site', async () => {
  const { user } = await openCallout();

  await user.pressButton('Test here again');

  expect(screen.getByText('Same spot as on 9 Oct 2026')).toBeOnTheScreen();
});
