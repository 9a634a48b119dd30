import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FeedbackContext } from '../../providers/feedback';
import { contentColumn, radii, sizes, spacing } from '../../theme/metrics';
import { QuestionDialog } from '../ui/QuestionDialog';
import { useAnnouncement } from '../ui/useAnnouncement';

const SNACKBAR_DURATION_MS = 6000;

/** Shows the app's one snackbar and one confirmation dialog, for `useFeedback`. */
export function FeedbackProvider({ children }) {
  const insets = useSafeAreaInsets();
  // Both keep their content while they fade out.
  const [snackbar, setSnackbar] = useState({ isVisible: false, id: 0 });
  const [dialog, setDialog] = useState({ isVisible: false, question: {} });
  const resolveAnswerRef = useRef(null);
  useAnnouncement(snackbar.isVisible && snackbar.message);

  const feedback = useMemo(
    () => ({
      showSnackbar({ message, action }) {
        setSnackbar(({ id }) => ({ isVisible: true, id: id + 1, message, action }));
      },
      askConfirmation(question) {
        resolveAnswerRef.current?.(false);
        setDialog({ isVisible: true, question });
        return new Promise((resolve) => {
          resolveAnswerRef.current = resolve;
        });
      },
      hideSnackbar: () => setSnackbar((current) => ({ ...current, isVisible: false })),
    }),
    [],
  );

  function handleAnswer(isConfirmed) {
    setDialog({ ...dialog, isVisible: false });
    resolveAnswerRef.current(isConfirmed);
  }

  // Disabled while it fades out, so that a double tap acts once.
  const action = snackbar.action && {
    ...snackbar.action,
    disabled: !snackbar.isVisible,
    contentStyle: styles.snackbarAction,
  };

  return (
    <FeedbackContext value={feedback}>
      {/* Paper's own host is outside the error boundary. */}
      <Portal.Host>
        {children}
        <KeyboardStickyView style={[styles.snackbarLayer, { marginBottom: insets.bottom }]}>
          <Snackbar
            key={snackbar.id}
            visible={snackbar.isVisible}
            action={action}
            duration={SNACKBAR_DURATION_MS}
            onDismiss={feedback.hideSnackbar}
            wrapperStyle={styles.snackbarWrapper}
            style={styles.snackbar}
          >
            {snackbar.message}
          </Snackbar>
        </KeyboardStickyView>
        <QuestionDialog {...dialog} onAnswer={handleAnswer} />
      </Portal.Host>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of a footer.
  snackbarLayer: { position: 'absolute', left: 0, right: 0, bottom: sizes.tabBar + spacing.lg },
  snackbarWrapper: { ...contentColumn, position: 'relative', paddingBottom: 0 },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.control },
  snackbarAction: { minHeight: sizes.touchTarget },
});
