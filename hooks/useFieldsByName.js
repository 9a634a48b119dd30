import { listFields } from '../db/fields';
import { sortFields } from '../domain/fieldList';
import { useScreenQuery } from './useScreenQuery';

async function readFieldsByName(sql) {
  return sortFields(await listFields(sql), 'name');
}

/** Queries every field record, sorted by name. */
export function useFieldsByName() {
  return useScreenQuery(readFieldsByName);
}
