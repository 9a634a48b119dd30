import { BelowFold } from '../../components/layout/BelowFold';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { GeneralAnswerList } from '../../components/results/GeneralAnswerList';
import { RateCard } from '../../components/results/RateCard';
import { getResumePoint } from '../../components/timer/getResumePoint';
import { HeroCard } from '../../components/ui/HeroCard';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { KeyFigures } from './KeyFigures';
import { RemainingSubtests } from './RemainingSubtests';
import { ResultHeaderActions } from './ResultHeaderActions';
import { SessionFacts } from './SessionFacts';
import { SessionLocation } from './SessionLocation';
import { SessionRecommendations } from './SessionRecommendations';
import { StructureResult } from './StructureResult';
import { SubtestSection } from './SubtestSection';
import { useSessionActions } from './useSessionResult';

export function SessionResult({ session, field, actionItems, timerStartedAt }) {
  const { t, formatDate } = useTranslator();
  const { openSubtest, addSubtest, handleDelete } = useSessionActions(session);
  const { general, structure, infiltration, openSubtests } = session;
  const resumePoint =
    openSubtests.length > 0 ? getResumePoint({ openSubtests, timerStartedAt }, { t }) : null;

  return (
    <Screen
      title={formatDate(session.date)}
      subtitle={joinDetails(field.name, session.siteName)}
      actions={<ResultHeaderActions session={session} onDelete={handleDelete} />}
    >
      <ScrollContent>
        {resumePoint && (
          <HeroCard
            icon={resumePoint.icon}
            title={t('sessions.continue')}
            subtitle={resumePoint.description}
            onPress={() => openSubtest(resumePoint.subtest)}
          />
        )}
        <KeyFigures session={session} />
        {structure && (
          <SubtestSection session={session} subtest="structure" onEdit={openSubtest}>
            <StructureResult structure={structure} />
          </SubtestSection>
        )}
        <BelowFold>
          <SessionRecommendations session={session} field={field} actionItems={actionItems} />
          {infiltration && (
            <SubtestSection session={session} subtest="infiltration" onEdit={openSubtest}>
              {infiltration.levels.map((level) => (
                <RateCard key={level.id} level={level} />
              ))}
            </SubtestSection>
          )}
          {general && (
            <SubtestSection session={session} subtest="general" onEdit={openSubtest}>
              <GeneralAnswerList answers={general.answers} />
            </SubtestSection>
          )}
          <RemainingSubtests
            resumedSubtest={resumePoint?.subtest}
            session={session}
            onOpen={openSubtest}
            onAdd={addSubtest}
          />
          <SessionLocation session={session} field={field} />
          <SessionFacts session={session} />
        </BelowFold>
      </ScrollContent>
    </Screen>
  );
}
