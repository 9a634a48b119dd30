import { screen } from '@testing-library/react-native';
import { openNewSubtest } from '../../../../dev/testing/openScreens';
import { advanceTime } from '../../../../dev/testing/renderApp';

/** Sets the phone's clock to `time` (UTC) on 15 May 2027, and lets the timers notice. */
async function setClock(time) {
  jest.setSystemTime(new Date(`2027-05-15T${time}Z`));
  await advanceTime(400);
}

async function startTimerAtNine(overrides) {
  const app = await openNewSubtest('infiltration', overrides);
  jest.setSystemTime(new Date('2027-05-15T09:00:00Z'));
  await app.user.pressButton('Start timer');
  return app;
}

test('gives the rate when it is stopped', async () => {
  const { user } = await startTimerAtNine();
  await setClock('09:40:00');

  await user.pressButton(/Stop/);

  expect(screen.getByText('38.2 mm/h')).toBeOnTheScreen();
});

test('continues from its start when Stop is undone', async () => {
  const { user } = await startTimerAtNine();
  await user.pressButton(/Stop/);

  await user.pressButton('Undo stop');
  await setClock('09:12:48');

  expect(screen.getByRole('timer')).toHaveTextContent('12:48');
});

test('subtracts the water that is still standing', async () => {
  const { user } = await startTimerAtNine();
  await setClock('11:00:00');

  await user.pressButton('Still standing');
  await user.fillInput('Water left in the ring', '17');

  expect(screen.getByText('4.2 mm/h')).toBeOnTheScreen();
});

test('runs beside the timer of another level', async () => {
  const { user } = await startTimerAtNine();
  await user.pressButton('Add level');
  jest.setSystemTime(new Date('2027-05-15T09:05:00Z'));
  await user.pressButton('Start timer');

  await setClock('09:12:00');

  expect(screen.getAllByRole('timer').map((timer) => timer.props.children)).toEqual([
    '12:00',
    '07:00',
  ]);
});

test('shows on the Fields list after a restart', async () => {
  const { restartApp } = await startTimerAtNine();

  await restartApp();
  await setClock('09:12:48');

  expect(screen.getByRole('button', { name: /Continue test/ })).toHaveTextContent(
    /timer running 12:48/,
  );
});

test('asks for the time or a restart when the clock is set before its start', async () => {
  await startTimerAtNine();

  await setClock('08:30:00');

  expect(screen.getByRole('alert')).toHaveTextContent(/Type the time, or restart the timer/);
  expect(screen.queryByRole('button', { name: /Stop/ })).not.toBeOnTheScreen();
});

test('restores the measured time when a restart is undone', async () => {
  const { user } = await startTimerAtNine();
  await setClock('09:40:00');
  await user.pressButton(/Stop/);
  await user.pressButton('Restart timer');

  await user.pressButton('Undo');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('40');
});

test('gives a haptic signal at start and at stop', async () => {
  const haptics = { signalImpact: jest.fn(async () => {}) };
  const { user } = await startTimerAtNine({ haptics });

  await user.pressButton(/Stop/);

  expect(haptics.signalImpact).toHaveBeenCalledTimes(2);
});

test.each([/Stop/, 'How to do it', 'Continue while it runs'])(
  'keeps the screen awake until %s is pressed',
  async (buttonName) => {
    const keepAwake = {
      acquireLock: jest.fn(async () => {}),
      releaseLock: jest.fn(async () => {}),
    };
    const { user } = await startTimerAtNine({ keepAwake });
    expect(keepAwake.releaseLock).not.toHaveBeenCalled();

    await user.pressButton(buttonName);

    expect(keepAwake.acquireLock).toHaveBeenCalledTimes(1);
    expect(keepAwake.releaseLock).toHaveBeenCalledTimes(1);
  },
);

test('shows on Session result while it runs', async () => {
  const { user } = await startTimerAtNine();

  await user.pressButton('Continue while it runs');
  await setClock('09:12:48');

  expect(screen.getByText('timer running 12:48')).toBeOnTheScreen();
});
