import NoComparisonScene from '../../assets/illustrations/states/no-comparison.svg';
import { BelowFold } from '../../components/layout/BelowFold';
import { EmptyState } from '../../components/ui/EmptyState';
import { compareSessions } from '../../domain/comparison';
import { useTranslator } from '../../providers/translator';
import { ChangedAnswers } from './ChangedAnswers';
import { ConditionNotices } from './ConditionNotices';
import { DoneItems } from './DoneItems';
import { GeneralComparison } from './GeneralComparison';
import { InfiltrationComparison } from './InfiltrationComparison';
import { LayerComparison } from './LayerComparison';
import { PhotoComparison } from './PhotoComparison';

export function Comparison({ earlier, later, actionItems }) {
  const { t } = useTranslator();
  const { general, structure, infiltration, differences, doneItems } = compareSessions({
    earlier,
    later,
    actionItems,
  });

  if (!general && !structure && !infiltration) {
    return (
      <EmptyState
        illustration={NoComparisonScene}
        title={t('compare.noSharedTitle')}
        message={t('compare.noSharedMessage')}
      />
    );
  }

  const answerComparisons = [general, structure].filter(Boolean);
  return (
    <>
      <ConditionNotices differences={differences} />
      {general && (
        <GeneralComparison earlier={earlier.general} later={later.general} comparison={general} />
      )}
      {structure && (
        <LayerComparison earlier={earlier.structure} later={later.structure} {...structure} />
      )}
      {infiltration && <InfiltrationComparison levelPairs={infiltration.levelPairs} />}
      <BelowFold>
        <DoneItems items={doneItems} />
        {structure && <PhotoComparison sessions={[earlier, later]} />}
        {answerComparisons.length > 0 && (
          <ChangedAnswers
            answers={answerComparisons.flatMap(({ changedAnswers }) => changedAnswers)}
          />
        )}
      </BelowFold>
    </>
  );
}
