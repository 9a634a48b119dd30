import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { InlineGroup } from '../../components/ui/InlineGroup';
import { sizes, spacing } from '../../theme/metrics';

export function ShortcutCard({ icon, title, description, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <InlineGroup>
        <Icon name={icon} color="primary" size={sizes.iconMedium} />
        <AppText variant="label">{title}</AppText>
      </InlineGroup>
      <AppText variant="caption" color="onSurfaceVariant">
        {description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '46%',
    maxWidth: '100%',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
