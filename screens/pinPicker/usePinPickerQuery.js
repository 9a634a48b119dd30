import { getField } from '../../db/fields';
import { listSites } from '../../db/sites';
import { useScreenQuery } from '../../hooks/useScreenQuery';

async function readPickerData(sql, fieldId) {
  const field = await getField(sql, fieldId);
  const allSites = await listSites(sql);
  const fieldSites = allSites.filter((site) => site.fieldId === fieldId);
  return field && { field, sites: fieldSites.length > 0 ? fieldSites : allSites };
}

/** Queries the field and the `sites` to show as landmarks: its own, or else the other fields'. */
export function usePinPickerQuery(fieldId) {
  return useScreenQuery(readPickerData, fieldId, { isSnapshot: true });
}
