import * as v from 'valibot';
import { fieldSchema, sessionSchema } from '../../domain/schemas/records';

function findRecord(records, id) {
  if (typeof id !== 'string') return undefined;
  return records.find(
    (record) => typeof record?.id === 'string' && record.id.toLowerCase() === id.toLowerCase(),
  );
}

/**
 * Returns the `fieldName` and the session `date` that `record` of `section` belongs to, each null
 * if it is unknown. `sections` is unvalidated, so any value in it can have any type.
 */
export function locateRecord(sections, { section, record }) {
  const sessionChild = section === 'layers' ? findRecord(sections.photos, record?.photoId) : record;
  const session =
    section === 'sessions' ? record : findRecord(sections.sessions, sessionChild?.sessionId);
  const field =
    section === 'fields' ? record : findRecord(sections.fields, (session ?? record)?.fieldId);

  return {
    fieldName: v.is(fieldSchema.entries.name, field?.name) ? field.name : null,
    date: v.is(sessionSchema.entries.date, session?.date) ? session.date : null,
  };
}
