import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

/** A label above an input, and its error or its hint below. */
export function LabeledInput({ label, hint, errorMessage, children }) {
  return (
    <View style={styles.container}>
      <AppText variant="label">{label}</AppText>
      {children}
      <ErrorText message={errorMessage} />
      {hint && !errorMessage && (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
