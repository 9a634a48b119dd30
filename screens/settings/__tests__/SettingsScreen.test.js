import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

test('starts in Swedish on a Swedish device', async () => {
  await renderApp({ getDeviceLanguageCode: () => 'sv' });

  expect(screen.getByText('Inga skiften än')).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const { user, restartApp } = await renderApp();
  await user.pressTab('Settings');
  await user.pressRadio('Svenska');

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Skiften' })).toBeOnTheScreen();
});

test('applies the dark theme at once', async () => {
  const { user } = await renderApp();
  await user.pressTab('Settings');

  await user.pressRadio('Dark');

  expect(screen.getByText('Theme')).toHaveStyle({ color: '#F6F0E9' });
});

test.each([/Google receives your IP address/, /iCloud backup/, /contain the coordinates/])(
  'About discloses %s',
  async (expectedText) => {
    const { user } = await renderApp();
    await user.pressTab('Settings');

    await user.pressButton(/About/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
