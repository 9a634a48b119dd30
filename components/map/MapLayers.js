import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';
import { FallbackMap } from './FallbackMap';
import { LayerButton } from './LayerButton';
import { MapControls } from './MapControls';
import { useTileStatus } from './useTileStatus';

const NOTICE_KEYS = { unavailable: 'map.unavailable', cached: 'map.cached' };

/** The injected map stays mounted under the grey one, so that it returns when its tiles arrive. */
export function MapLayers({ layer, onLayerChange, actionButton, ...mapProps }) {
  const { maps, logError } = useServices();
  const { t } = useTranslator();
  const { tileStatus, handleTilesLoad } = useTileStatus();
  // A partly cached area may never count as loaded, so the user can ask to see what there is.
  const [areTilesForced, setAreTilesForced] = useState(false);
  const visibleLayer = tileStatus === 'unavailable' && !areTilesForced ? 'grey' : layer;
  const isGrey = visibleLayer === 'grey';
  const noticeKey = NOTICE_KEYS[tileStatus];

  function chooseLayer(newLayer) {
    setAreTilesForced(tileStatus === 'unavailable');
    onLayerChange(newLayer);
  }

  return (
    <>
      {maps.hasApiKey() && (
        <View aria-hidden={isGrey} style={StyleSheet.absoluteFill}>
          <maps.MapView
            {...mapProps}
            pins={isGrey ? [] : mapProps.pins}
            mapType={layer === 'satellite' ? 'satellite' : 'standard'}
            onTilesLoad={handleTilesLoad}
            onError={logError}
          />
        </View>
      )}
      {isGrey && <FallbackMap {...mapProps} />}
      <MapControls
        camera={mapProps.camera}
        frame={mapProps.frame}
        notice={noticeKey && t(noticeKey)}
        layerButton={
          maps.hasApiKey() && <LayerButton visibleLayer={visibleLayer} onChoose={chooseLayer} />
        }
        actionButton={actionButton}
        onCameraChange={mapProps.onCameraChange}
      />
    </>
  );
}
