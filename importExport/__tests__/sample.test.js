import { buildSampleText } from '../../dev/testing/sampleExport';
import { createTestServices } from '../../dev/testing/testServices';
import { importContent, readFarm } from '../../dev/testing/transferSteps';

const SAMPLE_TEXT = buildSampleText();
const SAMPLE = JSON.parse(SAMPLE_TEXT);

async function importFarm(content) {
  const services = await createTestServices();
  await importContent(services, content);
  return readFarm(services);
}

function rewriteObjects(rewriteEntries) {
  const isObject = (value) => value && typeof value === 'object' && !Array.isArray(value);
  const file = JSON.parse(SAMPLE_TEXT, (_, value) =>
    isObject(value) ? Object.fromEntries(rewriteEntries(Object.entries(value))) : value,
  );
  return JSON.stringify(file);
}

test('imports the sample with its scores, rates, photo and actions', async () => {
  expect(await importFarm(SAMPLE_TEXT)).toMatchObject({
    fields: [{ name: 'Norrgärdet' }],
    actionItems: [{ done: true }, { done: false }],
    sessions: [
      {
        date: '2026-10-09',
        general: { totalScore: 7, maxScore: 20, verdict: 'watch' },
        structure: {
          photo: { base64: SAMPLE.photos[0].base64 },
          layers: [
            { topCm: 0, bottomCm: 25, score: 2 },
            { topCm: 25, bottomCm: 40, score: 4 },
            { topCm: 40, bottomCm: null, score: 3 },
          ],
        },
        infiltration: {
          levels: [
            { depthCm: 0, rateMmPerH: 38.2 },
            { depthCm: 25, rateMmPerH: 4.2 },
          ],
        },
      },
      {
        date: '2025-10-03',
        general: { totalScore: 12, verdict: 'problem', unknownCount: 1 },
        structure: null,
        infiltration: { levels: [{ depthCm: 0, rateMmPerH: 8.5 }] },
      },
    ],
  });
});

test.each([
  ['tab indentation', JSON.stringify(SAMPLE, null, '\t')],
  ['Windows line ends', `${JSON.stringify(SAMPLE, null, 4)}\n`.replaceAll('\n', '\r\n')],
  ['a byte-order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['reversed keys', rewriteObjects((entries) => entries.reverse())],
  ['unknown keys', rewriteObjects((entries) => [['extra', { fields: [{ id: 1 }] }], ...entries])],
  ['absent nulls', rewriteObjects((entries) => entries.filter(([, value]) => value !== null))],
  ['upper-case ids', SAMPLE_TEXT.replace(/(?<="id":")[^"]+/g, (id) => id.toUpperCase())],
  ['escaped characters', SAMPLE_TEXT.replaceAll('/', '\\/').replaceAll('ä', '\\u00e4')],
  ['decomposed letters', SAMPLE_TEXT.normalize('NFD')],
  ['time zone offsets', SAMPLE_TEXT.replaceAll('T11:00:00.000Z', 'T13:00:00+02:00')],
  ['wrong rates', SAMPLE_TEXT.replace(/"rateMmPerH":[\d.]+/g, '"rateMmPerH":999')],
  ['no selectedSubtests', SAMPLE_TEXT.replace(/"selectedSubtests":\[.*?\],/g, '')],
  ['reversed lines', buildSampleText((file) => file.layers.reverse())],
  [
    'records that exceed one page of the buffer',
    buildSampleText((file) => (file.fields[0].extra = 'ä'.repeat(1_100_000))),
  ],
])('gives the same result with %s', async (_, content) => {
  expect(content).not.toBe(SAMPLE_TEXT);

  expect(await importFarm(content)).toEqual(await importFarm(SAMPLE_TEXT));
});

test('keeps the lines and answers of a photo without a picture', async () => {
  const farm = await importFarm(buildSampleText((file) => (file.photos[0].base64 = null)));

  expect(farm.sessions[0].structure).toMatchObject({
    photo: { base64: null },
    lines: [{ depthCm: 25 }, { depthCm: 40 }],
    topsoilScore: 2,
  });
});

test('leaves only the photo on disk, under a name that the file cannot choose', async () => {
  const services = await createTestServices({ generateUuid: () => 'generated' });

  await importContent(
    services,
    buildSampleText((file) => (file.photos[0].fileName = 'other.jpg')),
  );

  expect(await services.fileStore.listPaths()).toEqual(['document/photos/generated.jpg']);
});
