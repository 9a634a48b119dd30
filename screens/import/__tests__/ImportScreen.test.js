import { act, screen } from '@testing-library/react-native';
import { renderApp, startApp, waitUntilSettled } from '../../../dev/testing/renderApp';
import { buildSampleText } from '../../../dev/testing/sampleExport';
import { createTestServices } from '../../../dev/testing/testServices';
import { createSource, importContent, readFarm } from '../../../dev/testing/transferSteps';

const SAMPLE_TEXT = buildSampleText();

const NEWER_TEXT = buildSampleText((file) => {
  const updatedAt = '2027-01-01T09:00:00.000Z';
  Object.assign(file.sessions[1], { notes: 'Omgrävd', updatedAt });
  Object.assign(file.actionItems[1], { updatedAt });
});

async function pickFile(content, services) {
  const app = await startApp(services ?? (await createTestServices()));
  app.services.documentPicker.pickFile.mockResolvedValue(createSource(content));
  await app.user.pressTab('Settings');
  await app.user.pressButton(/Import a file/);
  return app;
}

async function pickNewerFile() {
  const services = await createTestServices();
  await importContent(services, SAMPLE_TEXT);
  return pickFile(NEWER_TEXT, services);
}

test('returns to the empty Fields list when the picker is cancelled', async () => {
  const { user, services } = await renderApp();

  await user.pressButton('Import a file');

  expect(services.documentPicker.pickFile).toHaveBeenCalledTimes(1);
  expect(screen.getByText('No fields yet')).toBeOnTheScreen();
});

test('previews the counts and the fields to add', async () => {
  await pickFile(SAMPLE_TEXT);

  expect(screen.getByText('1 field · 2 tests · 2 measures')).toBeOnTheScreen();
  expect(screen.getByText('24.5 ha · 2 tests · 2 measures')).toBeOnTheScreen();
});

test('lists the imported field', async () => {
  const { user } = await pickFile(SAMPLE_TEXT);

  await user.pressButton('Import');
  await user.pressButton('Show fields');

  expect(screen.getByRole('button', { name: /Norrgärdet/ })).toHaveTextContent(/Watch/);
});

test('leaves no data and no file after Back from the preview', async () => {
  const { user, services } = await pickFile(SAMPLE_TEXT);

  await user.pressAndroidBack();

  expect((await readFarm(services)).fields).toEqual([]);
  expect(await services.fileStore.listPaths()).toEqual([]);
});

test('previews a rename', async () => {
  const fields = [{ field: { name: 'Norrgärdet' } }];

  await pickFile(SAMPLE_TEXT, await createTestServices({ fields }));

  expect(screen.getByText('Another field is already called Norrgärdet')).toBeOnTheScreen();
});

test('names the newer records, and keeps the stored ones by default', async () => {
  await pickNewerFile();

  expect(screen.getByText('Norrgärdet · Test 9 Oct 2026')).toBeOnTheScreen();
  expect(screen.getByText('Norrgärdet · Spola utloppet vid ån')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Keep mine/ })).toBeChecked();
});

test('imports the newer version when the user chooses it', async () => {
  const { user, services } = await pickNewerFile();

  await user.pressRadio(/Use the newer version/);
  await user.pressButton('Import');

  expect(screen.getByText('Updated: 1 test · 1 measure')).toBeOnTheScreen();
  expect((await readFarm(services)).sessions[0].notes).toBe('Omgrävd');
});

test.each([
  [/not a Spadtag file/, '%PDF-1.7'],
  [/incomplete or damaged/, SAMPLE_TEXT.slice(0, 5000)],
  [/made by a newer version/, '{"formatVersion":2}'],
  [/too large/, '['.repeat(17)],
  [
    /invalid value for “Water volume”\. Where: Norrgärdet · 3 Oct 2025 · Infiltration test/,
    buildSampleText((file) => (file.infiltration[0].volumeMl = 9000)),
  ],
  [
    /answers are missing from a subtest\. Where: Norrgärdet · 9 Oct 2026 · General questions/,
    buildSampleText((file) => file.answers.general.pop()),
  ],
])('explains a refused file: %s', async (expectedMessage, content) => {
  await pickFile(content);

  expect(screen.getByRole('heading', { name: 'File could not be read' })).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['Cancel', (user) => user.pressButton('Cancel')],
  ['Android Back', (user) => user.pressAndroidBack()],
])('%s stops a running import and changes nothing', async (_, cancelImport) => {
  const { user, services } = await pickFile(SAMPLE_TEXT);
  let finishMove;
  services.files.moveFromUri = () => new Promise((resolve) => (finishMove = resolve));
  await user.pressButton('Import');
  expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();

  await cancelImport(user);
  await act(async () => finishMove());
  await waitUntilSettled();

  expect(screen.getByText('Import cancelled. Nothing has been changed.')).toBeOnTheScreen();
  expect((await readFarm(services)).fields).toEqual([]);
});

test('previews the file that started the app, without the picker', async () => {
  const services = await createTestServices();
  services.incomingFiles.takeInitialFile.mockResolvedValueOnce(createSource(SAMPLE_TEXT));

  await startApp(services);

  expect(screen.getByText('Norrgärdet')).toBeOnTheScreen();
  expect(services.documentPicker.pickFile).not.toHaveBeenCalled();
});

test('replaces an open preview with a file from another app', async () => {
  const { services } = await pickFile(SAMPLE_TEXT);
  const source = createSource(buildSampleText((file) => (file.fields[0].name = 'Mossen')));

  await act(async () => services.incomingFiles.emitFile(source));
  await waitUntilSettled();

  expect(screen.getByText('Mossen')).toBeOnTheScreen();
  expect(await services.fileStore.listPaths()).toHaveLength(1);
});

test('keeps a file from another app open when it closes the picker', async () => {
  const { user, services } = await renderApp();
  let closePicker;
  services.documentPicker.pickFile.mockReturnValue(
    new Promise((resolve) => (closePicker = resolve)),
  );
  await user.pressButton('Import a file');

  await act(async () => services.incomingFiles.emitFile(createSource(SAMPLE_TEXT)));
  await act(async () => closePicker(null));
  await waitUntilSettled();

  expect(screen.getByText('Norrgärdet')).toBeOnTheScreen();
});
