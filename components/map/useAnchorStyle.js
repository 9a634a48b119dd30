import { useAnimatedStyle } from 'react-native-reanimated';
import { projectPosition } from '../../domain/mapProjection';

/** Returns an animated style that keeps a view's origin at `position` as `viewport` changes. */
export function useAnchorStyle(position, viewport) {
  const { x, y } = projectPosition(position);
  return useAnimatedStyle(() => {
    const { left, top, worldSize } = viewport.get();
    return {
      transform: [{ translateX: x * worldSize - left }, { translateY: y * worldSize - top }],
    };
  });
}
