import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Button } from '../../../components/ui/Button';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { StepProgress } from '../../../components/ui/StepProgress';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { LAYER_QUESTIONS } from '../../../content/layerQuestions';
import { listSoilLayers, setLayerAnswer, validateLines } from '../../../domain/structureForm';
import { findStepAfterQuestion, getLayerEntryStep } from '../../../domain/structureSteps';
import { useTranslator } from '../../../providers/translator';
import { QuestionChoices } from '../QuestionChoices';
import { useSubtest } from '../subtestContext';
import { ANSWER_DRAWINGS } from './answerDrawings';
import { LayerCrop } from './LayerCrop';

export function LayerQuestionStep({ layerIndex, questionIndex, onStepChange }) {
  const { t, localizeText, formatLayerRange } = useTranslator();
  const {
    values: { photo, profile },
    updateValues,
  } = useSubtest();
  const layers = listSoilLayers(profile);
  const findLayer = (index) => layers.find((candidate) => candidate.index === index);
  const layer = findLayer(layerIndex);
  const question = LAYER_QUESTIONS[questionIndex];
  const stepKey = `${layerIndex}/${questionIndex}`;
  const nextStep = findStepAfterQuestion({ layers, layer, questionIndex });
  const goToNextStep = () => onStepChange(nextStep);
  useAnnouncement(formatLayerRange(layer));

  const layerOptions = layers.map((option) => ({
    value: option.index,
    label: formatLayerRange(option),
    icon: option.score === null ? undefined : 'check',
  }));
  const choices = question.options.map((option, value) => ({
    label: localizeText(option.label),
    description: localizeText(option.description),
    drawing: ANSWER_DRAWINGS[question.key][value],
    isSelected: layer.answers[question.key] === value,
    onPress: () =>
      updateValues({
        profile: setLayerAnswer(profile, { layerIndex, questionKey: question.key, value }),
      }),
  }));

  function getNextLabel() {
    const nextQuestion = LAYER_QUESTIONS[questionIndex + 1];
    if (nextQuestion) {
      return t('structure.nextStep', { name: localizeText(nextQuestion.label).toLowerCase() });
    }
    return t(nextStep === 'summary' ? 'structure.showScores' : 'structure.nextLayer');
  }

  return (
    <ScrollContent
      scrollResetKey={stepKey}
      footer={
        <Button
          label={getNextLabel()}
          disabled={layer.answers[question.key] === undefined}
          onPress={goToNextStep}
        />
      }
    >
      <ChoiceChips
        label={t('structure.layers')}
        options={layerOptions}
        value={layerIndex}
        onChange={(index) => onStepChange(getLayerEntryStep(findLayer(index)))}
      />
      <LayerCrop photo={photo} lines={validateLines(profile.lines)} layer={layer} />
      <StepProgress
        label={t('subtests.questionNumber', {
          number: questionIndex + 1,
          total: LAYER_QUESTIONS.length,
        })}
        stepIndex={questionIndex}
        stepCount={LAYER_QUESTIONS.length}
      />
      <QuestionChoices
        key={stepKey}
        title={localizeText(question.title)}
        choices={choices}
        onAdvance={goToNextStep}
      />
    </ScrollContent>
  );
}
