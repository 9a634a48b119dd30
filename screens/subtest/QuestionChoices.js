import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../components/ui/doubleTap';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useServices } from '../../providers/services';
import { spacing } from '../../theme/metrics';
import { AnswerCard } from './AnswerCard';

/**
 * A question with its `choices`, each the props of an `AnswerCard`. A chosen answer stays visible
 * for a moment, and then `onAdvance` is called. Give each question its own `key`.
 */
export function QuestionChoices({ title, choices, onAdvance }) {
  const { haptics, logError } = useServices();
  const [choiceCount, setChoiceCount] = useState(0);
  const advanceToNext = useEffectEvent(onAdvance);
  useAnnouncement(title);

  useEffect(() => {
    if (choiceCount === 0) return undefined;
    // Waiting out a double tap keeps its second tap from answering the next question.
    const timeoutId = setTimeout(() => advanceToNext(), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [choiceCount]);

  function chooseAnswer(choice) {
    haptics.signalSelection().catch(logError);
    choice.onPress();
    setChoiceCount(choiceCount + 1);
  }

  return (
    <>
      <AppText role="heading" aria-level={2} variant="display">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {choices.map((choice) => (
          <AnswerCard key={choice.label} {...choice} onPress={() => chooseAnswer(choice)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
