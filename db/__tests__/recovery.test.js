import { createTestServices } from '../../dev/testing/testServices';
import { recoverInterruptedWork } from '../recovery';

test.each([
  'cache/temporary/report.pdf',
  'cache/ImagePicker/original.jpg',
  'cache/DocumentPicker/export.json',
])('deletes %s at the next start', async (path) => {
  const services = await createTestServices();
  await services.files.writeBase64(path, 'AQID');

  await recoverInterruptedWork(services);

  expect(await services.files.hasFile(path)).toBe(false);
});
