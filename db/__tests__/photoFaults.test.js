import { parseLayerAnswers } from '../../dev/demo/resultFactories';
import { collectFaultOutcomes } from '../../dev/testing/faultInjection';
import { createTestServices } from '../../dev/testing/testServices';
import { getDraft, saveDraft } from '../drafts';
import { deleteField, listFields } from '../fields';
import { deleteUnreferencedPhotos, storePhoto } from '../photoStorage';
import { getSessionDetails, listSessionDetails } from '../sessionDetails';
import { saveSubtest } from '../subtestResults';

const DRAFT_KEY = { sessionId: 'session', subtest: 'structure' };
const CONSISTENT_FILES = { orphanFileCount: 0, missingFileCount: 0 };

function createServices() {
  const sessions = [
    { id: 'session', date: '2026-10-09', layers: ['00000'] },
    { date: '2025-10-03', layers: ['11111'] },
  ];
  return createTestServices({ fields: [{ field: { id: 'field', name: 'Norrgärdet' }, sessions }] });
}

describe.each([
  { fault: 'one failed call', isCrash: false },
  { fault: 'a killed app', isCrash: true },
])('after $fault at any point', ({ isCrash }) => {
  test('replacing a photo leaves the old result, its draft or the new result', async () => {
    const outcomes = await collectFaultOutcomes({
      createServices,
      isCrash,
      async runOperation(services) {
        const photo = await storePhoto(services, (await services.photoPicker.takePhoto()).uri);
        const result = { photo, lines: [], layers: [{ answers: parseLayerAnswers('22222') }] };
        await services.database.write((sql) =>
          saveDraft(sql, { ...DRAFT_KEY, formValues: { photo } }),
        );
        await services.database.write((sql) => saveSubtest(sql, { ...DRAFT_KEY, result }));
        await deleteUnreferencedPhotos(services);
      },
      readState: ({ database }) =>
        database.read(async (sql) => ({
          score: (await getSessionDetails(sql, 'session')).structure.topsoilScore,
          hasDraft: (await getDraft(sql, DRAFT_KEY)) !== null,
        })),
    });

    expect(outcomes).toEqual([
      { state: { score: 1, hasDraft: false }, ...CONSISTENT_FILES },
      { state: { score: 1, hasDraft: true }, ...CONSISTENT_FILES },
      { state: { score: 5, hasDraft: false }, ...CONSISTENT_FILES },
    ]);
  });

  test('deleting a field leaves all of it or none of it', async () => {
    const outcomes = await collectFaultOutcomes({
      createServices,
      isCrash,
      async runOperation(services) {
        await services.database.write((sql) => deleteField(sql, 'field'));
        await deleteUnreferencedPhotos(services);
      },
      readState: ({ database }) =>
        database.read(async (sql) => ({
          fieldCount: (await listFields(sql)).length,
          sessionCount: (await listSessionDetails(sql, ['field'])).length,
        })),
    });

    expect(outcomes).toEqual([
      { state: { fieldCount: 1, sessionCount: 2 }, ...CONSISTENT_FILES },
      { state: { fieldCount: 0, sessionCount: 0 }, ...CONSISTENT_FILES },
    ]);
  });
});
