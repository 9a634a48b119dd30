import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { spacing } from '../../theme/metrics';

export function FigureCard({ label, value, children }) {
  return (
    <Card accessible style={styles.card}>
      <AppText variant="labelTiny" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant="valueLarge" color="secondary">
        {value}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
