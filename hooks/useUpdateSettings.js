import { useQueryClient } from '@tanstack/react-query';
import { updateSettings } from '../db/settings';
import { SETTINGS_QUERY_KEY } from '../providers/settings';
import { useWrite } from './useWrite';

/** Returns a function that stores changes to the settings and applies them. */
export function useUpdateSettings() {
  const queryClient = useQueryClient();
  const runWrite = useWrite();
  return (changes) =>
    runWrite(
      (sql) => updateSettings(sql, changes),
      () => queryClient.setQueryData(SETTINGS_QUERY_KEY, (current) => ({ ...current, ...changes })),
    );
}
