import { screen } from '@testing-library/react-native';
import { OAK_SESSION, openOakResult } from '../../../dev/testing/mapScenarios';

async function openEditor() {
  const app = await openOakResult({ sessions: [{ ...OAK_SESSION, levels: [[0, 40]] }] });
  await app.user.pressButton('More options');
  await app.user.pressButton('Edit test details');
  return app;
}

test('shows the edited details on the result', async () => {
  const { user } = await openEditor();

  await user.fillInput('Spot name', 'Old oak');
  await user.pressButton('Save');

  expect(screen.getByText('North field · Old oak')).toBeOnTheScreen();
});

test('never recaptures the location', async () => {
  const { user, readNewestSession } = await openEditor();

  await user.fillInput('Crop', 'Oats');
  await user.pressButton('Save');

  expect(await readNewestSession()).toMatchObject({ crop: 'Oats', lat: 58.4372, lng: 15.5214 });
});

test('deletes the result of a removed subtest after confirmation', async () => {
  const { user } = await openEditor();
  await user.pressCheckbox(/Infiltration/);
  await user.pressButton('Save');

  await user.pressButton('Remove');

  expect(screen.getByRole('heading', { name: '9 Oct 2026' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/38\.2/)).toEqual([]);
});

test('keeps a subtest when its removal is cancelled', async () => {
  const { user, readNewestSession } = await openEditor();
  await user.pressCheckbox(/Infiltration/);
  await user.pressButton('Save');

  await user.pressButton('Cancel');

  expect(await readNewestSession()).toMatchObject({
    selectedSubtests: ['general', 'infiltration'],
  });
});

test('adds a subtest without a confirmation dialog', async () => {
  const { user } = await openEditor();

  await user.pressCheckbox(/Soil structure/);
  await user.pressButton('Save');

  expect(screen.getByRole('button', { name: /Continue test/ })).toHaveTextContent(
    /Soil structure test/,
  );
});
