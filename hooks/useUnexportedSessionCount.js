import { countUnexportedSessions } from '../db/exportRows';
import { useScreenQuery } from './useScreenQuery';

/** Returns how many sessions are newer than the last full export, or undefined until it is read. */
export function useUnexportedSessionCount() {
  return useScreenQuery(countUnexportedSessions).data;
}
