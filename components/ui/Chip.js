import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A pill with a label; a control if it has `onPress`. */
export function Chip({
  label,
  icon,

  isSelected = false,
  isStretched = false,
  ...props
}) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Container
      style={[
        styles.chip,
        props.onPress && styles.control,
        isStretched && styles.stretched,
        colorStyle,
      ]}
      {...props}
    >
      {icon && (
        <Icon name={icon} color={isSelected ? 'onPrimary' : 'primary'} size={sizes.iconMedium} />
      )}
      <AppText variant="label" color={isSelected ? 'onPrimary' : 'onSurface'} style={styles.label}>
        {label}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: sizes.border,
  },
  control: { minHeight: sizes.touchTarget },
  stretched: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
