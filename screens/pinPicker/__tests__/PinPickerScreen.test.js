import { screen } from '@testing-library/react-native';
import { openNewSession } from '../../../dev/testing/mapScenarios';
import { advanceTime } from '../../../dev/testing/renderApp';

async function openPicker(options) {
  const app = await openNewSession(options);
  await app.user.pressButton('Skip');
  await app.user.pressButton('Place pin');
  return app;
}

test("opens at the field's earlier pin", async () => {
  await openPicker();

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('58.43720, 15.52140');
});

test('has no pin to confirm when nothing locates the field', async () => {
  await openPicker({ sessions: [] });

  expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
});

test('says how far typed coordinates are from a known site', async () => {
  const { user } = await openPicker();

  await user.fillInput('Coordinates', '58,4472 15,5214');

  expect(screen.getByText('1.1 km from By the oak')).toBeOnTheScreen();
});

test('explains why grid coordinates cannot be used', async () => {
  const { user } = await openPicker();

  await user.fillInput('Coordinates', '6477512, 530441');

  expect(screen.getByRole('alert')).toHaveTextContent(/SWEREF 99/);
  expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
});

test('moves the pin to the user on request', async () => {
  const { user } = await openPicker();

  await user.pressButton('Go to my position');

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('58.43630, 15.51970');
});

test('keeps typed coordinates when a requested fix arrives late', async () => {
  const { user } = await openPicker({ gps: { delayMs: 15_000 } });
  await user.pressButton('Go to my position');
  await user.fillInput('Coordinates', '59.5, 16.25');

  await advanceTime(15_000);

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('59.5, 16.25');
});

test('returns to the form with its inputs kept', async () => {
  const { user } = await openNewSession({ gps: { mode: 'denied' } });
  await user.pressCheckbox(/General questions/);

  await user.pressButton('Place pin');
  await user.pressButton('Use this spot');

  expect(screen.getByText('Placed by hand')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /General questions/ })).not.toBeChecked();
});
