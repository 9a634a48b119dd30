import { screen } from '@testing-library/react-native';
import { getSessionDetails } from '../../../../db/sessionDetails';
import { openNewSubtest, openSession } from '../../../../dev/testing/openScreens';
import { listPhotoFileNames } from '../../../../dev/testing/testServices';

const readSession = ({ database }) => database.read((sql) => getSessionDetails(sql, 'session'));

/** Adds a line at 10 cm, and chooses one option per digit of `answers`. */
async function describeTwoLayers(answers) {
  const app = await openNewSubtest('structure');
  const { user } = app;
  await user.pressButton('Take photo');
  await user.fillInput('Depth of new line', '10');
  await user.pressButton('Add line');
  await user.pressButton('Describe 2 layers');
  for (const answer of answers) await user.press(screen.getAllByRole('radio').slice(-3)[answer]);
  return app;
}

test('summarises the layer scores and the topsoil score', async () => {
  await describeTwoLayers('0000011111');

  for (const text of ['0–10 cm · Very good', '10+ cm · Fair', '2.2']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('has one layer after "No visible layers"', async () => {
  const { user } = await openNewSubtest('structure');
  await user.pressButton('Take photo');

  await user.pressButton('No visible layers');

  expect(screen.getByRole('radio', { name: /cm$/ })).toHaveAccessibleName('0+ cm');
});

test('resumes at the first unanswered question after a restart', async () => {
  const { user, restartApp } = await describeTwoLayers('0000011');

  await restartApp();
  await user.pressButton(/Continue test/);

  expect(screen.getByRole('radio', { name: '10+ cm' })).toBeChecked();
  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Question 3 of 5');
});

test('saves a count of zero as zero and a blank count as none', async () => {
  const { user, services } = await describeTwoLayers('0000011111');

  await user.fillInput('Earthworms in a spadeful', '0');
  await user.pressButton('Save');

  expect(await readSession(services)).toMatchObject({ earthwormCount: 0, spadeTreadCount: null });
});

test('disables Save while a count is invalid', async () => {
  const { user } = await describeTwoLayers('0000011111');

  await user.fillInput('Treads to sink the spade', '2,5');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number, 0–99');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saving an unchanged result keeps its rows and its photo file', async () => {
  const { user, services } = await openSession({ depthsCm: [0, 25], layers: ['00000', '22222'] });
  const { structure } = await readSession(services);

  await user.pressButton('Edit: Soil structure test');
  await user.pressButton('Save');

  expect((await readSession(services)).structure).toEqual(structure);
  expect(await listPhotoFileNames(services)).toEqual([structure.photo.fileName]);
});

test('Back skips the summary once a new line has left a layer undescribed', async () => {
  const { user } = await openSession({ layers: ['00000'] });
  await user.pressButton('Edit: Soil structure test');
  await user.pressButton('Change lines');
  await user.fillInput('Depth of new line', '25');
  await user.pressButton('Add line');

  await user.pressAndroidBack();

  expect(screen.getByText(/changes here that are not saved/)).toBeOnTheScreen();
});
