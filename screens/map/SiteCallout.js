import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { SiteButtons } from '../../components/map/SiteButtons';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { SplitRow } from '../../components/ui/SplitRow';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useSiteActions } from '../../hooks/useSiteActions';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { CourseStatus } from './CourseStatus';
import { NewestSession } from './NewestSession';
import { SiteHistory } from './SiteHistory';
import { useAndroidBack } from './useAndroidBack';
import { useSiteSessionsQuery } from './useSiteQueries';

/** The card for the selected pin: its newest session, the way there and its other sessions. */
export function SiteCallout({ site, liveFix, maxHeight, onLayout, onClose }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const query = useSiteSessionsQuery(site);
  const siteActions = useSiteActions(site);
  useAndroidBack(onClose);
  useAnnouncement(t('map.calloutOpened', { name: site.siteName ?? site.fieldName }));

  const openSession = (sessionId) => navigation.navigate('SessionResult', { sessionId });
  const openNewestSession = () => openSession(site.id);

  return (
    <Card hasRows onLayout={onLayout} style={[styles.card, { maxHeight }]}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <SplitRow after={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}>
          <NewestSession site={site} query={query} onPress={openNewestSession} />
        </SplitRow>
        <CourseStatus site={site} liveFix={liveFix} />
        <SiteButtons {...siteActions} />
        <ButtonRow>
          <Button
            variant="text"
            icon="clipboard-text-outline"
            label={t('map.openResult')}
            onPress={openNewestSession}
          />
          {query.data?.length > 1 && <SiteHistory sessions={query.data} onOpen={openSession} />}
        </ButtonRow>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, overflow: 'hidden' },
  content: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.xs },
});
