import { REPORT_PHOTO_FORMAT } from '../../../domain/reportFormat';
import { getPhotoPath, TEMPORARY_DIRECTORY } from '../../../domain/storagePaths';
import { renderFieldReport } from '../../../report/fieldReport';
import { CONTENT_PROGRESS_FRACTION, printReport } from './printReport';

/** Returns a downscaled copy as base64, or null if the file is missing or cannot be decoded. */
async function readDownscaledPhoto({ files, images, generateUuid, logError }, fileName) {
  const photoPath = getPhotoPath(fileName);
  if (!(await files.hasFile(photoPath))) return null;

  let copy;
  try {
    copy = await images.encodeJpeg(files.getUri(photoPath), REPORT_PHOTO_FORMAT);
  } catch (error) {
    logError(error);
    return null;
  }

  const copyPath = `${TEMPORARY_DIRECTORY}/${generateUuid()}.jpg`;
  await files.moveFromUri(copy.uri, copyPath);
  const base64 = await files.readBase64(copyPath);
  await files.deleteFile(copyPath);
  return base64;
}

/** @param {object} content That of `renderFieldReport`, without `photosById`. */
export async function createFieldPdf(job, content) {
  const photos = content.sessions.flatMap((session) => session.structure?.photo ?? []);
  const photosById = new Map();
  // One at a time, because each photo is decoded at its full resolution.
  for (const [index, photo] of photos.entries()) {
    const fraction = (CONTENT_PROGRESS_FRACTION * index) / photos.length;
    job.enterStep({ name: 'photos', fraction, number: index + 1, total: photos.length });
    photosById.set(photo.id, await readDownscaledPhoto(job.services, photo.fileName));
  }
  return printReport(job, renderFieldReport, { ...content, photosById });
}
