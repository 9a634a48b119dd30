import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Small items side by side, wrapping when they do not fit. */
export function InlineGroup({ style, ...viewProps }) {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
