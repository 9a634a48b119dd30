import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { describeAccuracy, describeDistance } from '../../domain/locationDescriptions';
import { calculateCourse } from '../../domain/locations';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

/** The distance and direction from `position` to `site`. North is up, as on the map. */
export function Course({ position, site }) {
  const translator = useTranslator();
  const { distanceM, bearingDegrees, compassPoint, hasArrived } = calculateCourse(position, site);
  const direction = translator.t(hasArrived ? 'map.arrived' : `map.compassPoints.${compassPoint}`);
  const arrowStyle = { transform: [{ rotate: `${Math.round(bearingDegrees)}deg` }] };

  return (
    <>
      {hasArrived ? (
        <Icon name="map-marker-check" color="onResult" />
      ) : (
        <Icon name="navigation" color="onResult" style={arrowStyle} />
      )}
      <AppText
        variant="valueLarge"
        color="onResult"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.distance}
      >
        {describeDistance(distanceM, translator)}
      </AppText>
      <AppText variant="valueSmall" color="onResultVariant">
        {joinDetails(direction, describeAccuracy(position.accuracyM, translator))}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  distance: { flexGrow: 1 },
});
