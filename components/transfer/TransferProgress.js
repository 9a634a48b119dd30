import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTranslator } from '../../providers/translator';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TransferMessage } from './TransferMessage';

export function TransferProgress({ title, percent, onCancel }) {
  const { colors } = useTheme();
  const { t } = useTranslator();
  return (
    <TransferMessage title={title} message={t('transfer.keepOpen')}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </View>
        <AppText variant="value" color="secondary">
          {t('transfer.percent', { percent })}
        </AppText>
      </View>
      <Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />
    </TransferMessage>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  track: { flex: 1, borderRadius: radii.full, overflow: 'hidden' },
  bar: { height: spacing.sm, borderRadius: radii.full },
});
