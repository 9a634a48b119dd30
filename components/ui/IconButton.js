import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, sizes } from '../../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color = 'primary',
  containerColor = 'transparent',
  iconSize,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, { backgroundColor: colors[containerColor] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={disabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
