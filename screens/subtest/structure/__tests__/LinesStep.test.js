import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getDraft } from '../../../../db/drafts';
import { openNewSubtest, openSession } from '../../../../dev/testing/openScreens';
import { waitUntilSettled } from '../../../../dev/testing/renderApp';

async function openLinesStep() {
  const app = await openNewSubtest('structure');
  await app.user.pressButton('Take photo');
  return app;
}

function fireDrawingEvent(handlerName, [x, y] = []) {
  return act(async () => getByGestureTestId('drawing').handlers[handlerName]({ x, y }));
}

/** Moves a finger through [x, y] positions on the 360 × 480 photo. One position is a tap. */
async function touchPhoto(start, ...positions) {
  await fireDrawingEvent('onBegin', start);
  for (const position of positions) await fireDrawingEvent('onUpdate', position);
  await fireDrawingEvent('onFinalize');
  await waitUntilSettled();
}

async function readLinePoints({ database }) {
  const draft = await database.read((sql) =>
    getDraft(sql, { sessionId: 'session', subtest: 'structure' }),
  );
  return draft.profile.lines.map(({ points }) => points.map(({ x, y }) => `${x},${y}`).join(' '));
}

async function typeLine(user, depth) {
  await user.fillInput('Depth of new line', depth);
  await user.pressButton('Add line');
}

test('stores a dragged line with normalised points', async () => {
  const { services } = await openLinesStep();

  await touchPhoto([0, 240], [180, 264], [360, 240]);

  expect(await readLinePoints(services)).toEqual(['0,0.5 0.5,0.55 1,0.5']);
});

test('makes a line from tapped points', async () => {
  const { services } = await openLinesStep();

  await touchPhoto([36, 240]);
  await touchPhoto([180, 240]);
  await touchPhoto([324, 264]);

  expect(await readLinePoints(services)).toEqual(['0.1,0.5 0.5,0.5 0.9,0.55']);
});

test('moves a point of the selected line', async () => {
  const { services } = await openLinesStep();
  await touchPhoto([0, 240], [360, 240]);

  await touchPhoto([355, 245], [360, 120]);

  expect(await readLinePoints(services)).toEqual(['0,0.5 1,0.25']);
});

test('shows the stroke while the finger is down', async () => {
  await openLinesStep();

  await fireDrawingEvent('onBegin', [0, 240]);
  await fireDrawingEvent('onUpdate', [100, 240]);

  expect(screen.getByTestId('boundaryLine')).toBeOnTheScreen();
});

test('asks for the depth of a drawn line before it continues', async () => {
  await openLinesStep();

  await touchPhoto([0, 240], [360, 240]);

  expect(screen.getByText('Enter the depth of line 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Describe 2 layers' })).toBeDisabled();
});

test('adds lines by typed depths in any order, without a gesture', async () => {
  const { user } = await openLinesStep();

  await typeLine(user, '40');
  await user.pressButton('New line');
  await typeLine(user, '22,5');

  expect(screen.getByRole('button', { name: 'Line 1, 22.5 cm' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Line 2, 40 cm' })).toBeOnTheScreen();
});

test('names the allowed range of a depth', async () => {
  const { user } = await openLinesStep();

  await user.fillInput('Depth of new line', '250');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0–200 cm');
});

test('steps the depth of the selected line by one centimetre', async () => {
  const { user } = await openLinesStep();
  await typeLine(user, '25');

  await user.pressButton('1 cm deeper');

  expect(screen.getByLabelText('Depth of line 1')).toHaveDisplayValue('26');
});

test('keeps an invalid depth, as typed, across a restart', async () => {
  const { user, restartApp } = await openLinesStep();
  await typeLine(user, '25');
  await user.fillInput('Depth of line 1', '2,,5');

  await restartApp();
  await user.pressButton(/Continue test/);

  expect(screen.getByLabelText('Depth of line 1')).toHaveDisplayValue('2,,5');
});

test.each(['Delete', 'Clear'])(
  'Undo after %s restores the line and its answers',
  async (buttonName) => {
    const { user } = await openSession({ depthsCm: [25], layers: ['00000', '22222'] });
    await user.pressButton('Edit: Soil structure test');
    await user.pressButton('Change lines');
    await user.pressButton('Line 1, 25 cm');
    await user.pressButton(buttonName);
    expect(screen.getByRole('button', { name: 'No visible layers' })).toBeEnabled();

    await user.pressButton('Undo');
    await user.pressButton('Describe 2 layers');

    expect(screen.getByText('25+ cm · Very poor')).toBeOnTheScreen();
  },
);
