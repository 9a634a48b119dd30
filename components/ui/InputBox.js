import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTranslator } from '../../providers/translator';
import { radii, sizes, spacing } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';
import { AppText } from './AppText';

const MULTILINE_MIN_HEIGHT = 96;
const MULTILINE_MAX_HEIGHT = 180;

/** A text input in its frame. An `inputMode` of 'decimal' or 'numeric' makes it a number input. */
export function InputBox({ unit, leading, trailing, hasError, style, inputStyle, ...inputProps }) {
  const { colors, dark } = useTheme();
  const { t } = useTranslator();
  const [isFocused, setIsFocused] = useState(false);
  const isNumber = ['decimal', 'numeric'].includes(inputProps.inputMode);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const colorStyle = {
    backgroundColor: isFocused ? colors.surface : colors.background,
    borderColor: hasError ? colors.error : validBorderColor,
  };

  return (
    <View style={[styles.box, colorStyle, style]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        // An iOS number pad has no return key; this adds a toolbar button that dismisses it.
        inputAccessoryViewButtonLabel={isNumber ? t('common.done') : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          isNumber ? textStyles.numberInput : textStyles.input,
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.onSurface },
          inputStyle,
        ]}
        {...inputProps}
      />
      {unit && (
        <AppText
          variant="detail"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={inputProps.maxFontSizeMultiplier}
        >
          {unit}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    maxHeight: MULTILINE_MAX_HEIGHT,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
