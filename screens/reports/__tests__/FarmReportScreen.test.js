import { Buffer } from 'buffer';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

function buildField(name, farmName, general = '0000000000') {
  return { field: { name, farmName }, sessions: [{ date: '2026-10-09', general }] };
}

const FIELDS = [
  buildField('Hemskiftet', 'Ekbacken'),
  buildField('Mossen', 'Lillgården', '1111111000'),
  buildField('Åkanten', 'Ekbacken', '2222222222'),
];
const FIELD_NAME_PATTERN = /Hemskiftet|Mossen|Åkanten/g;

async function openFarmReport(options) {
  const app = await renderApp({ fields: FIELDS, ...options });
  await app.user.pressButton('Farm report');
  return app;
}

async function readSharedFile({ sharing, fileStore }) {
  const [{ uri }] = sharing.shareFile.mock.lastCall;
  return Buffer.from(await fileStore.readBytes(fileStore.getPath(uri))).toString();
}

test('reports all fields, worst first', async () => {
  const { user, services } = await openFarmReport();

  await user.pressButton('Share');

  const html = await readSharedFile(services);
  expect(html.match(FIELD_NAME_PATTERN)).toEqual(['Åkanten', 'Mossen', 'Hemskiftet']);
});

test('reports only the farm that the Fields list shows', async () => {
  const { user, services } = await renderApp({ fields: FIELDS });
  await user.pressRadio('Lillgården');
  await user.pressButton('Farm report');

  await user.pressButton('Share');

  expect((await readSharedFile(services)).match(FIELD_NAME_PATTERN)).toEqual(['Mossen']);
});

test('shares the results table of the chosen farm', async () => {
  const { user, services } = await openFarmReport();
  await user.pressRadio('Ekbacken');
  await user.pressRadio(/Results table/);

  await user.pressButton('Share');

  expect((await readSharedFile(services)).match(FIELD_NAME_PATTERN)).toEqual([
    'Hemskiftet',
    'Åkanten',
  ]);
  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\/Results-table-Ekbacken-2027-05-15\.csv$/),
    mimeType: 'text/csv',
    title: 'Results table – Ekbacken',
  });
});

test('writes each field once when they span several batches', async () => {
  const names = Array.from({ length: 21 }, (_, index) => `Skifte ${index + 1}`);
  const { user, services } = await openFarmReport({
    fields: names.map((name) => buildField(name, null)),
  });
  await user.pressRadio(/Results table/);

  await user.pressButton('Share');

  const lines = (await readSharedFile(services)).trimEnd().split('\r\n');
  expect(lines.map((line) => line.split(',')[1])).toEqual(['Field', ...names]);
});

test('shares no partial table when the database cannot be read', async () => {
  const { user, services } = await openFarmReport({ logError: jest.fn() });
  await user.pressRadio(/Results table/);
  services.databaseFault.mode = 'unreadable';

  await user.pressButton('Share');

  expect(screen.getByRole('heading', { name: 'Could not share the report' })).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});
