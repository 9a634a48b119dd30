import { Buffer } from 'node:buffer';
import { buildSampleId, buildSampleText } from '../../dev/testing/sampleExport';
import { createTestServices } from '../../dev/testing/testServices';
import { createSource, importContent } from '../../dev/testing/transferSteps';
import { prepareImport } from '../import/prepareImport';

const SAMPLE_TEXT = buildSampleText();
const UNKNOWN_ID = buildSampleId(999);

async function getImportError(content, services) {
  const error = await importContent(services ?? (await createTestServices()), content).then(
    () => null,
    (reason) => reason,
  );
  return { ...error };
}

function repeatRecord(record, count) {
  return Array.from({ length: count }, (_, index) => ({
    ...record,
    id: buildSampleId(100 + index),
    order: index,
    depthCm: index + 1,
  }));
}

test.each([
  ['plain text', 'notSpadtag', 'Skifte;Areal\nNorrgärdet;24,5'],
  ['a picture', 'notSpadtag', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['other JSON', 'notSpadtag', '{"type":"FeatureCollection","features":[]}'],
  ['another versioned format', 'notSpadtag', '{"formatVersion":1,"wells":[]}'],
  ['an empty file', 'incomplete', ''],
  ['a file without its last byte', 'incomplete', SAMPLE_TEXT.slice(0, -1)],
  ['a file saved as Latin-1', 'incomplete', Buffer.from(SAMPLE_TEXT, 'latin1')],
  ['two files joined', 'incomplete', SAMPLE_TEXT + SAMPLE_TEXT],
  ['a missing section', 'incomplete', buildSampleText((file) => delete file.actionItems)],
  ['a section that is no list', 'incomplete', buildSampleText((file) => (file.layers = { a: 1 }))],
  ['a later version', 'newerVersion', buildSampleText((file) => (file.formatVersion = 2))],
  ['a later version stated last', 'newerVersion', '{"fields":[{"title":1}],"formatVersion":2}'],
])('refuses %s as %s', async (_, code, content) => {
  expect(await getImportError(content)).toMatchObject({ code });
});

test.each([
  ['fields', 'name', ' '],
  ['fields', 'areaHa', '24,5'],
  ['sessions', 'date', '2026-02-30'],
  ['sessions', 'lat', 91],
  ['layers', 'depthCm', 201],
  ['layers', 'points', [{ x: 0, y: 0.4 }]],
  ['infiltration', 'volumeMl', 49],
  ['infiltration', 'remainingWaterMm', 15],
  ['actionItems', 'targetSeason', 'soon'],
  ['photos', 'id', 'photo 1'],
])('refuses an invalid value in %s at %s', async (section, property, value) => {
  const content = buildSampleText((file) => (file[section][0][property] = value));

  expect(await getImportError(content)).toMatchObject({ rule: 'invalidValue', section, property });
});

test.each([
  ['invalidValue', 'photos', (file) => file.photos.push(null)],
  ['duplicate', 'fields', (file) => file.fields.push(file.fields[0])],
  ['duplicate', 'answers.general', (file) => (file.answers.general[1] = file.answers.general[0])],
  ['duplicate', 'photos', (file) => file.photos.push({ ...file.photos[0], id: UNKNOWN_ID })],
  ['inconsistentLocation', 'sessions', (file) => delete file.sessions[0].lng],
  ['inconsistentLocation', 'sessions', (file) => (file.sessions[0].locationSource = 'none')],
  ['lineOrder', 'layers', (file) => (file.layers[1].depthCm = 25)],
  ['lineOrder', 'layers', (file) => (file.layers[1].order = 2)],
  ['lineOrder', 'layers', (file) => file.layers[1].points.forEach((point) => (point.y = 0.1))],
  ['missingAnswers', 'answers.general', (file) => file.answers.general.pop()],
  ['missingAnswers', 'answers.layer', (file) => file.answers.layer.pop()],
  ['missingField', 'sessions', (file) => (file.sessions[0].fieldId = UNKNOWN_ID)],
  ['missingField', 'actionItems', (file) => (file.actionItems[0].fieldId = UNKNOWN_ID)],
  ['missingLayer', 'answers.layer', (file) => file.layers.pop()],
  ['missingPhoto', 'answers.layer', (file) => file.photos.pop()],
  ['missingPhoto', 'layers', (file) => (file.layers[0].photoId = UNKNOWN_ID)],
  ['missingSession', 'infiltration', (file) => (file.infiltration[0].sessionId = UNKNOWN_ID)],
  ['tooManyLines', 'layers', (file) => (file.layers = repeatRecord(file.layers[0], 21))],
  [
    'tooManyLevels',
    'infiltration',
    (file) => (file.infiltration = repeatRecord(file.infiltration[0], 51)),
  ],
])('enforces the rule %s in %s (case %#)', async (rule, section, editFile) => {
  expect(await getImportError(buildSampleText(editFile))).toMatchObject({ rule, section });
});

test.each([
  ['a PNG', () => 'iVBORw0KGgo='],
  ['a truncated JPEG', (base64) => base64.slice(0, 4000)],
  ['a character outside base64', (base64) => `${base64.slice(0, 99)}!${base64.slice(100)}`],
  ['a number', () => 5],
])('refuses %s as a picture', async (_, editBase64) => {
  const content = buildSampleText(({ photos: [photo] }) => {
    photo.base64 = editBase64(photo.base64);
  });

  expect(await getImportError(content)).toMatchObject({ rule: 'notJpeg' });
});

test('names the field and the session of an invalid line', async () => {
  const { location } = await getImportError(
    buildSampleText((file) => delete file.layers[0].points),
  );

  expect(location).toEqual({ fieldName: 'Norrgärdet', date: '2026-10-09' });
});

test.each([
  ['sessions', 1],
  ['infiltration', 11],
  ['photos', 12],
])('refuses ids in %s that are stored under another owner', async (section, ownerNumber) => {
  const services = await createTestServices();
  await importContent(services, SAMPLE_TEXT);
  const content = SAMPLE_TEXT.replaceAll(buildSampleId(ownerNumber), UNKNOWN_ID);

  expect(await getImportError(content, services)).toMatchObject({ rule: 'idInUse', section });
});

test('refuses a file above 8 GB', async () => {
  const services = await createTestServices();
  services.files.getSize = async () => 8_000_000_001;

  expect(await getImportError(SAMPLE_TEXT, services)).toMatchObject({ code: 'tooLarge' });
});

test('refuses a file whose content does not fit on the disk', async () => {
  const services = await createTestServices();
  services.files.getAvailableBytes = () => 10_000;

  expect(await getImportError(SAMPLE_TEXT, services)).toMatchObject({ code: 'noStorage' });
});

test("reports an empty copy of another app's file as unavailable", async () => {
  const source = { ...createSource(''), isAppCopy: false };

  await expect(prepareImport(await createTestServices(), source)).rejects.toThrow('unavailable');
});
