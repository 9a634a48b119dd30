import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTranslator } from '../../providers/translator';
import { getGroundColors } from '../../theme/mapColors';
import { mapSizes } from '../../theme/mapMetrics';
import { radii, sizes } from '../../theme/metrics';
import { CenterPin } from './CenterPin';
import { GridLines } from './GridLines';

/** One pin on a small grey map that neither moves nor requests tiles. */
export function StaticMap({ tone }) {
  const { t } = useTranslator();
  const { fill } = getGroundColors(useTheme());
  return (
    <View
      accessible
      role="img"
      aria-label={t('location.pin')}
      style={[styles.map, { backgroundColor: fill }]}
    >
      <GridLines width={sizes.maxContentWidth} height={mapSizes.staticMap} />
      <CenterPin tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: mapSizes.staticMap,
    alignItems: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
