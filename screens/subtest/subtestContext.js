import { createContext, useContext } from 'react';

export const SubtestContext = createContext(null);

/** Returns the open `subtest`, its `session` and `field`, and the result of `useDraftForm`. */
export function useSubtest() {
  return useContext(SubtestContext);
}
