import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { calculateSharedDepthCm } from '../../domain/pairing';
import { useTranslator } from '../../providers/translator';
import { radii, spacing } from '../../theme/metrics';

const COLUMN_HEIGHT = 204;
const MIN_LABELED_HEIGHT = 22;

/** The two profiles on one depth scale. The rows below it give the same values as text. */
export function ProfileColumns({ earlierLayers, laterLayers }) {
  const { colors } = useTheme();
  const { formatLayerRange } = useTranslator();
  const depthCm = calculateSharedDepthCm(earlierLayers, laterLayers);

  function renderLayer(layer, index) {
    const height = (((layer.bottomCm ?? depthCm) - layer.topCm) / depthCm) * COLUMN_HEIGHT;
    const color = `onLayerScore${layer.score}`;
    const blockStyle = {
      height,
      backgroundColor: colors[`layerScore${layer.score}`],
      borderColor: colors.surface,
    };
    return (
      <View key={layer.topCm} style={[styles.layer, index > 0 && styles.divided, blockStyle]}>
        {height >= MIN_LABELED_HEIGHT && (
          <>
            <AppText variant="detail" color={color} allowFontScaling={false}>
              {formatLayerRange(layer)}
            </AppText>
            <AppText variant="value" color={color} allowFontScaling={false}>
              {layer.score}
            </AppText>
          </>
        )}
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.column}>{earlierLayers.map(renderLayer)}</View>
      <Icon name="arrow-right" />
      <View style={styles.column}>{laterLayers.map(renderLayer)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  column: { flex: 1, height: COLUMN_HEIGHT, borderRadius: radii.control, overflow: 'hidden' },
  layer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  divided: { borderTopWidth: spacing.xxs },
});
