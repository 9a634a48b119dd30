import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { GENERAL_QUESTIONS } from '../../content/generalQuestions';
import { joinTransition } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { ChangeRow } from './ChangeRow';

export function GeneralComparison({
  earlier,
  later,
  knownCount,
  earlierTotal,
  laterTotal,
  change,
}) {
  const { t } = useTranslator();
  const questionCount = GENERAL_QUESTIONS.length;

  function describeVerdict({ verdict, unknownCount }) {
    const word = t(`results.verdicts.${verdict}`);
    return unknownCount > 0
      ? `${word} (${t('results.unknownCount', { count: unknownCount })})`
      : word;
  }
  const unknownsNote = t(knownCount > 0 ? 'compare.knownOnly' : 'compare.noneKnown', {
    known: knownCount,
    total: questionCount,
    earlier: earlierTotal,
    later: laterTotal,
  });

  return (
    <>
      <RowGroup>
        <ChangeRow
          title={t('results.problemSigns')}
          description={joinTransition([earlier, later].map(describeVerdict))}
          earlier={earlier.totalScore}
          later={later.totalScore}
          change={change}
        />
      </RowGroup>
      {knownCount < questionCount && <Notice icon="help-circle-outline" message={unknownsNote} />}
    </>
  );
}
