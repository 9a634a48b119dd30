import { StyleSheet, View } from 'react-native';
import { FixRecoveryChips } from '../../components/map/FixRecoveryChips';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { describeAccuracy, describeCoordinates } from '../../domain/locationDescriptions';
import { hasLocation } from '../../domain/sites';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';

const SOURCE_ICONS = { gps: 'crosshairs-gps', manual: 'map-marker', none: 'map-marker-off' };

function describeChoice({ status, location }, template, translator) {
  const { t, formatDate } = translator;
  if (status === 'repeated') return t('location.sameSite', { date: formatDate(template.date) });
  if (status !== 'found' && status !== 'chosen') return t(`location.statuses.${status}`);
  return joinDetails(
    t(`location.sources.${location.locationSource}`),
    describeAccuracy(location.locationAccuracyM, translator),
  );
}

/** Shows where a new session will be pinned, and the ways to change it. See `useLocationChoice`. */
export function LocationRow({ choice, template, children }) {
  const translator = useTranslator();
  const { t } = translator;
  const { status, location } = choice;
  const isGpsUnused = status === 'chosen' || status === 'repeated';
  const hasGpsFailed = !isGpsUnused && status !== 'searching' && status !== 'found';
  const isSkipped = status === 'chosen' && !hasLocation(location);
  const description = describeChoice(choice, template, translator);
  useAnnouncement(description);

  return (
    <>
      <ListRow
        leading={
          <IconTile
            icon={status === 'searching' ? 'crosshairs' : SOURCE_ICONS[location.locationSource]}
          />
        }
        title={t('location.title')}
        description={description}
        detail={location.locationSource === 'manual' && describeCoordinates(location)}
      />
      <View style={styles.actions}>
        <ChipRow>
          <Chip
            isStretched
            icon="map-marker"
            label={t(hasLocation(location) ? 'location.movePin' : 'location.placePin')}
            onPress={choice.openPicker}
          />
          {!isSkipped && (
            <Chip isStretched label={t('location.skip')} onPress={choice.skipLocation} />
          )}
          {isGpsUnused && (
            <Chip isStretched label={t('location.useGps')} onPress={choice.switchToGps} />
          )}
          {hasGpsFailed && <FixRecoveryChips status={status} onRetry={choice.switchToGps} />}
        </ChipRow>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.md },
});
