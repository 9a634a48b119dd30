import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import codePoints from '../../assets/fonts/icon-code-points.json';
import { sizes } from '../../theme/metrics';
import { ICON_FONT_FAMILY } from '../../theme/typography';

/** A decorative Material Design icon. The control that holds it carries the label. */
export function Icon({ name, color = 'onSurfaceVariant', size = sizes.icon, style }) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: colors[color] }, style]}
    >
      {String.fromCodePoint(codePoints[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: ICON_FONT_FAMILY, userSelect: 'none' },
});
