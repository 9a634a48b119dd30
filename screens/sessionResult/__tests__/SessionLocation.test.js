import { screen } from '@testing-library/react-native';
import { openOakResult } from '../../../dev/testing/mapScenarios';

test('shows the pin and its coordinates without mounting the tiled map', async () => {
  const MapView = jest.fn();

  await openOakResult({ maps: { MapView, hasApiKey: () => true } });

  expect(screen.getByRole('img', { name: 'Pin of this test' })).toBeOnTheScreen();
  expect(screen.getByText('58.43720, 15.52140')).toBeOnTheScreen();
  expect(MapView).not.toHaveBeenCalled();
});

test('stores a moved pin as manual, without the GPS accuracy', async () => {
  const { user, readNewestSession } = await openOakResult();

  await user.pressButton('Move pin');
  await user.fillInput('Coordinates', '59.5, 16.25');
  await user.pressButton('Use this spot');

  expect(screen.getByText('59.50000, 16.25000')).toBeOnTheScreen();
  expect(await readNewestSession()).toMatchObject({
    locationSource: 'manual',
    locationAccuracyM: null,
  });
});

test('keeps the source of a pin that is confirmed without moving', async () => {
  const { user } = await openOakResult();

  await user.pressButton('Move pin');
  await user.pressButton('Use this spot');

  expect(screen.getByText('From GPS · ±4 m')).toBeOnTheScreen();
});

test('offers to place a pin after it is removed', async () => {
  const { user } = await openOakResult();

  await user.pressButton('Remove pin');

  expect(screen.getByRole('button', { name: /Place pin/ })).toHaveTextContent(/not on the map/);
});

test('restores a removed pin with Undo', async () => {
  const { user } = await openOakResult();
  await user.pressButton('Remove pin');

  await user.pressButton('Undo');

  expect(screen.getByText('58.43720, 15.52140')).toBeOnTheScreen();
  expect(screen.getByText('From GPS · ±4 m')).toBeOnTheScreen();
});
