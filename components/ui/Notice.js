import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** A message in the flow of a screen, with any buttons as children. An error is announced. */
export function Notice({ message, isError = false, icon, children }) {
  const { colors } = useTheme();
  const { content, container } = isError ? TONES.problem : TONES.neutral;
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-outline';
  useAnnouncement(isError && message);

  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }]}>
      <View style={styles.line}>
        <Icon name={icon ?? defaultIcon} color={content} size={sizes.iconMedium} />
        <AppText role={isError ? 'alert' : undefined} variant="caption" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.control },
  line: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
