import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { TONE_ICONS } from './toneIcons';

/** The verdict of a `general` result with its count of unknown answers; neutral for null. */
export function VerdictBadge({ general, isTested = true }) {
  const { t } = useTranslator();
  if (!general) {
    const label = t(isTested ? 'results.noVerdict' : 'results.notTested');
    return <Badge tone="neutral" icon={TONE_ICONS.neutral} label={label} />;
  }

  const { verdict, unknownCount } = general;
  return (
    <View style={styles.container}>
      <Badge tone={verdict} icon={TONE_ICONS[verdict]} label={t(`results.verdicts.${verdict}`)} />
      {unknownCount > 0 && (
        <AppText variant="labelTiny" color="onSurfaceVariant">
          {t('results.unknownCount', { count: unknownCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', alignItems: 'center', gap: spacing.xxs },
});
