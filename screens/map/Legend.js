import { StyleSheet, View } from 'react-native';
import { TONE_ICONS } from '../../components/results/toneIcons';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { useTranslator } from '../../providers/translator';
import { PIN_COLORS } from '../../theme/mapColors';
import { mapSizes } from '../../theme/mapMetrics';
import { radii, spacing } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

const VERDICTS = ['good', 'watch', 'problem', null];

export function Legend() {
  const translator = useTranslator();

  function renderEntry(verdict) {
    const tone = verdict ?? 'neutral';
    const { fill, content } = PIN_COLORS[tone];
    return (
      <View key={tone} role="listitem" style={styles.entry}>
        <View style={[styles.swatch, { backgroundColor: fill }]}>
          <Icon name={TONE_ICONS[tone]} size={mapSizes.legendIcon} style={{ color: content }} />
        </View>
        <AppText variant="labelTiny" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {translator.formatVerdict({ verdict })}
        </AppText>
      </View>
    );
  }

  return (
    <Card hasRows role="list" aria-label={translator.t('map.legend')} style={styles.legend}>
      {VERDICTS.map(renderEntry)}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { padding: spacing.xs, borderRadius: radii.full },
});
