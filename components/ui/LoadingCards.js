import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTranslator } from '../../providers/translator';
import { contentColumn, radii, spacing } from '../../theme/metrics';

const CARD_HEIGHTS = [120, 76, 76, 76];

/** Card outlines that stand where content is about to appear. */
export function LoadingCards() {
  const { colors } = useTheme();
  const { t } = useTranslator();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {CARD_HEIGHTS.map((height, index) => (
        <View
          key={index}
          style={[styles.card, { height, backgroundColor: colors.surfaceVariant }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, gap: spacing.md, padding: spacing.lg },
  card: { borderRadius: radii.card },
});
