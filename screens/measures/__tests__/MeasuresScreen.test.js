import { screen } from '@testing-library/react-native';
import { openField } from '../../../dev/testing/openScreens';
import { renderApp } from '../../../dev/testing/renderApp';

async function openCoverCrop(fields) {
  const app = await renderApp({ fields });
  await app.user.pressTab('Measures');
  await app.user.fillInput('Search measures', ' COVER crop');
  await app.user.pressButton(/Sow a cover crop/);
  return app;
}

test('shows one group on request', async () => {
  const { user } = await renderApp();
  await user.pressTab('Measures');

  await user.pressRadio('Drainage');

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Measures',
    'Drainage',
  ]);
});

test('shows the empty state when a search finds nothing', async () => {
  const { user } = await renderApp();
  await user.pressTab('Measures');

  await user.fillInput('Search measures', 'xyz');

  expect(screen.getByText('No matching measures')).toBeOnTheScreen();
});

test('describes a measure under five headings', async () => {
  await openCoverCrop();

  expect(
    screen
      .getAllByRole('heading')
      .slice(1)
      .map((heading) => heading.props.children),
  ).toEqual(['What to do', 'Why it helps', 'When', 'How soon it shows', 'When not to do it']);
});

test.each([
  [[], '1 measure added to Mossen'],
  [[{ measureKey: 'coverCrop', doneDate: '2026-08-12' }], '1 measure added to Mossen'],
  [[{ measureKey: 'coverCrop' }], 'Already on the list'],
])(
  'adding a cover crop to a field with the actions %j says "%s"',
  async (actions, expectedMessage) => {
    const { user } = await openCoverCrop([{ field: { name: 'Mossen' }, actions }]);

    await user.pressButton('Add to a field');
    await user.pressButton('Mossen');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('offers to add a field when there is none', async () => {
  await openCoverCrop();

  expect(screen.getByRole('button', { name: 'Add field' })).toBeOnTheScreen();
});

test('an open measure cannot be selected again from an action list', async () => {
  const { user } = await openField({ actions: [{ measureKey: 'lowerTyrePressure' }] });
  await user.pressButton(/Action list/);

  await user.pressButton('Add from examples');

  expect(screen.getByRole('checkbox', { name: /Lower the tyre pressure/ })).toBeDisabled();
});
