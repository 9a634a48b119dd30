import { StyleSheet } from 'react-native';
import { MARKER_SHADOW } from '../../theme/mapMetrics';
import { IconButton } from '../ui/IconButton';

export function MapButton(props) {
  return <IconButton containerColor="surface" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { boxShadow: MARKER_SHADOW },
});
