import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import SoilLayers from '../../assets/illustrations/soil-layers.svg';
import { HERO_CARD_COLORS } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const SOIL_ASPECT_RATIO = 358 / 66;

/** The main action of a screen. */
export function HeroCard({ icon, title, subtitle, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <LinearGradient
        colors={HERO_CARD_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      >
        <View style={styles.content}>
          <IconTile icon={icon} color="onHeader" containerColor="headerHighlight" />
          <View style={styles.text}>
            <AppText variant="headline" color="onHeader">
              {title}
            </AppText>
            <AppText variant="caption" color="onHeaderVariant">
              {subtitle}
            </AppText>
          </View>
          <Icon name="arrow-right" color="onHeader" />
        </View>
        <View aria-hidden style={styles.soil}>
          <SoilLayers
            width="100%"
            height="100%"
            preserveAspectRatio="xMidYMax slice"
            style={StyleSheet.absoluteFill}
          />
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, boxShadow: shadows.floating },
  gradient: { borderRadius: radii.hero, overflow: 'hidden' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: 0,
  },
  text: { flex: 1 },
  soil: { width: '100%', aspectRatio: SOIL_ASPECT_RATIO },
});
