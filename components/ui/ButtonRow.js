import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Lays buttons out side by side, and wraps those whose labels do not fit. */
export function ButtonRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
