import { listActionItems } from '../db/actionItems';
import { getField } from '../db/fields';
import { listSessionDetails } from '../db/sessionDetails';
import { useScreenQuery } from './useScreenQuery';

async function readFieldHistory(sql, fieldId) {
  const field = await getField(sql, fieldId);
  if (!field) return null;
  return {
    field,
    sessions: await listSessionDetails(sql, [fieldId]),
    actionItems: await listActionItems(sql, [fieldId]),
  };
}

/** Queries `{ field, sessions, actionItems }`. The sessions have their details, newest first. */
export function useFieldHistory(fieldId) {
  return useScreenQuery(readFieldHistory, fieldId);
}
