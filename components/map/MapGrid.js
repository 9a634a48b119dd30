import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { mapSizes } from '../../theme/mapMetrics';
import { GridLines } from './GridLines';

const CELL_SIZE = mapSizes.gridCell;

/** Grid lines over an area of `size`, which make the grey map's movement visible. */
export function MapGrid({ viewport, size }) {
  const gridStyle = useAnimatedStyle(() => {
    const { left, top, worldSize } = viewport.get();
    const scale = 2 ** (Math.log2(worldSize) % 1);
    const period = CELL_SIZE * scale;
    return {
      transform: [
        { translateX: Math.floor(left / period) * period - left },
        { translateY: Math.floor(top / period) * period - top },
        { scale },
      ],
    };
  });

  return (
    <Animated.View style={[styles.grid, gridStyle]}>
      <GridLines width={size.width + CELL_SIZE} height={size.height + CELL_SIZE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
