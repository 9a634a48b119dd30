import { StyleSheet, View } from 'react-native';
import { InputBox } from '../../components/ui/InputBox';
import { LabeledInput } from '../../components/ui/LabeledInput';
import { useTranslator } from '../../providers/translator';
import { contentColumn, spacing } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

export function CoordinateInput({ text, errorCode, onChangeText }) {
  const { t } = useTranslator();
  const label = t('location.coordinates');
  return (
    <View style={styles.column}>
      <LabeledInput
        label={label}
        errorMessage={errorCode && t(`location.coordinateErrors.${errorCode}`)}
      >
        <InputBox
          aria-label={label}
          placeholder={t('location.coordinatesPlaceholder')}
          value={text}
          onChangeText={onChangeText}
          hasError={Boolean(errorCode)}
          selectTextOnFocus
          autoCorrect={false}
          autoCapitalize="characters"
          enterKeyHint="done"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        />
      </LabeledInput>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
