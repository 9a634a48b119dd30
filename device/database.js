import { openDatabaseAsync } from 'expo-sqlite';

export function openDatabase() {
  // Without `useNewConnection`, Android shares one handle between opens and closes it with either.
  return openDatabaseAsync('spadtag.db', { useNewConnection: true });
}
