import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useTranslator } from '../providers/translator';
import { contentColumn, radii, shadows, sizes, spacing } from '../theme/metrics';
import { COMPACT_FONT_SCALE } from '../theme/typography';

const TAB_ICONS = { Fields: 'view-dashboard', Map: 'map', Measures: 'sprout', Settings: 'cog' };

export function FloatingTabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const { t } = useTranslator();

  function renderTab({ name }, index) {
    const isSelected = index === state.index;
    const color = isSelected ? 'onHeader' : 'onHeaderVariant';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={[styles.tab, isSelected && { backgroundColor: colors.headerHighlight }]}
      >
        <Icon name={TAB_ICONS[name]} color={color} />
        <AppText
          variant="labelTiny"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(`common.tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.layer, { paddingBottom: insets.bottom + spacing.md }]}>
      <LinearGradient
        colors={[colors.transparentBackground, colors.background]}
        locations={[0, 0.7]}
        style={styles.fade}
      />
      <View role="tablist" style={[styles.bar, { backgroundColor: colors.header }]}>
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    ...contentColumn,
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
