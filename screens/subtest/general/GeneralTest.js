import { GENERAL_QUESTIONS } from '../../../content/generalQuestions';
import { useSubtest } from '../subtestContext';
import { SubtestFrame } from '../SubtestFrame';
import { useSteps } from '../useSteps';
import { GeneralQuestionStep } from './GeneralQuestionStep';
import { GeneralSummaryStep } from './GeneralSummaryStep';

const QUESTION_KEYS = GENERAL_QUESTIONS.map((question) => question.key);

/** The steps are the question keys, then 'summary'. */
export function GeneralTest() {
  const { answers } = useSubtest().values;
  const firstOpenIndex = QUESTION_KEYS.findIndex((key) => !answers[key]);
  const isComplete = firstOpenIndex === -1;
  const { step, goToStep, goToPreviousStep } = useSteps(() =>
    isComplete ? ['summary'] : QUESTION_KEYS.slice(0, firstOpenIndex + 1),
  );
  const questionIndex = QUESTION_KEYS.indexOf(step);

  return (
    <SubtestFrame onStepBack={goToPreviousStep}>
      {step === 'summary' ? (
        <GeneralSummaryStep onQuestionPress={goToStep} />
      ) : (
        <GeneralQuestionStep
          key={step}
          questionIndex={questionIndex}
          isComplete={isComplete}
          onAdvance={() => goToStep(isComplete ? 'summary' : QUESTION_KEYS[questionIndex + 1])}
        />
      )}
    </SubtestFrame>
  );
}
