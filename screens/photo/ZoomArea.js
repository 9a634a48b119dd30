import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../components/ui/IconButton';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { useZoom } from './useZoom';

const BUTTON_ZOOM_FACTOR = 2;

/** Centres content of `contentSize` in `bounds`, with pinch, drag and zoom buttons. */
export function ZoomArea({ bounds, contentSize, children }) {
  const { t } = useTranslator();
  const { gesture, zoomStyle, applyZoom } = useZoom({ bounds, contentSize });
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.area}>
          <Animated.View style={zoomStyle}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          isRepeatable
          icon="minus"
          containerColor="surface"
          label={t('common.zoomOut')}
          onPress={() => applyZoom(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          isRepeatable
          icon="plus"
          containerColor="surface"
          label={t('common.zoomIn')}
          onPress={() => applyZoom(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  buttons: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
