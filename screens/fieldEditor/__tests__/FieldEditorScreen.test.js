import { screen } from '@testing-library/react-native';
import { listFields } from '../../../db/fields';
import { renderApp } from '../../../dev/testing/renderApp';
import { listPhotoFileNames } from '../../../dev/testing/testServices';

const TESTED_FIELD = {
  field: { name: 'Åkanten', areaHa: 1.255, farmName: 'Ekbacken' },
  sessions: [{ date: '2026-10-09', layers: ['00000'] }],
};

async function openNewField(options) {
  const app = await renderApp(options);
  await app.user.pressButton('Add field');
  return app;
}

async function openTestedField() {
  const app = await renderApp({ fields: [TESTED_FIELD] });
  await app.user.pressButton(/Åkanten/);
  await app.user.pressButton('Edit field');
  return app;
}

test('disables Save while the name is blank', async () => {
  const { user } = await openNewField();

  await user.fillInput('Name', '   ');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent('Name required');
});

test('lists a saved field with its area', async () => {
  const { user } = await openNewField();

  await user.fillInput('Name', ' Norrgärdet ');
  await user.fillInput('Area', '24,5');
  await user.pressButton('Save');

  expect(screen.getByRole('button', { name: /Norrgärdet/ })).toHaveTextContent(
    /24\.5 ha.*Not tested/,
  );
});

test.each([
  ['Name', 'åKANTEN ', 'Another field already has this name'],
  ['Name', 'x'.repeat(61), 'Use at most 60 characters'],
  ['Area', '0', 'Enter 0.01–10000 ha'],
  ['Area', 'ten', 'Enter a number, 0.01–10000 ha'],
  ['Area', '1,250', 'This can be read in two ways. Write 1250 or 1.25'],
])('explains why %s cannot be "%s"', async (label, text, expectedMessage) => {
  const { user } = await openNewField({ fields: [TESTED_FIELD] });

  await user.fillInput(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('offers the farms of the other fields', async () => {
  const { user } = await openNewField({ fields: [TESTED_FIELD] });

  await user.pressButton('Ekbacken');

  expect(screen.getByLabelText('Farm')).toHaveDisplayValue('Ekbacken');
});

test('keeps an area with three decimals when another value is edited', async () => {
  const { user, services } = await openTestedField();

  await user.pressRadio('Clay');
  await user.pressButton('Save');

  expect(await services.database.read(listFields)).toMatchObject([
    { areaHa: 1.255, soilType: 'clay' },
  ]);
});

test('asks before Android Back discards typed text', async () => {
  const { user } = await openNewField();
  await user.fillInput('Name', 'Norrgärdet');

  await user.pressAndroidBack();
  await user.pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Norrgärdet');
});

test('closes the delete dialog on Android Back without deleting', async () => {
  const { user, services } = await openTestedField();
  await user.pressButton('Delete field');

  await user.pressAndroidBack();

  expect(screen.queryByText('Delete Åkanten?')).not.toBeOnTheScreen();
  expect(await services.database.read(listFields)).toHaveLength(1);
});

test('deletes a field with its photo files', async () => {
  const { user, services } = await openTestedField();

  await user.pressButton('Delete field');
  await user.pressButton('Delete');

  expect(screen.getByText('No fields yet')).toBeOnTheScreen();
  expect(await listPhotoFileNames(services)).toEqual([]);
});

test('saves what was typed when Try again follows a failed write', async () => {
  const { user, services } = await openNewField({ logError: jest.fn() });
  await user.fillInput('Name', 'Norrgärdet');
  services.databaseFault.mode = 'full';
  await user.pressButton('Save');
  services.databaseFault.mode = null;

  await user.pressButton('Try again');

  expect(screen.getByRole('button', { name: /Norrgärdet/ })).toBeOnTheScreen();
});
