import { LIBRARY_CACHE_DIRECTORIES, TEMPORARY_DIRECTORY } from '../domain/storagePaths';
import { listDrafts, saveDraft } from './drafts';
import { deleteUnreferencedPhotos, storePhoto } from './photoStorage';

/** Android may kill the app while the camera is open. The photo then arrives at the next start. */
async function recoverCameraPhoto(services) {
  const { database, photoPicker } = services;
  const uri = await photoPicker.getPendingPhotoUri();
  if (uri === null) return;

  const drafts = await database.read((sql) => listDrafts(sql, 'structure'));
  const draft = drafts.find(({ formValues }) => formValues.isAwaitingPhoto);
  if (!draft) return;

  const photo = await storePhoto(services, uri);
  const formValues = { ...draft.formValues, photo, isAwaitingPhoto: false };
  await database.write((sql) => saveDraft(sql, { ...draft, subtest: 'structure', formValues }));
}

/** Completes or removes what the previous run left. A failure is logged and does not stop the app. */
export async function recoverInterruptedWork(services) {
  await recoverCameraPhoto(services).catch(services.logError);
  for (const directory of [TEMPORARY_DIRECTORY, ...LIBRARY_CACHE_DIRECTORIES]) {
    await services.files.deleteDirectory(directory).catch(services.logError);
  }
  await deleteUnreferencedPhotos(services);
}
