import { getDraft, saveDraft } from '../../db/drafts';
import { getSessionDetails } from '../../db/sessionDetails';
import { buildSampleId, buildSampleText } from '../../dev/testing/sampleExport';
import { createTestServices, listPhotoFileNames } from '../../dev/testing/testServices';
import { importContent, readFarm } from '../../dev/testing/transferSteps';

const SAMPLE_TEXT = buildSampleText();
const LATER_TIME = '2027-01-01T00:00:00.000Z';
const OTHER_PICTURE = '/9j/2Q==';
const USE_NEWER = { shouldUseNewer: true };

async function createServicesWith(content) {
  const services = await createTestServices();
  await importContent(services, content);
  return services;
}

function removeStructureTest(file) {
  Object.assign(file, { photos: [], layers: [], answers: { ...file.answers, layer: [] } });
  const absentValues = { selectedSubtests: null, earthwormCount: null, spadeTreadCount: null };
  Object.assign(file.sessions[1], absentValues);
}

function buildNewerText(editFile) {
  return buildSampleText((file) => {
    Object.assign(file.fields[0], { crop: 'Havre', updatedAt: LATER_TIME });
    Object.assign(file.sessions[1], { notes: 'Omgrävd', updatedAt: LATER_TIME });
    Object.assign(file.actionItems[1], { done: true, updatedAt: LATER_TIME });
    file.infiltration.pop();
    file.photos[0].base64 = OTHER_PICTURE;
    editFile?.(file);
  });
}

test('skips and counts every record of a repeated import', async () => {
  const services = await createServicesWith(SAMPLE_TEXT);

  expect(await importContent(services, SAMPLE_TEXT)).toMatchObject({
    hasChanges: false,
    counts: { skipped: { fields: 1, sessions: 2, actionItems: 2 } },
  });
  expect(await services.fileStore.listPaths()).toHaveLength(1);
});

test('adds a new session to its stored field', async () => {
  const services = await createServicesWith(SAMPLE_TEXT);
  const content = buildSampleText(({ sessions }) =>
    sessions.push({ ...sessions[0], id: buildSampleId(100), date: '2099-05-01' }),
  );

  await importContent(services, content);

  expect(await readFarm(services)).toMatchObject({
    fields: [{ name: 'Norrgärdet' }],
    sessions: [{ date: '2099-05-01' }, { date: '2026-10-09' }, { date: '2025-10-03' }],
  });
});

test('adds only the missing subtest, with its counts, to a stored session', async () => {
  const services = await createServicesWith(buildSampleText(removeStructureTest));

  const preview = await importContent(services, buildNewerText());

  expect(preview.counts.new).toEqual({ fields: 0, sessions: 0, actionItems: 0, subtests: 1 });
  expect((await readFarm(services)).sessions[0]).toMatchObject({
    selectedSubtests: ['general', 'structure', 'infiltration'],
    earthwormCount: 6,
    spadeTreadCount: 3,
    notes: null,
    structure: { photo: { base64: OTHER_PICTURE } },
    infiltration: { levels: [{ depthCm: 0 }, { depthCm: 25 }] },
  });
});

test.each([
  ['newer records when the user keeps theirs', SAMPLE_TEXT, buildNewerText(), false],
  ['older records', buildNewerText(), SAMPLE_TEXT, true],
])('changes nothing for %s', async (_, storedText, content, shouldUseNewer) => {
  const services = await createServicesWith(storedText);
  const expectedFarm = await readFarm(services);

  await importContent(services, content, { shouldUseNewer });

  expect(await readFarm(services)).toEqual(expectedFarm);
});

test('replaces records, results and the photo file with their newer versions', async () => {
  const services = await createServicesWith(SAMPLE_TEXT);

  await importContent(services, buildNewerText(), USE_NEWER);

  const farm = await readFarm(services);
  expect(farm.fields).toMatchObject([{ name: 'Norrgärdet', crop: 'Havre' }]);
  expect(farm.actionItems).toMatchObject([{ done: true }, { done: true }]);
  expect(farm.sessions[0]).toMatchObject({
    notes: 'Omgrävd',
    structure: { photo: { base64: OTHER_PICTURE } },
    infiltration: { levels: [{ depthCm: 0 }] },
  });
  expect(await listPhotoFileNames(services)).toHaveLength(1);
});

test('keeps a subtest and an action that the newer file lacks', async () => {
  const services = await createServicesWith(SAMPLE_TEXT);
  const content = buildNewerText((file) => {
    removeStructureTest(file);
    file.actionItems = [];
  });

  await importContent(services, content, USE_NEWER);

  const farm = await readFarm(services);
  expect(farm.actionItems).toHaveLength(2);
  expect(farm.sessions[0]).toMatchObject({
    selectedSubtests: ['general', 'structure', 'infiltration'],
    earthwormCount: 6,
    structure: { topsoilScore: 2 },
  });
});

test('keeps the stored picture when the newer version of the photo has none', async () => {
  const services = await createServicesWith(SAMPLE_TEXT);
  const content = buildNewerText((file) => (file.photos[0].base64 = null));

  await importContent(services, content, USE_NEWER);

  const { photo } = (await readFarm(services)).sessions[0].structure;
  expect(photo.base64).toBe(JSON.parse(SAMPLE_TEXT).photos[0].base64);
});

test('keeps a draft and its photo when its result is replaced', async () => {
  const services = await createServicesWith(SAMPLE_TEXT);
  const { database } = services;
  const key = { sessionId: buildSampleId(12), subtest: 'structure' };
  const { photo } = (await database.read((sql) => getSessionDetails(sql, key.sessionId))).structure;
  await database.write((sql) => saveDraft(sql, { ...key, formValues: { photo } }));

  await importContent(services, buildNewerText(), USE_NEWER);

  expect(await database.read((sql) => getDraft(sql, key))).toEqual({ photo });
  expect(await listPhotoFileNames(services)).toContain(photo.fileName);
});

test('renames a new field whose name is in use', async () => {
  const services = await createTestServices({ fields: [{ field: { name: 'NORRGÄRDET' } }] });

  const { renames } = await importContent(services, SAMPLE_TEXT);

  expect(renames).toEqual([{ nameInFile: 'Norrgärdet', name: 'Norrgärdet (2)' }]);
  expect((await readFarm(services)).fields[1].name).toBe('Norrgärdet (2)');
});

test('lets two newer fields exchange names', async () => {
  const buildText = (names, changes) =>
    buildSampleText((file) => {
      const field = { ...file.fields[0], ...changes };
      file.fields = names.map((name, index) => ({ ...field, id: buildSampleId(index + 1), name }));
    });
  const services = await createServicesWith(buildText(['Norra', 'Södra']));

  await importContent(
    services,
    buildText(['Södra', 'Norra'], { updatedAt: LATER_TIME }),
    USE_NEWER,
  );

  expect((await readFarm(services)).fields).toMatchObject([{ name: 'Södra' }, { name: 'Norra' }]);
});
