import { ChangeBadge } from '../../components/results/ChangeBadge';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { describeAnswer } from '../../domain/descriptions';
import { joinDetails, joinTransition } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';

export function ChangedAnswers({ answers }) {
  const translator = useTranslator();
  const { t, localizeText, formatLayerRange } = translator;

  function renderAnswer({ question, layer, earlier, later, change }) {
    const title = joinDetails(localizeText(question.label), layer && formatLayerRange(layer));
    const texts = [earlier, later].map((answer) => describeAnswer(question, answer, translator));
    return (
      <ListRow
        key={title}
        title={title}
        description={joinTransition(texts)}
        value={change && <ChangeBadge change={change} />}
      />
    );
  }

  return (
    <Section title={t('compare.changedAnswers')}>
      {answers.length > 0 ? (
        <RowGroup>{answers.map(renderAnswer)}</RowGroup>
      ) : (
        <Notice message={t('compare.noChangedAnswers')} />
      )}
    </Section>
  );
}
