import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Chips that wrap, or with `isScrollable` one line that scrolls out to the screen's edges. */
export function ChipRow({ isScrollable = false, children, ...viewProps }) {
  if (!isScrollable) {
    return (
      <View style={styles.wrapped} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.line}
      {...viewProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
