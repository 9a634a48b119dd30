import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { mapSizes } from '../../theme/mapMetrics';
import { sizes } from '../../theme/metrics';
import { registerTap } from '../ui/doubleTap';
import { PinShape } from './PinShape';
import { useAnchorStyle } from './useAnchorStyle';

/** A pin on the grey map. It avoids `Touchable`, whose animation is slow to mount by the dozen. */
export function MapPin({ pin, viewport, onPress }) {
  const anchorStyle = useAnchorStyle(pin, viewport);
  return (
    <Animated.View style={[styles.anchor, anchorStyle]}>
      <Pressable
        role="button"
        aria-label={pin.label}
        aria-expanded={pin.isSelected}
        onPress={({ nativeEvent }) => registerTap(nativeEvent) && onPress(pin)}
        style={styles.target}
      >
        {({ pressed }) => (
          <PinShape
            tone={pin.tone}
            count={pin.sites.length}
            size={pressed || pin.isSelected ? mapSizes.selectedPin : mapSizes.pin}
          />
        )}
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: -sizes.touchTarget / 2, top: -sizes.touchTarget },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
