import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { sizes } from '../../theme/metrics';
import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function RowGroup({ children, ...cardProps }) {
  const { colors } = useTheme();
  const dividerStyle = [styles.divided, { borderTopColor: colors.outlineVariant }];
  return (
    <Card hasRows {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && dividerStyle}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: sizes.border },
});
