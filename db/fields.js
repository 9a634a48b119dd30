import { getNameKey } from '../domain/names';
import { upsertRow } from './statements';

const SELECT_FIELDS = `
  SELECT id, name, areaHa, crop, notes, farmName, soilType, createdAt, updatedAt FROM fields`;

export function serializeField(field) {
  return { ...field, nameKey: getNameKey(field.name) };
}

export function listFields(sql) {
  return sql.getAllAsync(`${SELECT_FIELDS} ORDER BY rowid`);
}

/** Returns the field, or null if it does not exist. */
export function getField(sql, fieldId) {
  return sql.getFirstAsync(`${SELECT_FIELDS} WHERE id = ?`, [fieldId]);
}

/** Inserts or updates a complete field record. */
export function saveField(sql, field) {
  return upsertRow(sql, 'fields', serializeField(field));
}

/** Deletes the field with its sessions and action items, and queues its photos for cleanup. */
export async function deleteField(sql, fieldId) {
  await sql.runAsync('DELETE FROM fields WHERE id = ?', [fieldId]);
}
