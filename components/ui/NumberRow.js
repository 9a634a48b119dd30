import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ErrorText } from './ErrorText';
import { InputBox } from './InputBox';
import { ListRow } from './ListRow';

const INPUT_WIDTH = 116;

/** A row with a label on the left and a number input on the right. */
export function NumberRow({ label, hint, errorMessage, ...inputProps }) {
  const { fontScale } = useWindowDimensions();
  const input = (
    <InputBox
      aria-label={label}
      accessibilityHint={inputProps.unit}
      inputMode="decimal"
      selectTextOnFocus
      hasError={Boolean(errorMessage)}
      style={{ width: INPUT_WIDTH * fontScale }}
      inputStyle={styles.input}
      {...inputProps}
    />
  );
  return (
    <View style={styles.container}>
      <ListRow title={label} description={hint} value={input} style={styles.row} />
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: { paddingVertical: 0 },
  input: { textAlign: 'right' },
});
