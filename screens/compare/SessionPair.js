import { useNavigation } from '@react-navigation/native';
import NoComparisonScene from '../../assets/illustrations/states/no-comparison.svg';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { useTranslator } from '../../providers/translator';
import { Comparison } from './Comparison';
import { SessionSelector } from './SessionSelector';
import { useComparedSessions } from './useComparedSessions';

/** Lets the user choose two of a field's sessions, and shows their comparison. */
export function SessionPair({ field, sessions, actionItems, sessionId }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { earlier, later, selectPair } = useComparedSessions(sessions, sessionId);

  if (sessions.length === 1) {
    return (
      <EmptyState
        illustration={NoComparisonScene}
        title={t('compare.onlyTestTitle')}
        message={t('compare.onlyTestMessage')}
      >
        <Button
          variant="outlined"
          icon="shovel"
          label={t('sessions.new')}
          onPress={() => navigation.replace('NewSession', { fieldId: field.id })}
        />
      </EmptyState>
    );
  }
  if (!earlier) {
    return (
      <EmptyState
        illustration={NoComparisonScene}
        title={t('compare.firstTestTitle')}
        message={t('compare.firstTestMessage')}
      >
        <SessionSelector
          title={t('compare.chooseLater')}
          sessions={sessions}
          otherSession={later}
          onSelect={selectPair}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <ButtonRow>
        <SessionSelector
          title={t('compare.earlier')}
          sessions={sessions}
          session={earlier}
          otherSession={later}
          onSelect={selectPair}
        />
        <SessionSelector
          title={t('compare.later')}
          sessions={sessions}
          session={later}
          otherSession={earlier}
          onSelect={selectPair}
        />
      </ButtonRow>
      <Comparison earlier={earlier} later={later} actionItems={actionItems} />
    </>
  );
}
