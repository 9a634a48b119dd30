import { listFieldHistories } from '../../../db/fieldHistories';
import { createTestServices } from '../../../dev/testing/testServices';
import { getPhotoPath } from '../../../domain/storagePaths';
import { createTranslator } from '../../../i18n/translator';
import { createFieldPdf } from '../files/fieldPdf';

const FIELD = { id: 'field-1', name: 'Åkanten' };
const SESSIONS = ['2025-10-09', '2026-10-09'].map((date) => ({
  date,
  depthsCm: [25],
  layers: ['00000', '22222'],
}));
const DOWNSCALED_URI = 'data:image/jpeg;base64,/9j/4A==';

async function prepareReport() {
  const services = await createTestServices({
    fields: [{ field: FIELD, sessions: SESSIONS }],
    images: { encodeJpeg: jest.fn(async () => ({ uri: DOWNSCALED_URI })) },
    logError: jest.fn(),
  });
  const [history] = await services.database.read((sql) => listFieldHistories(sql, [FIELD.id]));
  const job = {
    services,
    translator: createTranslator('en'),
    title: 'Report',
    enterStep: jest.fn(),
  };

  async function createHtml() {
    await createFieldPdf(job, history);
    return services.printer.printToPdf.mock.lastCall[0];
  }
  const photoPaths = history.sessions.map(({ structure }) =>
    getPhotoPath(structure.photo.fileName),
  );
  return { ...services, job, photoPaths, createHtml };
}

test('embeds a 1,000 px copy of each photo', async () => {
  const { createHtml, images, files, photoPaths } = await prepareReport();

  const html = await createHtml();

  expect(html.match(/data:image[^"]+/g)).toEqual([DOWNSCALED_URI, DOWNSCALED_URI]);
  expect(images.encodeJpeg.mock.calls).toEqual(
    photoPaths.map((path) => [files.getUri(path), { maxSidePx: 1000, quality: 0.7 }]),
  );
});

test('reports progress for each photo and for printing', async () => {
  const { createHtml, job } = await prepareReport();

  await createHtml();

  expect(job.enterStep.mock.calls.flat()).toEqual([
    { name: 'photos', fraction: 0, number: 1, total: 2 },
    { name: 'photos', fraction: 0.4, number: 2, total: 2 },
    { name: 'printing', fraction: 0.8 },
  ]);
});

test('keeps the stored photos and deletes their copies', async () => {
  const { createHtml, fileStore, photoPaths } = await prepareReport();

  await createHtml();

  const jpegPaths = (await fileStore.listPaths()).filter((path) => path.endsWith('.jpg'));
  expect(new Set(jpegPaths)).toEqual(new Set(photoPaths));
});

test('prints the other photos when a photo file is missing', async () => {
  const { createHtml, files, photoPaths, logError } = await prepareReport();
  await files.deleteFile(photoPaths[0]);

  const html = await createHtml();

  expect(html.match(/The photo is missing|<img/g)).toEqual(['The photo is missing', '<img']);
  expect(logError).not.toHaveBeenCalled();
});

test('logs a photo that cannot be decoded and prints the others', async () => {
  const { createHtml, images, logError } = await prepareReport();
  const error = new Error('Could not decode the image');
  images.encodeJpeg.mockRejectedValueOnce(error);

  const html = await createHtml();

  expect(html.match(/The photo is missing|<img/g)).toEqual(['The photo is missing', '<img']);
  expect(logError).toHaveBeenCalledWith(error);
});
