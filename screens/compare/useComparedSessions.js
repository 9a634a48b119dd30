import { useState } from 'react';
import { findPrecedingSession } from '../../domain/comparison';

/**
 * Holds the two compared sessions, always in time order. `sessions` are newest first. `earlier` is
 * undefined until a second session is chosen, if the one with `sessionId` is the oldest.
 */
export function useComparedSessions(sessions, sessionId) {
  const [sessionIds, setSessionIds] = useState(() => {
    const session = sessions.find(({ id }) => id === sessionId);
    return [sessionId, findPrecedingSession(sessions, session)?.id];
  });
  const [later, earlier] = sessions.filter(({ id }) => sessionIds.includes(id));
  return { earlier, later, selectPair: (first, second) => setSessionIds([first.id, second.id]) };
}
