import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/metrics';

/** One segment per step, filled up to and including `stepIndex`. */
export function StepProgress({ stepIndex, stepCount, label }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex + 1}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => {
        const backgroundColor = index <= stepIndex ? colors.primary : colors.outlineVariant;
        return <View key={index} style={[styles.segment, { backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.full },
});
