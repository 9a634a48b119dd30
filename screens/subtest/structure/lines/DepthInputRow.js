import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { InputBox } from '../../../../components/ui/InputBox';
import { spacing } from '../../../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../../../theme/typography';

const INPUT_WIDTH = 100;

/** A label and a depth input, with a button `before` and `after` the input. */
export function DepthInputRow({ label, before, after, ...inputProps }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
      {before}
      <InputBox
        aria-label={label}
        unit="cm"
        inputMode="decimal"
        selectTextOnFocus
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.box}
        inputStyle={styles.input}
        {...inputProps}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  box: { width: INPUT_WIDTH },
  input: { textAlign: 'right' },
});
