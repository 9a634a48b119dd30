import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatDuration, joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { InlineGroup } from '../ui/InlineGroup';
import { RateBadge } from './RateBadge';

/** One infiltration level: its rate and class, and the readings behind them. */
export function RateCard({ level, title, ...cardProps }) {
  const { colors } = useTheme();
  const { t, formatLevelDepth, formatNumber, formatRate } = useTranslator();
  const readings = joinDetails(
    t('results.ring', { diameter: formatNumber(level.ringDiameterCm) }),
    `${formatNumber(level.volumeMl)} ml`,
    formatDuration(level.seconds),
    level.remainingWaterMm !== null &&
      t('results.waterLeft', { depth: formatNumber(level.remainingWaterMm) }),
  );

  return (
    <Card style={[styles.card, { backgroundColor: colors.resultContainer }]} {...cardProps}>
      <InlineGroup>
        <View style={styles.figures}>
          <AppText variant="valueSmall" color="onResultVariant">
            {joinDetails(title, formatLevelDepth(level.depthCm))}
          </AppText>
          <AppText variant="valueLarge" color="onResult">
            {formatRate(level.rateMmPerH)}
            <AppText variant="unit" color="onResultVariant">
              {' mm/h'}
            </AppText>
          </AppText>
        </View>
        <RateBadge rateMmPerH={level.rateMmPerH} />
        {cardProps.onPress && <Icon name="pencil-outline" color="onResultVariant" />}
      </InlineGroup>
      <AppText variant="detail" color="onResultVariant">
        {readings}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderWidth: 0 },
  figures: { flexGrow: 1, maxWidth: '100%' },
});
