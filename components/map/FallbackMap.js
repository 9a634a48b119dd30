import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { convertToFramePoint, convertToPosition } from '../../domain/mapProjection';
import { getGroundColors } from '../../theme/mapColors';
import { sizes } from '../../theme/metrics';
import { registerTap } from '../ui/doubleTap';
import { MapGrid } from './MapGrid';
import { MapPin } from './MapPin';
import { UserMarker } from './UserMarker';
import { useViewport } from './useViewport';

function isOnPin(point, tip) {
  const radius = sizes.touchTarget / 2;
  return Math.abs(point.x - tip.x) <= radius && Math.abs(point.y + radius - tip.y) <= radius;
}

/**
 * The grey map, which needs neither tiles nor a key. Its props are the MapView interface; a map
 * with tiles also takes `mapType`, `onTilesLoad()` and `onError(error)`.
 *
 * @param {object} props.camera What to show at the centre of `frame`. The map follows its changes.
 * @param {object} props.frame The size of the map above `bottomInset`, which other views cover.
 * @param {object[]} props.pins See `usePins`.
 * @param {Function} props.onCameraChange Called with the new camera when a gesture ends.
 * @param {Function} props.onPress Called with the position of a tap that is not on a pin.
 */
export function FallbackMap({
  camera,
  frame,
  bottomInset,
  pins,
  userPosition,
  onCameraChange,
  onPress,
  onPinPress,
  Backdrop = MapGrid,
}) {
  const { fill } = getGroundColors(useTheme());
  const { viewport, moveGesture } = useViewport({ camera, frame, onCameraChange });

  // The gesture also receives the taps that a pin handles.
  function handleTap(event) {
    const current = viewport.get();
    if (pins.some((pin) => isOnPin(event, convertToFramePoint(pin, current)))) return;
    if (registerTap({ pageX: event.absoluteX, pageY: event.absoluteY })) {
      onPress(convertToPosition(event, current));
    }
  }
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(handleTap);

  return (
    <GestureDetector gesture={Gesture.Race(moveGesture, tapGesture)}>
      <View testID="fallbackMap" style={[styles.map, { backgroundColor: fill }]}>
        <Backdrop viewport={viewport} size={{ ...frame, height: frame.height + bottomInset }} />
        {userPosition && <UserMarker position={userPosition} camera={camera} viewport={viewport} />}
        {pins.map((pin) => (
          <MapPin key={pin.id} pin={pin} viewport={viewport} onPress={onPinPress} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
