import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, sizes, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';

/** Holds a screen's main button above the home bar and the keyboard. `hint` says what is missing. */
export function ScreenFooter({ hint, onLayout, children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const barStyle = {
    backgroundColor: colors.background,
    borderTopColor: colors.outlineVariant,
    paddingBottom: bottom,
  };

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.bar, barStyle]}>
      <View style={styles.content} onLayout={onLayout}>
        {Boolean(hint) && (
          <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
            {hint}
          </AppText>
        )}
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: sizes.border },
  content: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  hint: { textAlign: 'center' },
});
