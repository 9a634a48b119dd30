import { listFields } from '../../db/fields';
import { listUnfinishedSessions } from '../../db/unfinishedSessions';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { estimateExport } from '../../importExport/export/estimateExport';
import { useServices } from '../../providers/services';

/** Queries the `counts`, `byteCount` and `unfinishedSessions` of one field, or of all for null. */
export function useExportQuery(fieldId) {
  const { files } = useServices();

  async function readOverview(sql) {
    const fieldIds = fieldId ? [fieldId] : (await listFields(sql)).map((field) => field.id);
    const sessions = await listUnfinishedSessions(sql);
    return {
      ...(await estimateExport(sql, files, fieldIds)),
      unfinishedSessions: sessions.filter((session) => !fieldId || session.fieldId === fieldId),
    };
  }
  return useScreenQuery(readOverview, fieldId);
}
