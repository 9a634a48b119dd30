import { collectFaultOutcomes } from '../../dev/testing/faultInjection';
import { buildSampleId, buildSampleText } from '../../dev/testing/sampleExport';
import { createTestServices } from '../../dev/testing/testServices';
import { createSource, importContent, readFarm } from '../../dev/testing/transferSteps';
import { applyImport } from '../import/applyImport';
import { prepareImport } from '../import/prepareImport';

const EMPTY_STATE = { farm: { fields: [], sessions: [], actionItems: [] }, fileCount: 0 };

const NEWER_TEXT = buildSampleText((file) => {
  file.fields.push({ ...file.fields[0], id: buildSampleId(100) });
  file.actionItems.push({ ...file.actionItems[0], id: buildSampleId(101) });
  file.sessions[1].updatedAt = '2027-01-01T00:00:00.000Z';
  file.photos[0].base64 = '/9j/2Q==';
});

async function readState(services) {
  const paths = await services.fileStore.listPaths();
  return { farm: await readFarm(services), fileCount: paths.length };
}

test.each([
  { fault: 'one failed call', isCrash: false },
  { fault: 'a killed app', isCrash: true },
])('after $fault at any point, the data is wholly before or after', async ({ isCrash }) => {
  async function createServices() {
    const services = await createTestServices();
    await importContent(services, buildSampleText());
    return services;
  }
  const runOperation = (services) => importContent(services, NEWER_TEXT, { shouldUseNewer: true });
  const referenceServices = await createServices();
  const stateBefore = await readState(referenceServices);
  await runOperation(referenceServices);
  const stateAfter = await readState(referenceServices);

  const outcomes = await collectFaultOutcomes({ createServices, runOperation, readState, isCrash });

  expect(outcomes).toEqual([
    { state: stateBefore, orphanFileCount: 0, missingFileCount: 0 },
    { state: stateAfter, orphanFileCount: 0, missingFileCount: 0 },
  ]);
});

function runAfterCall(files, methodName, callback) {
  const method = files[methodName];
  files[methodName] = (...parameters) => method(...parameters).then(callback);
}

test('cancelling while the file is read leaves nothing', async () => {
  const services = await createTestServices();
  const controller = new AbortController();
  runAfterCall(services.files, 'writeBase64', () => controller.abort());

  const promise = prepareImport(services, createSource(NEWER_TEXT), { signal: controller.signal });

  await expect(promise).rejects.toThrow('cancelled');
  expect(await readState(services)).toEqual(EMPTY_STATE);
});

test('cancelling after a photo has been moved in leaves nothing', async () => {
  const services = await createTestServices();
  const prepared = await prepareImport(services, createSource(NEWER_TEXT));
  const controller = new AbortController();
  runAfterCall(services.files, 'moveFromUri', () => controller.abort());

  const promise = applyImport(services, prepared, { signal: controller.signal });

  await expect(promise).rejects.toThrow('cancelled');
  expect(await readState(services)).toEqual(EMPTY_STATE);
});

test('a disk that fills after the preview is named as the cause and leaves nothing', async () => {
  const services = await createTestServices({ logError: jest.fn() });
  const prepared = await prepareImport(services, createSource(NEWER_TEXT));
  services.databaseFault.mode = 'full';
  services.files.getAvailableBytes = () => 120_000_000;

  await expect(applyImport(services, prepared, {})).rejects.toThrow('noStorage');
  expect(await readState(services)).toEqual(EMPTY_STATE);
});

test.each([
  { isAppCopy: true, isKept: false },
  { isAppCopy: false, isKept: true },
])('a source with isAppCopy=$isAppCopy is kept: $isKept', async ({ isAppCopy, isKept }) => {
  const services = await createTestServices();
  const { files } = services;
  const path = 'document/Inbox/spadtag.json';
  await files.copyFromUri(createSource(NEWER_TEXT).uri, path);

  await prepareImport(services, { uri: files.getUri(path), isAppCopy });

  expect(await files.hasFile(path)).toBe(isKept);
});
