import { useEffect, useRef } from 'react';
import { Marker } from 'react-native-maps';
import { PIN_COLORS } from '../theme/mapColors';

export function GooglePin({ pin, onPress }) {
  const markerRef = useRef(null);
  const hasInfoWindowRef = useRef(false);

  // Google shows a pressed marker's title in an info window, which would outlive the app's callout.
  useEffect(() => {
    if (pin.isSelected || !hasInfoWindowRef.current) return;
    hasInfoWindowRef.current = false;
    markerRef.current.hideCallout();
  }, [pin]);

  function handlePress() {
    hasInfoWindowRef.current = true;
    onPress(pin);
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      title={pin.label}
      pinColor={PIN_COLORS[pin.tone].fill}
      zIndex={pin.isSelected ? 1 : 0}
      // Otherwise the press bubbles to the map's own onPress.
      stopPropagation
      onPress={handlePress}
    />
  );
}
