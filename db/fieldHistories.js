import { groupItems } from '../domain/collections';
import { listActionItems } from './actionItems';
import { listSessionDetails } from './sessionDetails';
import { IN_JSON_LIST } from './statements';

/**
 * Returns `{ field, sessions, actionItems }` for each of `fieldIds`, in the same order. The
 * sessions have their details, newest first.
 */
export async function listFieldHistories(sql, fieldIds) {
  const fields = await sql.getAllAsync(`SELECT * FROM fields WHERE id ${IN_JSON_LIST}`, [
    JSON.stringify(fieldIds),
  ]);
  const getFieldId = (record) => record.fieldId;
  const sessionsByFieldId = groupItems(await listSessionDetails(sql, fieldIds), getFieldId);
  const itemsByFieldId = groupItems(await listActionItems(sql, fieldIds), getFieldId);

  return fieldIds.map((fieldId) => ({
    field: fields.find(({ id }) => id === fieldId),
    sessions: sessionsByFieldId.get(fieldId) ?? [],
    actionItems: itemsByFieldId.get(fieldId) ?? [],
  }));
}
