import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** A row that is a control itself, with a separate icon button `before` or `after` it. */
export function SplitRow({ before, after, children }) {
  return (
    <View style={styles.row}>
      {before && <View style={styles.before}>{before}</View>}
      <View style={styles.main}>{children}</View>
      {after && <View style={styles.after}>{after}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  // The touch targets extend into the card's padding, so that the icons align with its content.
  before: { marginLeft: -spacing.md },
  after: { marginRight: -spacing.md },
});
