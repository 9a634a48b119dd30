import { useNavigation } from '@react-navigation/native';
import { getResumePoint } from '../../components/timer/getResumePoint';
import { Card } from '../../components/ui/Card';
import { HeroCard } from '../../components/ui/HeroCard';
import { LinkRow } from '../../components/ui/LinkRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { useSheet } from '../../components/ui/useSheet';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';

/** "Continue test" for the first of `sessions`, and a sheet with the others. */
export function UnfinishedSessions({ sessions }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslator();
  const { openSheet, sheetProps } = useSheet();

  const [first, ...others] = sessions.map((session) => {
    const { subtest, icon, description } = getResumePoint(session, { t });
    return {
      fieldName: session.fieldName,
      label: joinDetails(session.fieldName, formatDate(session.date)),
      icon,
      description,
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
