import { parseGeneralAnswers } from '../../dev/demo/resultFactories';
import { createTestServices } from '../../dev/testing/testServices';
import { saveDraft } from '../drafts';
import { deleteField, getField, saveField } from '../fields';
import { listFieldSummaries } from '../fieldSummaries';
import { getSessionDetails, listSessionDetails } from '../sessionDetails';
import { saveSubtest } from '../subtestResults';

const FULL_SESSION = {
  id: 'session',
  date: '2025-10-03',
  general: '2222211000',
  depthsCm: [25],
  layers: ['00000', '22222'],
  levels: [[0, 40]],
};
const DRAFT = { sessionId: 'session', subtest: 'general', formValues: { answers: {} } };

async function createDatabase(sessions = [FULL_SESSION]) {
  const fields = [
    { field: { id: 'field', name: 'Åkanten' }, sessions, actions: [{ measureKey: 'coverCrop' }] },
  ];
  return (await createTestServices({ fields })).database;
}

async function listNonEmptyTables(sql) {
  const tableNames = [];
  for (const { name } of await sql.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    if (await sql.getFirstAsync(`SELECT 1 FROM ${name}`)) tableNames.push(name);
  }
  return tableNames;
}

test('deleting a field deletes every row that belongs to it', async () => {
  const database = await createDatabase();
  await database.write((sql) => saveDraft(sql, DRAFT));

  await database.write((sql) => deleteField(sql, 'field'));

  expect(await database.read(listNonEmptyTables)).toEqual(['settings', 'photoCleanupQueue']);
});

test('saving a field again keeps its sessions', async () => {
  const database = await createDatabase();

  await database.write(async (sql) =>
    saveField(sql, { ...(await getField(sql, 'field')), name: "x'); DROP TABLE sessions; --" }),
  );

  expect(await database.read((sql) => listSessionDetails(sql, ['field']))).toHaveLength(1);
});

test('two fields cannot have names that differ only in case', async () => {
  const database = await createDatabase();

  const writePromise = database.write(async (sql) =>
    saveField(sql, { ...(await getField(sql, 'field')), id: 'other', name: 'åKANTEN' }),
  );

  await expect(writePromise).rejects.toThrow('UNIQUE');
});

test.each([
  "UPDATE sessions SET date = '3 Oct 2025'",
  "UPDATE sessions SET fieldId = 'missing'",
  'UPDATE sessions SET lat = 58, lng = 15',
  'UPDATE generalAnswers SET value = 3',
  'UPDATE generalAnswers SET isUnknown = 1',
  'UPDATE layerLines SET depthCm = 201',
  "UPDATE layerLines SET points = '[{}]'",
  'UPDATE layerScores SET score = 6',
  'UPDATE infiltrationLevels SET seconds = 0',
  'UPDATE actionItems SET measureKey = NULL',
])('the schema refuses %s', async (statement) => {
  const database = await createDatabase();

  await expect(database.write((sql) => sql.execAsync(statement))).rejects.toThrow(
    'constraint failed',
  );
});

test('saving a subtest replaces its result, deletes its draft and updates the session', async () => {
  const database = await createDatabase();
  await database.write((sql) => saveDraft(sql, DRAFT));

  await database.write((sql) =>
    saveSubtest(sql, { ...DRAFT, result: { answers: parseGeneralAnswers('1000000000') } }),
  );

  const session = await database.read((sql) => getSessionDetails(sql, 'session'));
  expect(session).toMatchObject({
    general: { totalScore: 1 },
    draftSubtests: [],
    openSubtests: [],
  });
  expect(session.updatedAt).not.toBe(session.createdAt);
});

test('a subtest is open if it has a draft or is selected without a result', async () => {
  const database = await createDatabase([
    {
      ...FULL_SESSION,
      levels: undefined,
      selectedSubtests: ['infiltration', 'structure', 'general'],
    },
  ]);

  await database.write((sql) => saveDraft(sql, DRAFT));

  expect(await database.read((sql) => getSessionDetails(sql, 'session'))).toMatchObject({
    openSubtests: ['general', 'infiltration'],
  });
});

test('sessions sort by date and then by creation time, newest first', async () => {
  const database = await createDatabase([
    { id: 'morning', date: '2026-10-09', createdAt: '2026-10-09T07:00:00.000Z' },
    { id: 'backdated', date: '2025-10-03', createdAt: '2026-12-01T07:00:00.000Z' },
    { id: 'evening', date: '2026-10-09', createdAt: '2026-10-09T17:00:00.000Z' },
  ]);

  const sessions = await database.read((sql) => listSessionDetails(sql, ['field']));

  expect(sessions.map(({ id }) => id)).toEqual(['evening', 'morning', 'backdated']);
});

test('a field summary has the latest verdict and profile, even if a later session has neither', async () => {
  const database = await createDatabase([
    FULL_SESSION,
    { date: '2024-10-14', general: '0000000000', layers: ['11111'] },
    { date: '2026-10-09', levels: [[0, 40]] },
  ]);

  expect(await database.read(listFieldSummaries)).toMatchObject([
    { lastTestDate: '2026-10-09', general: { verdict: 'problem' }, layerScores: [1, 5] },
  ]);
});

test('a session without results does not change the date of the last test', async () => {
  const database = await createDatabase([FULL_SESSION, { date: '2026-10-09' }]);

  expect(await database.read(listFieldSummaries)).toMatchObject([{ lastTestDate: '2025-10-03' }]);
});
