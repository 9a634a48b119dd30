import { screen } from '@testing-library/react-native';
import { openNewSubtest } from '../../../../dev/testing/openScreens';

async function typeFirstLevel() {
  const app = await openNewSubtest('infiltration');
  await app.user.pressButton('Type the time');
  await app.user.fillInput('Minutes', '40');
  return app;
}

test('prefills the ring and the volume from the last level used', async () => {
  const { user } = await typeFirstLevel();
  await user.fillInput('Ring inner diameter', '20,5');
  await user.fillInput('Water volume', '1 000');
  await user.pressButton('Save');

  await user.pressButton('Compare');
  await user.pressButton('New test session');
  await user.pressCheckbox(/General questions/);
  await user.pressCheckbox(/Soil structure test/);
  await user.pressButton('Start test');
  await user.pressButton('Start');

  expect(screen.getByLabelText('Ring inner diameter')).toHaveDisplayValue('20.5');
  expect(screen.getByLabelText('Water volume')).toHaveDisplayValue('1000');
});

test('disables Save and says what is missing', async () => {
  const { user } = await typeFirstLevel();

  await user.pressButton('Add level');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Level 2 needs: depth, time')).toBeOnTheScreen();
});

test.each([
  ['Depth', '201', 'Enter 0–200 cm'],
  ['Ring inner diameter', '4', 'Enter 5–50 cm'],
  ['Water volume', '0,500', 'Enter a whole number, 50–5000 ml'],
  ['Minutes', '1441', 'Enter 1–86400 s'],
])('explains why %s cannot be %s', async (label, text, expectedMessage) => {
  const { user } = await typeFirstLevel();

  await user.fillInput(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('restores a removed level on Undo', async () => {
  const { user } = await typeFirstLevel();
  await user.pressButton('Add level');
  await user.fillInput('Depth', '25');
  await user.pressButton('Remove level 2');

  await user.pressButton('Undo');

  expect(screen.getByLabelText('Depth')).toHaveDisplayValue('25');
});

test('shows the saved level with its readings on the result', async () => {
  const { user } = await typeFirstLevel();

  await user.pressButton('Save');

  expect(screen.getByText('38.2 mm/h')).toBeOnTheScreen();
  expect(screen.getByText('15 cm ring · 450 ml · 40:00')).toBeOnTheScreen();
});
