import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, sizes } from '../../theme/metrics';

/** A decorative, square illustration. `source` is an imported SVG file. */
export function Drawing({ source: Source, size = sizes.drawing }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.drawingBackground }]}>
      <Source width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.control, overflow: 'hidden' },
});
