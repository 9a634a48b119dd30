import { listActionItems } from '../../db/actionItems';
import { listFields } from '../../db/fields';
import { listStoredSessions } from '../../db/importRows';
import { assertStoredReferences } from './references';

function getStatus(record, stored) {
  if (!stored) return 'new';
  return record.updatedAt !== null && record.updatedAt > stored.updatedAt ? 'newer' : 'skipped';
}

function matchRecords(records, storedRecords) {
  const storedById = new Map(storedRecords.map((stored) => [stored.id, stored]));
  return records.map((record) => {
    const stored = storedById.get(record.id);
    return { record, stored, status: getStatus(record, stored) };
  });
}

/**
 * Compares a file's `contents` with the database. Returns `storedFields`, and `fields`, `sessions`
 * and `actionItems` as matches: `{ record, stored?, status: 'new' | 'skipped' | 'newer' }`.
 */
export async function compareContents(sql, contents) {
  await assertStoredReferences(sql, contents);

  const storedFields = await listFields(sql);
  const sessionIds = contents.sessions.map((session) => session.id);
  const actionFieldIds = [...new Set(contents.actionItems.map((item) => item.fieldId))];
  return {
    storedFields,
    fields: matchRecords(contents.fields, storedFields),
    sessions: matchRecords(contents.sessions, await listStoredSessions(sql, sessionIds)),
    actionItems: matchRecords(contents.actionItems, await listActionItems(sql, actionFieldIds)),
  };
}
