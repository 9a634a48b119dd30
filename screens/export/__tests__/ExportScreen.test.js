import { act, screen } from '@testing-library/react-native';
import { renderApp, waitUntilSettled } from '../../../dev/testing/renderApp';

const FIELDS = [
  {
    field: { name: 'Åkanten' },
    sessions: [
      { date: '2026-10-09', layers: ['00000'] },
      { date: '2027-05-16', selectedSubtests: ['infiltration'] },
    ],
  },
  { field: { name: 'Mossen' }, actions: [{ customText: 'Dika' }] },
];

async function openExport({ fields = FIELDS, fileMethods, ...overrides } = {}) {
  const app = await renderApp({ fields, ...overrides });
  Object.assign(app.services.files, fileMethods);
  await app.user.pressTab('Settings');
  await app.user.pressButton(/^Export/);
  return app;
}

test('says that there is nothing to export without fields', async () => {
  await openExport({ fields: [] });

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

test('shows the contents and the approximate size first', async () => {
  await openExport({ fileMethods: { getSize: async () => 1_000_000 } });

  expect(screen.getByText('About 1.3 MB')).toBeOnTheScreen();
  expect(screen.getByText('2 fields · 2 tests · 1 photo · 1 measure')).toBeOnTheScreen();
});

test('opens an unfinished subtest', async () => {
  const { user } = await openExport();

  await user.pressButton(/Åkanten · 16 May 2027/);

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('hands the file to the share sheet', async () => {
  const { user, services } = await openExport();

  await user.pressButton('Export');

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\/spadtag-all-2027-05-15\.json$/),
    mimeType: 'application/json',
    title: 'spadtag-all-2027-05-15.json',
  });
});

test('Settings shows the last full export and the sessions that are newer', async () => {
  const { user } = await openExport();

  await user.pressButton('Export');
  await user.pressButton('I have saved it');

  expect(screen.getByText('Last full export: 15 May 2027. 1 test is newer.')).toBeOnTheScreen();
});

test('an export of one field does not count as a full export', async () => {
  const { user } = await openExport();
  await user.pressButton(/All fields/);
  await user.pressRadio('Mossen');

  await user.pressButton('Export');
  await user.pressButton('I have saved it');

  expect(screen.getByText('No full export yet. You have 2 tests to back up.')).toBeOnTheScreen();
});

test('an export that the user has not confirmed does not count as a backup', async () => {
  const { user } = await openExport();

  await user.pressButton('Export');
  await user.pressAndroidBack();

  expect(screen.getByText(/No full export yet/)).toBeOnTheScreen();
});

test('shows an error if the file cannot be shared', async () => {
  const sharing = { shareFile: jest.fn().mockRejectedValue(new Error('Sharing failed')) };
  const { user } = await openExport({ sharing, logError: jest.fn() });

  await user.pressButton('Export');

  expect(screen.getByText('The file could not be shared. Try again.')).toBeOnTheScreen();
});

test('says that a photo was missing', async () => {
  const { user } = await openExport({ fileMethods: { hasFile: async () => false } });

  await user.pressButton('Export');

  expect(screen.getByText(/1 photo is missing or damaged/)).toBeOnTheScreen();
});

test('names a full disk as the cause', async () => {
  const { user } = await openExport({ fileMethods: { getAvailableBytes: () => 0 } });

  await user.pressButton('Export');

  expect(screen.getByRole('alert')).toHaveTextContent(/not enough storage/);
});

test('Cancel stops the export, shares nothing and leaves no file', async () => {
  let finishRead;
  const readBase64 = () => new Promise((resolve) => (finishRead = resolve));
  const { user, services } = await openExport({ fileMethods: { readBase64 } });
  await user.pressButton('Export');

  await user.pressButton('Cancel');
  await act(async () => finishRead('/9j/2Q=='));
  await waitUntilSettled();

  expect(services.sharing.shareFile).not.toHaveBeenCalled();
  expect(await services.fileStore.listPaths()).toEqual([expect.stringContaining('photos/')]);
});
