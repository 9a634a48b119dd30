import { screen } from '@testing-library/react-native';
import { openNewSubtest, openSession } from '../../../dev/testing/openScreens';

const getHeading = (name) => screen.getByRole('heading', { name });

test('starts with guidance, which for infiltration includes pre-wetting', async () => {
  const { user } = await openSession({ selectedSubtests: ['infiltration'] });

  await user.pressButton(/Continue test/);

  expect(getHeading(/wet the soil/i)).toBeOnTheScreen();
});

test('reopens the guidance and returns to the same step', async () => {
  const { user } = await openNewSubtest('general');
  await user.pressRadio(/Often/);

  await user.pressButton('How to do it');
  await user.pressButton('Back to the test');

  expect(getHeading('How does the field dry out in spring?')).toBeOnTheScreen();
});

test('lets the user leave a subtest for the next one', async () => {
  const { user } = await openSession({ selectedSubtests: ['general', 'infiltration'] });
  await user.pressButton(/Continue test/);
  await user.pressButton('Start');
  await user.pressRadio(/Often/);

  await user.pressButton('More options');
  await user.pressButton('Go to: Infiltration test');

  expect(getHeading('Infiltration test')).toBeOnTheScreen();
});

test('Android Back closes the menu before it steps back', async () => {
  const { user } = await openNewSubtest('general');
  await user.pressRadio(/Often/);
  await user.pressButton('More options');

  await user.pressAndroidBack();

  expect(getHeading('How does the field dry out in spring?')).toBeOnTheScreen();
});

describe('when the draft cannot be written', () => {
  async function answerOnFullDisk() {
    const app = await openNewSubtest('general', { logError: jest.fn() });
    app.services.databaseFault.mode = 'full';
    await app.user.pressRadio(/Often/);
    return app;
  }

  test('shows an error and keeps the answer', async () => {
    await answerOnFullDisk();

    expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
    expect(screen.getByText('2/20')).toBeOnTheScreen();
  });

  test('Try again saves it', async () => {
    const { user, services, restartApp } = await answerOnFullDisk();
    services.databaseFault.mode = null;

    await user.pressButton('Try again');
    await restartApp();
    await user.pressButton(/Continue test/);

    expect(screen.getByText('2/20')).toBeOnTheScreen();
  });

  test('asks before leaving', async () => {
    const { user } = await answerOnFullDisk();

    await user.pressAndroidBack();
    await user.pressAndroidBack();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
