import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A titled paragraph in a `RowGroup`. */
export function TopicRow({ icon, title, body }) {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Icon name={icon} color="primary" size={sizes.iconMedium} />
        <AppText role="heading" aria-level={3} variant="label" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="onSurfaceVariant">{body}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
