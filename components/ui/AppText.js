import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { textStyles } from '../../theme/typography';

/** Text in a style from `textStyles` and a colour from the theme, both given by name. */
export function AppText({ variant = 'body', color = 'onSurface', style, ...textProps }) {
  const { colors } = useTheme();
  return <Text style={[textStyles[variant], { color: colors[color] }, style]} {...textProps} />;
}
