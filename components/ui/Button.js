import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { container: 'primary', border: 'primary', content: 'onPrimary' },
  outlined: { container: 'surface', border: 'outlineVariant', content: 'primary' },
  text: { container: 'transparent', border: 'transparent', content: 'primary' },
  destructive: { container: 'error', border: 'error', content: 'onError' },
  destructiveOutlined: { container: 'surface', border: 'outlineVariant', content: 'error' },
  disabled: {
    container: 'surfaceDisabled',
    border: 'surfaceDisabled',
    content: 'onSurfaceDisabled',
  },
};

export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'filled',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { container, border, content } = VARIANTS[disabled ? 'disabled' : variant];
  const colorStyle = { backgroundColor: colors[container], borderColor: colors[border] };

  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], colorStyle, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={content} size={sizes.iconMedium} />}
      <AppText
        variant={variant === 'filled' ? 'title' : 'label'}
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={content} size={sizes.iconMedium} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: sizes.border,
  },
  filled: { minHeight: sizes.button },
  text: { paddingHorizontal: spacing.xs, gap: spacing.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
