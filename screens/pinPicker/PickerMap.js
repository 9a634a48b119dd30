import { CenterPin } from '../../components/map/CenterPin';
import { InteractiveMap } from '../../components/map/InteractiveMap';
import { MapButton } from '../../components/map/MapButton';
import { usePins } from '../../components/map/usePins';
import { centerCamera } from '../../domain/mapCamera';
import { useTranslator } from '../../providers/translator';

/** A map that moves under a fixed pin. A tap, also on one of `sites`, moves the pin there. */
export function PickerMap({ picker, sites, frame }) {
  const { t } = useTranslator();
  const { camera, isLocating, moveCamera, moveToUser } = picker;
  const pins = usePins({ sites, camera, frame });
  const movePin = (position) => moveCamera(centerCamera(position, camera.zoom));

  return (
    <>
      <InteractiveMap
        camera={camera}
        frame={frame}
        bottomInset={0}
        pins={pins}
        onCameraChange={moveCamera}
        onPress={movePin}
        onPinPress={movePin}
        actionButton={
          <MapButton
            icon="crosshairs-gps"
            label={t('location.showUserPosition')}
            disabled={isLocating}
            onPress={moveToUser}
          />
        }
      />
      <CenterPin tone="new" icon="shovel" />
    </>
  );
}
