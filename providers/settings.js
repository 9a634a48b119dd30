import { createContext, useContext } from 'react';

export const SETTINGS_QUERY_KEY = ['settings'];

export const SettingsContext = createContext(null);

/** Returns the stored `{ language, themeMode, lastExportedAt }`. */
export function useSettings() {
  return useContext(SettingsContext);
}
