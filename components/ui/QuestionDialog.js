import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalPanel } from './ModalPanel';

/** Asks a yes-or-no question. Dismissing the dialog answers no. */
export function QuestionDialog({ isVisible, question, onAnswer }) {
  const { t } = useTranslator();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel') } = question;
  return (
    <ModalPanel
      isVisible={isVisible}
      position="center"
      title={title}
      onDismiss={() => onAnswer(false)}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" aria-level={2} variant="headline">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
        <View style={styles.buttons}>
          <Button
            variant={question.isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button variant="outlined" label={cancelLabel} onPress={() => onAnswer(false)} />
        </View>
      </ScrollView>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, paddingTop: spacing.md },
});
