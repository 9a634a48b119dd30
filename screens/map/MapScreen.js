import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { MeasuredView } from '../../components/ui/MeasuredView';
import { useTranslator } from '../../providers/translator';
import { LoadingMap } from './LoadingMap';
import { NoPins } from './NoPins';
import { SiteMap } from './SiteMap';
import { useSitesQuery } from './useSiteQueries';

export function MapScreen() {
  const { t } = useTranslator();
  const query = useSitesQuery();
  const sites = query.data;

  if (query.status === 'error') return <QueryFallback query={query} title={t('map.title')} />;
  return (
    <Screen title={t('map.title')}>
      {sites?.length === 0 ? (
        <NoPins />
      ) : (
        <MeasuredView style={styles.map}>
          {/* The key fits the map to the pins again when a site is added or removed. */}
          {(size) =>
            sites ? (
              <SiteMap key={sites.length} sites={sites} size={size} />
            ) : (
              <LoadingMap size={size} />
            )
          }
        </MeasuredView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
