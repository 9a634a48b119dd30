import { useNavigation } from '@react-navigation/native';
import { SUBTEST_ICONS } from '../../components/subtestIcons';
import { Card } from '../../components/ui/Card';
import { HeroCard } from '../../components/ui/HeroCard';
import { LinkRow } from '../../components/ui/LinkRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { useSheet } from '../../components/ui/useSheet';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { TimerStatus } from './TimerStatus';

/** "Continue test" for the first of `sessions`, and a sheet with the others. */
export function UnfinishedSessions({ sessions }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslator();
  const { openSheet, sheetProps } = useSheet();

  const [first, ...others] = sessions.map((session) => {
    const { timerStartedAt } = session;
    const subtest = timerStartedAt ? 'infiltration' : session.openSubtests[0];
    return {
      fieldName: session.fieldName,
      label: joinDetails(session.fieldName, formatDate(session.date)),
      icon: timerStartedAt ? 'timer-outline' : SUBTEST_ICONS[subtest],
      description: timerStartedAt ? (
        <TimerStatus timerStartedAt={timerStartedAt} />
      ) : (
        t(`subtests.names.${subtest}`)
      ),
      onPress: () => navigation.navigate('Subtest', { sessionId: session.id, subtest }),
    };
  });

  return (
    <>
      <HeroCard
        icon={first.icon}
        title={t('sessions.continue')}
        subtitle={
          <>
            {first.fieldName} · {first.description}
          </>
        }
        onPress={first.onPress}
      />
      {others.length > 0 && (
        <Card hasRows onPress={openSheet}>
          <LinkRow title={t('sessions.otherUnfinished', { count: others.length })} />
        </Card>
      )}
      <OptionSheet title={t('sessions.unfinished')} options={others} {...sheetProps} />
    </>
  );
}
