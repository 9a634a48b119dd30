import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '../domain/mapCamera';
import { CAMERA_ANIMATION_MS } from '../theme/mapMetrics';
import { GooglePin } from './GooglePin';

// "hybrid" is the satellite picture with roads and place names.
const MAP_TYPES = { satellite: 'hybrid', standard: 'standard' };

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function convertToPosition({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

function convertToGoogleCamera({ lat, lng, zoom }) {
  return { center: convertToCoordinate({ lat, lng }), zoom, heading: 0, pitch: 0 };
}

/** On Android, a marker that moves among its siblings leaves a copy of itself on the map. */
function sortById(pins) {
  return [...pins].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Google's map behind the MapView interface, which `FallbackMap` documents. */
export function GoogleMapView({
  camera,
  bottomInset,
  mapType,
  pins,
  userPosition,
  onCameraChange,
  onPress,
  onPinPress,
  onTilesLoad,
  onError,
}) {
  const mapRef = useRef(null);
  const isGestureActiveRef = useRef(false);
  const [initialCamera] = useState(() => convertToGoogleCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const { lat, lng, zoom } = camera;

  useEffect(() => {
    if (!isReady || isGestureActiveRef.current) return;
    const googleCamera = convertToGoogleCamera({ lat, lng, zoom });
    mapRef.current.animateCamera(googleCamera, { duration: CAMERA_ANIMATION_MS });
  }, [isReady, lat, lng, zoom, bottomInset]);

  function handleMoveStart(_, { isGesture }) {
    isGestureActiveRef.current = isGesture;
  }

  // The event's region has no zoom, and its centre is not the camera's when the map is padded.
  function handleMoveEnd(_, { isGesture }) {
    isGestureActiveRef.current = false;
    if (!isGesture) return;
    mapRef.current
      .getCamera()
      .then(
        (moved) => onCameraChange({ ...convertToPosition(moved.center), zoom: moved.zoom }),
        onError,
      );
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapType={MAP_TYPES[mapType]}
      // Android applies a padding without checking that its map exists yet.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      liteMode={false}
      moveOnMarkerPress={false}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoad}
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={handleMoveEnd}
      onPress={({ nativeEvent }) => onPress(convertToPosition(nativeEvent.coordinate))}
    >
      {sortById(pins).map((pin) => (
        <GooglePin key={pin.id} pin={pin} onPress={onPinPress} />
      ))}
    </MapView>
  );
}
