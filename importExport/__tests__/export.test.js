import { saveDraft } from '../../db/drafts';
import { deleteField, listFields } from '../../db/fields';
import { deleteUnreferencedPhotos } from '../../db/photoStorage';
import { buildSampleId, buildSampleText } from '../../dev/testing/sampleExport';
import { createTestServices } from '../../dev/testing/testServices';
import { exportText, importContent } from '../../dev/testing/transferSteps';
import { createExportFile } from '../export/createExportFile';

const SAMPLE = JSON.parse(buildSampleText());
const EXPORTED_AT = '2027-05-14T22:30:00.000Z';

const EXPECTED_FILE = {
  ...SAMPLE,
  exportedAt: EXPORTED_AT,
  answers: {
    general: expect.arrayContaining(SAMPLE.answers.general),
    layer: expect.arrayContaining(SAMPLE.answers.layer),
  },
};

const OTHER_FIELD = {
  field: { name: 'Mossen' },
  sessions: [
    {
      date: '2026-05-01',
      general: '0000000000',
      depthsCm: [20],
      layers: ['00000', '11111'],
      levels: [[0, 10]],
    },
  ],
  actions: [{ customText: 'Dika' }],
};

jest.useFakeTimers({ now: new Date(EXPORTED_AT), doNotFake: ['nextTick', 'queueMicrotask'] });

async function createSampleServices(options) {
  const services = await createTestServices(options);
  await importContent(services, buildSampleText());
  return services;
}

test("exports one field with the sample's records and none of another field", async () => {
  const services = await createSampleServices({ fields: [OTHER_FIELD] });

  const file = JSON.parse(await exportText(services, SAMPLE.fields[0]));

  expect(file).toMatchObject(EXPECTED_FILE);
  expect([file.answers.general.length, file.answers.layer.length]).toEqual([20, 15]);
});

test('exports no draft and no internal column', async () => {
  const services = await createSampleServices();
  const draft = { sessionId: buildSampleId(11), subtest: 'general', formValues: { note: 'typed' } };
  await services.database.write((sql) => saveDraft(sql, draft));

  expect(await exportText(services)).not.toMatch(/typed|nameKey|fileName/);
});

test('names a full export after the local date', async () => {
  const { fileName } = await createExportFile(await createSampleServices(), null);

  expect(fileName).toBe('spadtag-all-2027-05-15.json');
});

test.each([
  ['Norra gärdet', 'spadtag-Norra-gärdet-2027-05-15.json'],
  [`<b>Å/"ö" & 'x'</b>`, 'spadtag-b-Å-ö-x-b-2027-05-15.json'],
  ['???', 'spadtag-field-2027-05-15.json'],
])('names the export of the field %s', async (name, expectedName) => {
  const services = await createTestServices({ fields: [{ field: { name } }] });
  const [field] = await services.database.read(listFields);

  expect((await createExportFile(services, field)).fileName).toBe(expectedName);
});

test('exports a damaged picture as null, so that the file can be imported', async () => {
  const services = await createSampleServices();
  const [photoPath] = await services.fileStore.listPaths();
  await services.fileStore.writeBytes(photoPath, new Uint8Array([0xff, 0xd8, 0xff, 0xe0]));

  expect(JSON.parse(await exportText(services)).photos).toMatchObject([{ base64: null }]);
});

test('exports the data as it was when a deletion starts meanwhile', async () => {
  const services = await createSampleServices();

  const [text] = await Promise.all([
    exportText(services),
    services.database.write((sql) => deleteField(sql, buildSampleId(1))),
    deleteUnreferencedPhotos(services),
  ]);

  expect(JSON.parse(text)).toMatchObject(EXPECTED_FILE);
});

test('leaves no partial file when a photo cannot be read', async () => {
  const services = await createSampleServices({ logError: jest.fn() });
  services.files.readBase64 = jest.fn().mockRejectedValue(new Error('I/O error'));

  await expect(createExportFile(services, null)).rejects.toThrow('unexpected');
  expect(await services.fileStore.listPaths()).toEqual([expect.stringContaining('photos/')]);
});
