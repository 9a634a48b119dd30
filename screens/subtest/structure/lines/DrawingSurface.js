import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { BoundaryLine } from '../../../../components/profile/BoundaryLine';
import { formatPolylinePoints } from '../../../../domain/profileLayout';
import { useTranslator } from '../../../../providers/translator';
import { useDrawingGesture } from './useDrawingGesture';

/** The transparent layer that receives touches and shows the stroke in progress. */
export function DrawingSurface({ editor, size }) {
  const { t } = useTranslator();
  const { gesture, livePoints } = useDrawingGesture({ editor, size });
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('structure.canvas')} style={styles.surface}>
        <Svg width={size.width} height={size.height}>
          {livePoints && <BoundaryLine points={formatPolylinePoints(livePoints, size)} />}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
});
