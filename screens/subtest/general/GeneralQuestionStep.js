import { StyleSheet } from 'react-native';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Scene } from '../../../components/ui/Scene';
import { StepProgress } from '../../../components/ui/StepProgress';
import { GENERAL_QUESTIONS } from '../../../content/generalQuestions';
import { useTranslator } from '../../../providers/translator';
import { QuestionChoices } from '../QuestionChoices';
import { useSubtest } from '../subtestContext';
import { LiveTotal } from './LiveTotal';
import { QUESTION_SCENES } from './questionScenes';

const NEXT_BUTTON_MIN_WIDTH = 112;

export function GeneralQuestionStep({ questionIndex, isComplete, onAdvance }) {
  const { t, localizeText } = useTranslator();
  const {
    values: { answers },
    updateValues,
  } = useSubtest();
  const question = GENERAL_QUESTIONS[questionIndex];
  const answer = answers[question.key];
  const progressLabel = t('subtests.questionNumber', {
    number: questionIndex + 1,
    total: GENERAL_QUESTIONS.length,
  });

  const getChoiceProps = (choice) => ({
    isSelected: answer?.value === choice.value && answer.isUnknown === choice.isUnknown,
    onPress: () => updateValues({ answers: { ...answers, [question.key]: choice } }),
  });
  const choices = [
    ...question.options.map((option, value) => ({
      label: localizeText(option.label),
      description: localizeText(option.description),
      ...getChoiceProps({ value, isUnknown: false }),
    })),
    { label: t('results.dontKnow'), ...getChoiceProps({ value: 0, isUnknown: true }) },
  ];

  const footer = (
    <ButtonRow>
      <LiveTotal answers={answers} isComplete={isComplete} />
      <Button label={t('common.next')} disabled={!answer} onPress={onAdvance} style={styles.next} />
    </ButtonRow>
  );

  return (
    <ScrollContent footer={footer}>
      <StepProgress
        label={progressLabel}
        stepIndex={questionIndex}
        stepCount={GENERAL_QUESTIONS.length}
      />
      <AppText
        aria-hidden
        variant="sectionHeading"
        color="onSurfaceVariant"
        style={styles.progress}
      >
        {progressLabel}
      </AppText>
      <Scene source={QUESTION_SCENES[question.key]} shape="banner" />
      <QuestionChoices
        title={localizeText(question.title)}
        choices={choices}
        onAdvance={onAdvance}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  progress: { textTransform: 'uppercase' },
  next: { minWidth: NEXT_BUTTON_MIN_WIDTH },
});
