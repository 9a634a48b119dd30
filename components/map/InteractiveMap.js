import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { MapLayers } from './MapLayers';

/**
 * A map with its controls that fills its parent. It takes the props of `FallbackMap` and an
 * `actionButton`. A covered screen shows no map: it would request tiles, and lose its pins on Android.
 */
export function InteractiveMap(props) {
  const isFocused = useIsFocused();
  const [layer, setLayer] = useState('satellite');
  return isFocused && <MapLayers layer={layer} onLayerChange={setLayer} {...props} />;
}
