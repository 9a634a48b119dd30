import { StyleSheet, View } from 'react-native';
import { mapSizes } from '../../theme/mapMetrics';
import { PinShape } from './PinShape';

/** A large pin whose tip is at the centre of its parent. */
export function CenterPin(pinProps) {
  return (
    <View style={styles.anchor}>
      <PinShape size={mapSizes.selectedPin} {...pinProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
});
