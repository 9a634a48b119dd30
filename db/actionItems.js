import { IN_JSON_LIST, upsertRow } from './statements';

export function serializeActionItem(item) {
  return { ...item, done: Number(item.done) };
}

/** Returns the action items of the given fields, in the order in which they were added. */
export async function listActionItems(sql, fieldIds) {
  const rows = await sql.getAllAsync(
    `SELECT * FROM actionItems WHERE fieldId ${IN_JSON_LIST} ORDER BY rowid`,
    [JSON.stringify(fieldIds)],
  );
  return rows.map((row) => ({ ...row, done: row.done === 1 }));
}

/** Inserts or updates a complete action item record. */
export function saveActionItem(sql, item) {
  return upsertRow(sql, 'actionItems', serializeActionItem(item));
}

/**
 * Saves `item` unless that would leave its measure open twice on its field.
 * Returns whether it was saved.
 */
export async function saveActionItemUnlessDuplicate(sql, item) {
  const openDuplicate = await sql.getFirstAsync(
    'SELECT 1 FROM actionItems WHERE fieldId = ? AND measureKey = ? AND id != ? AND NOT done',
    [item.fieldId, item.measureKey, item.id],
  );
  if (openDuplicate && !item.done) return false;
  await saveActionItem(sql, item);
  return true;
}

export async function deleteActionItem(sql, itemId) {
  await sql.runAsync('DELETE FROM actionItems WHERE id = ?', [itemId]);
}
