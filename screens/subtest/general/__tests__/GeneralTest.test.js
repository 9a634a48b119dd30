import { screen, userEvent } from '@testing-library/react-native';
import { openNewSubtest, openSession } from '../../../../dev/testing/openScreens';
import { waitUntilSettled } from '../../../../dev/testing/renderApp';

const DONT_KNOW_INDEX = 3;

async function chooseOptions(user, optionIndexes) {
  for (const index of optionIndexes) await user.press(screen.getAllByRole('radio')[index]);
}

const getProgress = () => screen.getByRole('progressbar');

test('moves to the next question after an answer', async () => {
  const { user } = await openNewSubtest('general');

  await user.pressRadio(/Often/);

  expect(getProgress()).toHaveAccessibleName('Question 2 of 10');
});

test('gives a haptic signal for an answer', async () => {
  const haptics = { signalSelection: jest.fn(async () => {}) };
  const { user } = await openNewSubtest('general', { haptics });

  await user.pressRadio(/Often/);

  expect(haptics.signalSelection).toHaveBeenCalledTimes(1);
});

test('disables Next until the question is answered', async () => {
  await openNewSubtest('general');

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('labels the live total and verdict as provisional', async () => {
  const { user } = await openNewSubtest('general');

  await chooseOptions(user, [2, 2, 1, DONT_KNOW_INDEX]);

  for (const text of ['Provisional · 1 unknown', '5/20', 'Watch']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Android Back returns to the previous question with its answer', async () => {
  const { user } = await openNewSubtest('general');
  await user.pressRadio(/Often/);

  await user.pressAndroidBack();

  expect(screen.getByRole('radio', { name: /Often/ })).toBeChecked();
});

test('a double tap on Back steps back once', async () => {
  const { user } = await openNewSubtest('general');
  await chooseOptions(user, [0, 0, 0]);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitUntilSettled();

  expect(getProgress()).toHaveAccessibleName('Question 3 of 10');
});

test('resumes at the first unanswered question after a restart', async () => {
  const { user, restartApp } = await openNewSubtest('general');
  await chooseOptions(user, [2, 1, 0]);

  await restartApp();
  await user.pressButton(/Continue test/);

  expect(getProgress()).toHaveAccessibleName('Question 4 of 10');
  expect(screen.getByText('3/20')).toBeOnTheScreen();
});

test('shows the count of unknown answers beside the saved verdict', async () => {
  const { user } = await openNewSubtest('general');
  await chooseOptions(user, Array(10).fill(DONT_KNOW_INDEX));

  await user.pressButton('Save');

  expect(screen.getByRole('heading', { name: '9 Oct 2026' })).toBeOnTheScreen();
  expect(screen.getByText('10 unknown')).toBeOnTheScreen();
});

describe('editing a saved total of 12', () => {
  async function changeFirstAnswer() {
    const app = await openSession({ general: '2222211000' });
    await app.user.pressButton('Edit: General questions');
    await app.user.pressButton(/Standing water/);
    await app.user.pressRadio(/Rarely or never/);
    return app;
  }

  test('changes the result on Save', async () => {
    const { user } = await changeFirstAnswer();

    await user.pressButton('Save');

    expect(screen.getByText('10/20')).toBeOnTheScreen();
  });

  test('leaves the result untouched until Save', async () => {
    const { user } = await changeFirstAnswer();

    await user.pressAndroidBack();

    expect(screen.getByText('12/20')).toBeOnTheScreen();
    expect(screen.getByText('Continue test')).toBeOnTheScreen();
  });

  test('deletes the draft on Discard changes', async () => {
    const { user } = await changeFirstAnswer();

    await user.pressButton('More options');
    await user.pressButton('Discard changes');
    await user.pressButton('Discard');

    expect(screen.getByText('12/20')).toBeOnTheScreen();
    expect(screen.queryByText('Continue test')).not.toBeOnTheScreen();
  });
});
