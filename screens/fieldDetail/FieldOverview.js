import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/ui/HeroCard';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { hasAnyResult } from '../../domain/subtests';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { ShortcutCard } from './ShortcutCard';
import { Trends } from './Trends';

/** Everything above a field's timeline. */
export function FieldOverview({ field, sessions, actionItems }) {
  const navigation = useNavigation();
  const { t, formatActionCounts, formatDate } = useTranslator();
  const openScreen = (routeName) => navigation.navigate(routeName, { fieldId: field.id });
  const latestSession = sessions.find(hasAnyResult);

  return (
    <>
      <HeroCard
        icon="shovel"
        title={t('sessions.new')}
        subtitle={
          latestSession
            ? t('fields.lastTest', { date: formatDate(latestSession.date) })
            : t('fields.firstTest')
        }
        onPress={() => openScreen('NewSession')}
      />
      <View style={styles.shortcuts}>
        <ShortcutCard
          icon="format-list-checks"
          title={t('actions.title')}
          description={formatActionCounts(actionItems)}
          onPress={() => openScreen('ActionList')}
        />
        <ShortcutCard
          icon="export-variant"
          title={t('reports.sharePdf')}
          description={t('reports.toAdvisor')}
          onPress={() => openScreen('SharePdf')}
        />
      </View>
      {field.notes !== null && <Notice icon="note-text-outline" message={field.notes} />}
      <Trends sessions={sessions} actionItems={actionItems} />
      {sessions.length > 0 && (
        <Section
          title={t('fields.tests')}
          suffix={sessions.length}
          style={styles.timelineHeading}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  timelineHeading: { marginBottom: -spacing.md },
});
