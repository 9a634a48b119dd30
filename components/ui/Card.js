import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import { Touchable } from './Touchable';

/** An outlined surface; a button if it has `onPress`. Rows bring their own vertical padding. */
export function Card({ hasRows = false, style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Container style={[styles.card, !hasRows && styles.padded, colorStyle, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    boxShadow: shadows.card,
  },
  padded: { paddingVertical: spacing.lg, gap: spacing.lg },
});
