import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { GENERAL_QUESTIONS } from '../../content/generalQuestions';
import { describeKnownAnswers } from '../../domain/comparisonDescriptions';
import { joinTransition } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { ChangeRow } from './ChangeRow';

export function GeneralComparison({ earlier, later, comparison }) {
  const translator = useTranslator();
  const { t, formatVerdict } = translator;

  return (
    <>
      <RowGroup>
        <ChangeRow
          title={t('results.problemSigns')}
          description={joinTransition([earlier, later].map(formatVerdict))}
          earlier={earlier.totalScore}
          later={later.totalScore}
          change={comparison.change}
        />
      </RowGroup>
      {comparison.knownCount < GENERAL_QUESTIONS.length && (
        <Notice icon="help-circle-outline" message={describeKnownAnswers(comparison, translator)} />
      )}
    </>
  );
}
