import { useNavigation } from '@react-navigation/native';
import { createManualLocation } from '../../domain/locations';
import { useChangeLocation } from '../../hooks/useChangeLocation';

/** Returns `confirmPin(position)`. A pin that was not moved keeps its source and accuracy. */
export function useConfirmPin({ sessionId, location }) {
  const navigation = useNavigation();
  const changeLocation = useChangeLocation();

  return function confirmPin(position) {
    const isMoved = position.lat !== location.lat || position.lng !== location.lng;
    if (!isMoved) return navigation.goBack();
    const chosenLocation = createManualLocation(position);
    if (!sessionId) return navigation.popTo('NewSession', { chosenLocation }, { merge: true });
    return changeLocation({ id: sessionId, ...location }, chosenLocation, navigation.goBack);
  };
}
