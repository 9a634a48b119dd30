import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useErrorMessage } from '../../../../components/forms/useErrorMessage';
import { useBottomInset } from '../../../../components/layout/useBottomInset';
import { AppText } from '../../../../components/ui/AppText';
import { ErrorText } from '../../../../components/ui/ErrorText';
import { MAX_LINE_COUNT, NUMBER_LIMITS } from '../../../../domain/limits';
import { validateNewDepth } from '../../../../domain/structureForm';
import { useTranslator } from '../../../../providers/translator';
import { radii, spacing } from '../../../../theme/metrics';
import { useSubtest } from '../../subtestContext';

/**
 * The depth error or the next thing to do, just above the depth input. It floats over the photo,
 * because a message in the footer would resize the photo under the user's finger.
 */
export function CanvasMessage({ editor: { lines, selectedLine, pendingPoint, canAddLine } }) {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const getErrorMessage = useErrorMessage();
  const bottomInset = useBottomInset();
  const { newDepthText } = useSubtest().values;
  const isTypingNewDepth = !selectedLine && newDepthText.trim() !== '';

  function getDepthError() {
    const limits = NUMBER_LIMITS.depthCm;
    if (isTypingNewDepth) {
      return getErrorMessage(validateNewDepth(newDepthText, lines), { text: newDepthText, limits });
    }
    const index = lines.findIndex(({ errorCode }) => errorCode && errorCode !== 'required');
    if (index === -1) return undefined;
    const message = getErrorMessage(lines[index].errorCode, {
      text: lines[index].depthText,
      limits,
    });
    return t('structure.invalidDepth', { number: index + 1, message });
  }

  function getHint() {
    if (pendingPoint) return t('structure.tapHint');
    const index = lines.findIndex((line) => line.errorCode === 'required');
    if (index !== -1) return t('structure.missingDepth', { number: index + 1 });
    if (!canAddLine) return t('structure.lineLimit', { limit: MAX_LINE_COUNT });
    return t(isTypingNewDepth ? 'structure.addHint' : 'structure.drawHint');
  }

  const errorMessage = getDepthError();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }} style={styles.layer}>
      <View style={[styles.bubble, { backgroundColor: colors.surface }]}>
        {errorMessage ? (
          <ErrorText message={errorMessage} />
        ) : (
          <AppText variant="labelSmall">{getHint()}</AppText>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.card },
});
