import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, sizes } from '../../theme/metrics';
import { Icon } from './Icon';

export function IconTile({ icon, color = 'primary', containerColor = 'surfaceVariant' }) {
  const { colors } = useTheme();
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
