import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { layOutProfile } from '../../domain/profileLayout';
import { sizes, spacing } from '../../theme/metrics';
import { ScoreTile } from '../results/ScoreTile';
import { BoundaryLine } from './BoundaryLine';

const LABEL_SPACING = 34;

/** Draws `lines` and the scores of `layers` over a photo. `renderLabel(line, index)` labels a line. */
export function ProfileOverlay({ lines, layers, size, renderLabel }) {
  const layout = layOutProfile({ lines, layers, size, labelSpacing: LABEL_SPACING });
  return (
    <>
      <View style={styles.lines}>
        <Svg width={size.width} height={size.height}>
          {layout.lines.map((line) => (
            <BoundaryLine key={line.id} points={line.polylinePoints} />
          ))}
        </Svg>
      </View>
      {layout.lines.map((line, index) => (
        <View key={line.id} style={[styles.anchor, { left: spacing.sm, top: line.labelY }]}>
          {renderLabel(line, index)}
        </View>
      ))}
      {layout.layers.map((layer) => (
        <View key={layer.topCm} style={[styles.anchor, { right: spacing.sm, top: layer.labelY }]}>
          <ScoreTile score={layer.score} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // Centres its content on `top`.
  anchor: {
    position: 'absolute',
    minHeight: sizes.touchTarget,
    marginTop: -sizes.touchTarget / 2,
    justifyContent: 'center',
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
