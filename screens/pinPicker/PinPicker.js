import { StyleSheet } from 'react-native';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { Button } from '../../components/ui/Button';
import { MeasuredView } from '../../components/ui/MeasuredView';
import { describeDistance } from '../../domain/locationDescriptions';
import { findNearestSite } from '../../domain/sites';
import { useTranslator } from '../../providers/translator';
import { CoordinateInput } from './CoordinateInput';
import { PickerMap } from './PickerMap';
import { useConfirmPin } from './useConfirmPin';
import { usePinPicker } from './usePinPicker';

/** Below this zoom, one point on the screen is more than 10 m in Sweden. */
const MIN_PRECISE_ZOOM = 13;

/** The distance to a known site also reveals mistyped or swapped coordinates. */
function describePin({ camera, isLocating, isPinValid }, sites, translator) {
  const { t } = translator;
  if (isLocating) return t('map.searching');
  if (isPinValid && camera.zoom < MIN_PRECISE_ZOOM) return t('location.zoomHint');
  const nearest = isPinValid && findNearestSite(sites, camera);
  if (!nearest || nearest.distanceM === 0) return t('location.moveHint');
  return t('location.distanceToSite', {
    distance: describeDistance(nearest.distanceM, translator),
    name: nearest.site.siteName ?? nearest.site.fieldName,
  });
}

export function PinPicker({ sites, sessionId, location }) {
  const translator = useTranslator();
  const picker = usePinPicker({ location, sites });
  const confirmPin = useConfirmPin({ sessionId, location });

  return (
    <>
      <CoordinateInput
        text={picker.text}
        errorCode={picker.errorCode}
        onChangeText={picker.changeText}
      />
      <MeasuredView style={styles.map}>
        {(size) => <PickerMap picker={picker} sites={sites} frame={size} />}
      </MeasuredView>
      <ScreenFooter hint={describePin(picker, sites, translator)}>
        <Button
          label={translator.t('location.confirmPin')}
          disabled={!picker.isPinValid}
          onPress={() => confirmPin(picker.camera)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
