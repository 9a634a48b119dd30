import { groupItems } from '../domain/collections';
import { listActionItems } from './actionItems';
import { listSessionDetails } from './sessionDetails';
import { IN_JSON_LIST } from './statements';

/**
 * Returns `{ field, sessions, actionItems }` for each of `fieldIds` that exists, in the same order.
 * The sessions have their details, newest first.
 */
export async function listFieldHistories(sql, fieldIds) {
  const [fields, sessions, actionItems] = await Promise.all([
    sql.getAllAsync(`SELECT * FROM fields WHERE id ${IN_JSON_LIST}`, [JSON.stringify(fieldIds)]),
    listSessionDetails(sql, fieldIds),
    listActionItems(sql, fieldIds),
  ]);
  const sessionsByFieldId = groupItems(sessions, (session) => session.fieldId);
  const itemsByFieldId = groupItems(actionItems, (item) => item.fieldId);

  return fields
    .sort((first, second) => fieldIds.indexOf(first.id) - fieldIds.indexOf(second.id))
    .map((field) => ({
      field,
      sessions: sessionsByFieldId.get(field.id) ?? [],
      actionItems: itemsByFieldId.get(field.id) ?? [],
    }));
}

/** Returns the history of one field, or null if it does not exist. */
export async function getFieldHistory(sql, fieldId) {
  const [history = null] = await listFieldHistories(sql, [fieldId]);
  return history;
}
