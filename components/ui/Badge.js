import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A result as colour, icon and word together. `tone` is a key of `TONES`. */
export function Badge({ tone, icon, label }) {
  const { colors } = useTheme();
  const { content, container } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={content} size={sizes.iconSmall} />
      <AppText variant="labelSmall" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
