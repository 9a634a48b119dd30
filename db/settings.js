import { updateRow } from './statements';

const SETTINGS_ROW_ID = 1;

/** Returns `{ language, themeMode, lastExportedAt }`. `language` is null until one is chosen. */
export function getSettings(sql) {
  return sql.getFirstAsync('SELECT language, themeMode, lastExportedAt FROM settings');
}

export function updateSettings(sql, changes) {
  return updateRow(sql, 'settings', SETTINGS_ROW_ID, changes);
}
