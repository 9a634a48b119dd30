import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ErrorScene from '../../assets/illustrations/states/error.svg';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Replaces the navigator after a fault. `fault` is 'open', 'newer' or 'render'. */
export function RecoveryScreen({ fault, onRetry }) {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const title = t(`errors.faults.${fault}.title`);
  useAnnouncement(title);

  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
    >
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={ErrorScene}
          title={title}
          message={t(`errors.faults.${fault}.message`)}
        >
          <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
