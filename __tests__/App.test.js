import { screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { renderApp, startApp } from '../dev/testing/renderApp';
import { createTestServices } from '../dev/testing/testServices';

const FIELDS = [{ field: { name: 'Norrgärdet' } }];

async function startWithFault(mode) {
  const services = await createTestServices({ fields: FIELDS, logError: jest.fn() });
  services.systemUi.hideSplashScreen = jest.fn();
  services.databaseFault.mode = mode;
  return startApp(services);
}

test('renders inside a gesture root, which only a phone checks for', async () => {
  await renderApp();

  expect(screen.UNSAFE_getAllByType(GestureHandlerRootView)[0].parent.type.name).toBe('App');
});

test.each([
  ['unopenable', 'Your data could not be opened'],
  ['newer', 'Update Spadtag'],
  ['unreadable', 'Could not show this'],
])('explains a database that is %s', async (mode, expectedTitle) => {
  await startWithFault(mode);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test.each(['unopenable', 'newer', 'unreadable'])(
  'still has the data once the database is no longer %s',
  async (mode) => {
    const { user, services } = await startWithFault(mode);
    services.databaseFault.mode = null;

    await user.pressButton('Try again');

    expect(screen.getByText('Norrgärdet')).toBeOnTheScreen();
  },
);

test('starts and shows the data on a full disk', async () => {
  await startWithFault('full');

  expect(screen.getByText('Norrgärdet')).toBeOnTheScreen();
});

test.each([null, 'unopenable'])(
  'hides the splash screen with the database fault %s',
  async (mode) => {
    const { services } = await startWithFault(mode);

    expect(services.systemUi.hideSplashScreen).toHaveBeenCalledTimes(1);
  },
);

describe('after a render error', () => {
  function BrokenDatePicker() {
    throw new Error('DatePicker failed to render');
  }

  async function causeRenderError() {
    const app = await renderApp({ fields: FIELDS, DatePicker: BrokenDatePicker });
    await app.user.pressButton(/Norrgärdet/);
    await app.user.pressButton(/New test session/);
    // React logs the error that the boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await app.user.pressButton(/Date/);
    consoleError.mockRestore();
    return app;
  }

  test('shows the recovery screen', async () => {
    await causeRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('Try again returns to the Fields list', async () => {
    const { user } = await causeRenderError();

    await user.pressButton('Try again');

    expect(screen.getByRole('button', { name: /Norrgärdet/ })).toBeOnTheScreen();
  });
});

test('names a full disk as the cause of a failed write', async () => {
  const { user, services } = await renderApp({ logError: jest.fn() });
  await user.pressTab('Settings');
  services.databaseFault.mode = 'full';
  services.files.getAvailableBytes = () => 0;

  await user.pressRadio('Dark');

  expect(screen.getByText(/The phone’s storage is full/)).toBeOnTheScreen();
});
