import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, sizes } from '../../theme/metrics';
import { Icon } from './Icon';

const MAX_FONT_SCALE = 1.5;

/** A decorative icon on a tile. With very large text it gives its room to the text beside it. */
export function IconTile({ icon, color = 'primary', containerColor = 'surfaceVariant' }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_FONT_SCALE) return null;

  return (
    <View style={[styles.tile, { backgroundColor: colors[containerColor] }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
