import { StyleSheet, View } from 'react-native';
import { changeZoom, MAX_ZOOM, MIN_ZOOM } from '../../domain/mapCamera';
import { useTranslator } from '../../providers/translator';
import { sizes, spacing } from '../../theme/metrics';
import { MapButton } from './MapButton';
import { MapNotice } from './MapNotice';
import { ScaleBar } from './ScaleBar';

/** The buttons, the notice and the scale along the edges of a map's `frame`. */
export function MapControls({ camera, frame, notice, layerButton, actionButton, onCameraChange }) {
  const { t } = useTranslator();
  return (
    <View style={[styles.controls, frame]}>
      <View style={styles.layerButton}>{layerButton}</View>
      <View style={styles.notice}>{notice && <MapNotice message={notice} />}</View>
      <View style={styles.actionButton}>{actionButton}</View>
      <ScaleBar camera={camera} style={styles.scale} />
      <View style={styles.zoomButtons}>
        <MapButton
          isRepeatable
          icon="plus"
          label={t('common.zoomIn')}
          disabled={camera.zoom >= MAX_ZOOM}
          onPress={() => onCameraChange(changeZoom(camera, 1))}
        />
        <MapButton
          isRepeatable
          icon="minus"
          label={t('common.zoomOut')}
          disabled={camera.zoom <= MIN_ZOOM}
          onPress={() => onCameraChange(changeZoom(camera, -1))}
        />
      </View>
    </View>
  );
}

const MARGIN = spacing.md;
const BUTTON_COLUMN_WIDTH = MARGIN + sizes.touchTarget + spacing.sm;

const styles = StyleSheet.create({
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  layerButton: { position: 'absolute', top: MARGIN, left: MARGIN },
  actionButton: { position: 'absolute', top: MARGIN, right: MARGIN },
  notice: {
    minHeight: sizes.touchTarget,
    marginTop: MARGIN,
    marginHorizontal: BUTTON_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // Google's logo has the bottom left corner and must stay visible.
  scale: { position: 'absolute', bottom: MARGIN, right: BUTTON_COLUMN_WIDTH },
  zoomButtons: { position: 'absolute', bottom: MARGIN, right: MARGIN, gap: spacing.sm },
});
