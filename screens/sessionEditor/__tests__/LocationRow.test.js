import { screen } from '@testing-library/react-native';
import { openNewSession } from '../../../dev/testing/mapScenarios';
import { advanceTime } from '../../../dev/testing/renderApp';

const GPS_TIMEOUT_MS = 20_000;
const SLOW_GPS = { delayMs: 15_000 };

async function placePin(user) {
  await user.pressButton(/Place pin/);
  await user.fillInput('Coordinates', '59.5, 16.25');
  await user.pressButton('Use this spot');
}

test.each([
  ['denied', 'Spadtag is not allowed to use your location.'],
  ['disabled', 'Location is switched off on this phone.'],
  ['approximate', 'The phone gives only an approximate location.'],
  ['timeout', 'The GPS found no position in time.'],
  ['failed', 'The phone could not give a position.'],
])('explains the GPS mode %s and offers a pin or Skip', async (mode, expectedMessage) => {
  await openNewSession({ gps: { mode }, logError: jest.fn() });

  await advanceTime(GPS_TIMEOUT_MS);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place pin' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('finds the position with Try again', async () => {
  const { user, services } = await openNewSession({ gps: { mode: 'disabled' } });
  services.location.state.mode = undefined;

  await user.pressButton('Try again');

  expect(screen.getByText('From GPS · ±4 m')).toBeOnTheScreen();
});

test("opens the phone's settings when location is denied", async () => {
  const { user, services } = await openNewSession({ gps: { mode: 'denied' } });

  await user.pressButton('Open Settings');

  expect(services.links.openAppSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['found', undefined],
  ['late', SLOW_GPS],
])('stores no %s position after Skip', async (_, gps) => {
  const { user, readNewestSession } = await openNewSession({ gps });

  await user.pressButton('Skip');
  await user.pressButton('Start test');
  await advanceTime(GPS_TIMEOUT_MS);

  expect(await readNewestSession()).toMatchObject({ lat: null, locationSource: 'none' });
});

test('returns to the GPS after Skip', async () => {
  const { user } = await openNewSession();
  await user.pressButton('Skip');

  await user.pressButton('Use GPS');

  expect(screen.getByText('From GPS · ±4 m')).toBeOnTheScreen();
});

test('adds a fix that arrives after the test has started', async () => {
  const { user, readNewestSession } = await openNewSession({ gps: SLOW_GPS });
  await user.pressButton('Start test');
  expect(await readNewestSession()).toMatchObject({ locationSource: 'none' });

  await advanceTime(GPS_TIMEOUT_MS);

  expect(await readNewestSession()).toMatchObject({ lat: 58.4363, locationSource: 'gps' });
});

test('says so when the GPS times out after the test has started', async () => {
  const { user } = await openNewSession({ gps: { mode: 'timeout' } });
  await user.pressButton('Start test');

  await advanceTime(GPS_TIMEOUT_MS);

  expect(screen.getByText(/You can place a pin from the result/)).toBeOnTheScreen();
});

test('keeps a manual pin when a fix arrives before Start', async () => {
  const { user, readNewestSession } = await openNewSession({ gps: SLOW_GPS });
  await placePin(user);

  await advanceTime(GPS_TIMEOUT_MS);
  await user.pressButton('Start test');

  expect(await readNewestSession()).toMatchObject({
    lat: 59.5,
    lng: 16.25,
    locationSource: 'manual',
  });
});

test('keeps a pin placed from the result when a late fix arrives', async () => {
  const { user, readNewestSession } = await openNewSession({ gps: SLOW_GPS });
  await user.pressButton('Start test');
  await user.pressButton('Back');
  await user.pressButton('15 May 2027');
  await placePin(user);

  await advanceTime(GPS_TIMEOUT_MS);

  expect(await readNewestSession()).toMatchObject({ lat: 59.5, locationSource: 'manual' });
});

test('offers the name of a site within 30 m', async () => {
  const position = { lat: 58.4374, lng: 15.5214, accuracyM: 4 };
  const { user, readNewestSession } = await openNewSession({ gps: { position } });

  await user.pressCheckbox(/Use the name By the oak/);
  await user.pressButton('Start test');

  expect(await readNewestSession()).toMatchObject({ date: '2027-05-15', siteName: 'By the oak' });
});

test('offers no name of a site that is further away', async () => {
  await openNewSession();

  expect(screen.queryByText(/Use the name/)).not.toBeOnTheScreen();
});
