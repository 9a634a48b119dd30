import { useDeferredValue } from 'react';

/** Renders content that starts outside the viewport after the screen's first paint. */
export function BelowFold({ children }) {
  return useDeferredValue(true, false) && children;
}
