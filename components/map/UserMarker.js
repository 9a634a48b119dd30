import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getMetersPerPoint } from '../../domain/mapProjection';
import { clampValue } from '../../domain/math';
import { useTranslator } from '../../providers/translator';
import { MARKER_COLORS } from '../../theme/mapColors';
import { mapSizes } from '../../theme/mapMetrics';
import { radii, sizes } from '../../theme/metrics';
import { useAnchorStyle } from './useAnchorStyle';

/** The user's `position` as a dot in a circle that grows with its inaccuracy. */
export function UserMarker({ position, camera, viewport }) {
  const { t } = useTranslator();
  const anchorStyle = useAnchorStyle(position, viewport);
  const accuracyDiameter = (2 * position.accuracyM) / getMetersPerPoint(camera);
  const size = clampValue(accuracyDiameter, sizes.tile, sizes.maxContentWidth);
  const sizeStyle = { width: size, height: size, left: -size / 2, top: -size / 2 };

  return (
    <Animated.View style={[styles.accuracy, sizeStyle, anchorStyle]}>
      <View accessible role="img" aria-label={t('map.userPosition')} style={styles.dot} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  accuracy: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: MARKER_COLORS.userAccuracy,
    pointerEvents: 'none',
  },
  dot: {
    width: mapSizes.userDot,
    height: mapSizes.userDot,
    borderRadius: radii.full,
    borderWidth: mapSizes.markerOutline,
    borderColor: MARKER_COLORS.outline,
    backgroundColor: MARKER_COLORS.user,
  },
});
