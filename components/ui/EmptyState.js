import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Scene } from './Scene';

const MAX_WIDTH = 420;

/** Explains why there is nothing to show. The children are the buttons for the next step. */
export function EmptyState({ illustration, shape, title, message, children }) {
  return (
    <View style={styles.container}>
      <Scene source={illustration} shape={shape} />
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="display" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  text: { gap: spacing.sm, paddingVertical: spacing.md },
  centered: { textAlign: 'center' },
});
