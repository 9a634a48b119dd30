import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 4;

/** The gesture callbacks run on the UI thread, so everything that they call is a worklet. */
export function useZoom({ bounds, contentSize }) {
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  function setViewport({ scale, x, y }) {
    'worklet';
    const maxX = Math.max(contentSize.width * scale - bounds.width, 0) / 2;
    const maxY = Math.max(contentSize.height * scale - bounds.height, 0) / 2;
    viewport.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  function applyZoom(factor) {
    'worklet';
    const { scale, x, y } = viewport.get();
    const ratio = clamp(scale * factor, 1, MAX_SCALE) / scale;
    setViewport({ scale: scale * ratio, x: x * ratio, y: y * ratio });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    'worklet';
    applyZoom(scaleChange);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = viewport.get();
      setViewport({ scale, x: x + changeX, y: y + changeY });
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan), zoomStyle, applyZoom };
}
