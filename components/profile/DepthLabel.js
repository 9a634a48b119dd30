import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';

const VARIANTS = {
  normal: { container: 'photoLabel', content: 'onPhotoLabel' },
  selected: { container: 'resultContainer', content: 'onResult' },
  invalid: { container: 'invalidPhotoLabel', content: 'onResult' },
};

export function DepthLabel({ text, variant = 'normal' }) {
  const { colors } = useTheme();
  const { container, content } = VARIANTS[variant];
  return (
    <View
      style={[styles.label, { backgroundColor: colors[container], borderColor: colors.photoLine }]}
    >
      <AppText variant="valueSmall" color={content} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.sm, borderRadius: radii.full, borderWidth: spacing.xxs },
});
