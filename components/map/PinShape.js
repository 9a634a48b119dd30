import { StyleSheet, View } from 'react-native';
import { MARKER_COLORS, PIN_COLORS } from '../../theme/mapColors';
import { mapSizes, MARKER_SHADOW } from '../../theme/mapMetrics';
import { radii } from '../../theme/metrics';
import { TONE_ICONS } from '../results/toneIcons';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const MAX_SHOWN_COUNT = 99;
/** A square of side 1 with three round corners, standing on the fourth, is this high. */
const HEIGHT_RATIO = (1 + Math.SQRT2) / 2;
const ICON_RATIO = 0.55;

/** A pin with its tip at the bottom centre. It shows `count` if that is above 1, or else an icon. */
export function PinShape({ tone, icon = TONE_ICONS[tone], count = 1, size = mapSizes.pin }) {
  const { fill, content } = PIN_COLORS[tone];
  const height = size * HEIGHT_RATIO;
  return (
    <View aria-hidden style={[styles.pin, { width: size, height, paddingBottom: height - size }]}>
      <View style={[styles.drop, { width: size, height: size, backgroundColor: fill }]} />
      {count > 1 ? (
        <AppText variant="labelSmall" maxFontSizeMultiplier={1} style={{ color: content }}>
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </AppText>
      ) : (
        <Icon name={icon} size={Math.round(size * ICON_RATIO)} style={{ color: content }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center', justifyContent: 'center' },
  drop: {
    position: 'absolute',
    top: 0,
    borderRadius: radii.full,
    borderBottomRightRadius: 0,
    borderWidth: mapSizes.markerOutline,
    borderColor: MARKER_COLORS.outline,
    boxShadow: MARKER_SHADOW,
    transform: [{ rotate: '45deg' }],
  },
});
