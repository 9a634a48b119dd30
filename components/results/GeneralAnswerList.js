import { GENERAL_QUESTIONS } from '../../content/generalQuestions';
import { describeAnswer } from '../../domain/descriptions';
import { getAnswerTone } from '../../domain/verdict';
import { useTranslator } from '../../providers/translator';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { TONE_ICONS } from './toneIcons';

/** All ten `answers`. With `onQuestionPress`, each row is a button that passes its question key. */
export function GeneralAnswerList({ answers, onQuestionPress }) {
  const translator = useTranslator();

  function renderRow(question) {
    const answer = answers[question.key];
    const tone = getAnswerTone(answer);
    const icon = answer.isUnknown ? 'help-circle-outline' : TONE_ICONS[tone];
    const label = describeAnswer(question, answer, translator);
    return (
      <ListRow
        key={question.key}
        title={translator.localizeText(question.label)}
        value={<Badge tone={tone} icon={icon} label={label} />}
        onPress={onQuestionPress && (() => onQuestionPress(question.key))}
      />
    );
  }

  return <RowGroup>{GENERAL_QUESTIONS.map(renderRow)}</RowGroup>;
}
