import { act, screen } from '@testing-library/react-native';
import { openMap } from '../../../dev/testing/mapScenarios';
import { advanceTime, waitUntilSettled } from '../../../dev/testing/renderApp';

const queryOfflineNotice = () => screen.queryByText('Map unavailable offline');

async function expectLayer(user, name) {
  await user.pressButton('Map type');
  expect(screen.getByRole('radio', { name })).toBeChecked();
}

test('shows the satellite view when tiles load', async () => {
  const { user } = await openMap();

  await advanceTime(10_000);

  expect(queryOfflineNotice()).not.toBeOnTheScreen();
  await expectLayer(user, 'Satellite');
});

test.each([
  ['offline', { isOffline: true }],
  ['in a build without a key', { tileMode: 'noKey' }],
])('shows the pins and the notice at once %s', async (_, options) => {
  await openMap(options);

  expect(queryOfflineNotice()).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /By the oak/ })).toBeOnTheScreen();
});

test.each(['slow', 'refused'])(
  'shows the grey map after a timeout for %s tiles',
  async (tileMode) => {
    const { user } = await openMap({ tileMode });
    expect(queryOfflineNotice()).not.toBeOnTheScreen();

    await advanceTime(6000);

    expect(queryOfflineNotice()).toBeOnTheScreen();
    await expectLayer(user, 'Grey map with pins');
  },
);

test('returns to the real map when slow tiles arrive', async () => {
  const { user } = await openMap({ tileMode: 'slow' });
  await advanceTime(6000);

  await advanceTime(6000);

  await expectLayer(user, 'Satellite');
});

test('returns to the real map when the network is back', async () => {
  const { user, services } = await openMap({ isOffline: true });

  act(() => services.network.setIsOffline(false));
  await waitUntilSettled();

  await expectLayer(user, 'Satellite');
});

test('shows cached tiles offline', async () => {
  const { user } = await openMap({ isOffline: true, tileMode: 'cached' });

  expect(screen.getByText('Offline: saved map only')).toBeOnTheScreen();
  await expectLayer(user, 'Satellite');
});

test('lets the user see a partly cached map offline', async () => {
  const { user } = await openMap({ isOffline: true });

  await user.pressButton('Map type');
  await user.pressRadio('Standard');

  await expectLayer(user, 'Standard');
});

test('unmounts the map when another tab opens', async () => {
  const { user } = await openMap();

  await user.pressTab('Fields');

  expect(screen.queryByTestId('fallbackMap', { includeHiddenElements: true })).toBeNull();
});
