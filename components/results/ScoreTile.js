import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';

/** A layer score on its colour. */
export function ScoreTile({ score }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`layerScore${score}`] }]}>
      <AppText
        variant="value"
        color={`onLayerScore${score}`}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
});
