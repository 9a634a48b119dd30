import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { useAnnouncement } from '../ui/useAnnouncement';

export function MapNotice({ message }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors.surface }]}>
      <Icon name="cloud-off-outline" color="onSurface" size={sizes.iconMedium} />
      <AppText variant="labelSmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.hero,
    boxShadow: shadows.card,
  },
  text: { flexShrink: 1 },
});
