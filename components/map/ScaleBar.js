import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { describeDistance } from '../../domain/locationDescriptions';
import { chooseScale } from '../../domain/mapCamera';
import { useTranslator } from '../../providers/translator';
import { mapSizes } from '../../theme/mapMetrics';
import { radii, spacing } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';

export function ScaleBar({ camera, style }) {
  const { colors } = useTheme();
  const translator = useTranslator();
  const { distanceM, width } = chooseScale(camera, mapSizes.maxScaleBar);
  const distance = describeDistance(distanceM, translator);

  return (
    <View
      accessible
      role="img"
      aria-label={translator.t('map.scale', { distance })}
      style={[styles.scale, { backgroundColor: colors.surface }, style]}
    >
      <View style={[styles.bar, { width, borderColor: colors.onSurface }]} />
      <AppText variant="detail" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {distance}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.small,
    pointerEvents: 'none',
  },
  bar: { height: spacing.sm, borderWidth: mapSizes.markerOutline, borderTopWidth: 0 },
});
