import { Buffer } from 'node:buffer';
import { listActionItems } from '../../db/actionItems';
import { listFields } from '../../db/fields';
import { listSessionDetails } from '../../db/sessionDetails';
import { getPhotoPath } from '../../domain/storagePaths';
import { createExportFile } from '../../importExport/export/createExportFile';
import { applyImport } from '../../importExport/import/applyImport';
import { buildPreview } from '../../importExport/import/buildPreview';
import { prepareImport } from '../../importExport/import/prepareImport';

/** Returns `content`, text or bytes, as the picker returns a file. */
export function createSource(content) {
  const uri = `data:application/json;base64,${Buffer.from(content).toString('base64')}`;
  return { uri, isAppCopy: true };
}

/** Imports `content` and returns its preview. */
export async function importContent(services, content, { shouldUseNewer = false } = {}) {
  const prepared = await prepareImport(services, createSource(content));
  await applyImport(services, prepared, { shouldUseNewer });
  return buildPreview(prepared.comparison, shouldUseNewer);
}

export async function exportText(services, field = null) {
  const { path } = await createExportFile(services, field);
  return Buffer.from(await services.fileStore.readBytes(path)).toString();
}

async function embedPicture({ fileStore }, session) {
  if (!session.structure) return session;
  const { fileName, ...photo } = session.structure.photo;
  const bytes = await fileStore.readBytes(getPhotoPath(fileName));
  const base64 = bytes ? Buffer.from(bytes).toString('base64') : null;
  return { ...session, structure: { ...session.structure, photo: { ...photo, base64 } } };
}

/** Returns all data as the screens read it, with each photo's `base64` instead of its file name. */
export function readFarm(services) {
  return services.database.read(async (sql) => {
    const fields = await listFields(sql);
    const fieldIds = fields.map((field) => field.id);
    const sessions = await listSessionDetails(sql, fieldIds);
    return {
      fields,
      sessions: await Promise.all(sessions.map((session) => embedPicture(services, session))),
      actionItems: await listActionItems(sql, fieldIds),
    };
  });
}
