import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';
import { sizes } from '../../theme/metrics';

/** A decorative icon. The control that holds it carries the label. */
export function Icon({ name, color = 'onSurfaceVariant', size = sizes.icon, style }) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      aria-hidden
    />
  );
}
