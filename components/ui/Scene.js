import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/metrics';

const ASPECT_RATIOS = { banner: 326 / 110, step: 326 / 150, cover: 326 / 190 };

/** A decorative, full-width illustration. `source` is an imported SVG file. */
export function Scene({ source: Source, shape = 'cover', style }) {
  const { colors } = useTheme();
  const frameStyle = { aspectRatio: ASPECT_RATIOS[shape], backgroundColor: colors.sceneBackground };
  return (
    <View aria-hidden style={[styles.frame, frameStyle, style]}>
      <Source
        width="100%"
        height="100%"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radii.card, overflow: 'hidden' },
});
