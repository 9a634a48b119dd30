import { useEffect, useEffectEvent, useState } from 'react';
import { FallbackMap } from '../../components/map/FallbackMap';
import { useIsOffline } from '../../components/map/useIsOffline';

const TILE_DELAY_MS = 150;
const SLOW_TILE_DELAY_MS = 12_000;

/**
 * @param {'slow' | 'refused' | 'cached' | 'noKey'} [options.tileMode] How the tiles load.
 * @param {object} [options.backdrops] The component that stands in for the tiles, by map type.
 */
export function createFakeMaps({ tileMode, backdrops = {}, openMapsApp }) {
  function FakeMapView({ mapType, onTilesLoad, ...mapProps }) {
    if (tileMode === 'noKey') throw new Error('API key not found');
    const isOffline = useIsOffline();
    const [hasTiles, setHasTiles] = useState(false);
    const canLoadTiles = tileMode === 'cached' || (tileMode !== 'refused' && !isOffline);

    const finishLoading = useEffectEvent(() => {
      setHasTiles(true);
      onTilesLoad();
    });

    // Like Google's map, it reports nothing when tiles fail.
    useEffect(() => {
      if (!canLoadTiles) return undefined;
      const delayMs = tileMode === 'slow' ? SLOW_TILE_DELAY_MS : TILE_DELAY_MS;
      const timeoutId = setTimeout(() => finishLoading(), delayMs);
      return () => clearTimeout(timeoutId);
    }, [canLoadTiles]);

    return <FallbackMap {...mapProps} Backdrop={hasTiles ? backdrops[mapType] : undefined} />;
  }

  return { MapView: FakeMapView, hasApiKey: () => tileMode !== 'noKey', openMapsApp };
}
