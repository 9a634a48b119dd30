import { useEffect, useState } from 'react';
import { useServices } from '../../providers/services';
import { useIsOffline } from './useIsOffline';

const TILE_TIMEOUT_MS = 6000;

/**
 * Returns `tileStatus`: 'loading', 'loaded', 'cached' (loaded while offline) or 'unavailable'.
 * Google's map has no event for a failed tile, so slow and refused tiles both end in the timeout.
 */
export function useTileStatus() {
  const { maps } = useServices();
  const isOffline = useIsOffline();
  const [hasTiles, setHasTiles] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (hasTiles) return undefined;
    const timeoutId = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [hasTiles]);

  function getStatus() {
    if (hasTiles) return isOffline ? 'cached' : 'loaded';
    return !maps.hasApiKey() || isOffline || hasTimedOut ? 'unavailable' : 'loading';
  }

  return { tileStatus: getStatus(), handleTilesLoad: () => setHasTiles(true) };
}
