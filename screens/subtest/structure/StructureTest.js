import { isStepAvailable, listStepsToResume, parseStep } from '../../../domain/structureSteps';
import { useTranslator } from '../../../providers/translator';
import { useSubtest } from '../subtestContext';
import { SubtestFrame } from '../SubtestFrame';
import { useSteps } from '../useSteps';
import { LayerQuestionStep } from './LayerQuestionStep';
import { LinesStep } from './lines/LinesStep';
import { PhotoStep } from './PhotoStep';
import { StructureSummaryStep } from './StructureSummaryStep';

const STAGES = ['photo', 'lines', 'questions', 'summary'];

export function StructureTest() {
  const { t } = useTranslator();
  const { values } = useSubtest();
  const { step, goToStep, goToPreviousStep } = useSteps(
    () => listStepsToResume(values),
    (visitedStep) => isStepAvailable(visitedStep, values.profile),
  );
  const { stage, layerIndex, questionIndex } = parseStep(step);

  return (
    <SubtestFrame
      title={t(`structure.stages.${stage}`)}
      subtitle={t('structure.stepNumber', {
        number: STAGES.indexOf(stage) + 1,
        total: STAGES.length,
      })}
      onStepBack={goToPreviousStep}
    >
      {stage === 'photo' && <PhotoStep onDone={() => goToStep('lines')} />}
      {stage === 'lines' && <LinesStep onStepChange={goToStep} />}
      {stage === 'questions' && (
        <LayerQuestionStep
          layerIndex={layerIndex}
          questionIndex={questionIndex}
          onStepChange={goToStep}
        />
      )}
      {stage === 'summary' && <StructureSummaryStep onStepChange={goToStep} />}
    </SubtestFrame>
  );
}
