import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { parseCoordinates } from '../../domain/coordinateInput';
import { describeCoordinates } from '../../domain/locationDescriptions';
import { centerCamera, FIELD_ZOOM } from '../../domain/mapCamera';
import { hasLocation } from '../../domain/sites';
import { requestGpsFix } from '../../hooks/requestGpsFix';
import { useFeedback } from '../../providers/feedback';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';

const SOUTHERN_SWEDEN = { lat: 58.6, lng: 15, zoom: 6 };

/** Returns null if nothing says where the field is. */
function getInitialCamera(location, sites) {
  if (hasLocation(location)) return centerCamera(location, FIELD_ZOOM);
  return sites.length > 0 ? centerCamera(sites[0], FIELD_ZOOM - 2) : null;
}

/** The pin is the centre of `camera`. `text` follows it, except while the user is typing. */
export function usePinPicker({ location, sites }) {
  const navigation = useNavigation();
  const services = useServices();
  const { showSnackbar } = useFeedback();
  const { t } = useTranslator();
  const [pinCamera, setPinCamera] = useState(() => getInitialCamera(location, sites));
  const [typedText, setTypedText] = useState(null);
  const [isLocating, setIsLocating] = useState(false);
  // Cleared by each change that the user makes, so that a late fix does not undo it.
  const isFixExpectedRef = useRef(false);
  const camera = pinCamera ?? SOUTHERN_SWEDEN;
  const errorCode = typedText === null ? undefined : parseCoordinates(typedText).errorCode;

  function moveCamera(newCamera) {
    isFixExpectedRef.current = false;
    Keyboard.dismiss();
    setTypedText(null);
    setPinCamera(newCamera);
  }

  function changeText(text) {
    isFixExpectedRef.current = false;
    setTypedText(text);
    const { value: position } = parseCoordinates(text);
    if (position) setPinCamera(centerCamera(position, FIELD_ZOOM));
  }

  async function moveToUser() {
    isFixExpectedRef.current = true;
    setIsLocating(true);
    const { status, position } = await requestGpsFix(services);
    setIsLocating(false);
    if (!isFixExpectedRef.current || !navigation.isFocused()) return;
    if (position) moveCamera(centerCamera(position, FIELD_ZOOM));
    else showSnackbar({ message: t(`location.statuses.${status}`) });
  }

  return {
    camera,
    text: typedText ?? (pinCamera ? describeCoordinates(pinCamera) : ''),
    errorCode,
    isLocating,
    isPinValid: pinCamera !== null && !errorCode,
    moveCamera,
    changeText,
    moveToUser,
  };
}
