import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../../assets/illustrations/logo.svg';
import { useTranslator } from '../../providers/translator';
import { sizes, spacing } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { useIsTabScreen } from './useBottomInset';

const LOGO_SIZE = 32;
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

export function ScreenHeader({ title, subtitle, actions }) {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();

  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <View style={styles.bar}>
        {isTabScreen ? (
          <View aria-hidden style={styles.logo}>
            <Logo width={LOGO_SIZE} height={LOGO_SIZE} />
          </View>
        ) : (
          <IconButton
            icon="chevron-left"
            iconSize={sizes.iconLarge}
            label={t('common.back')}
            color="onHeader"
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.titles}>
          {Boolean(title) && (
            <AppText role="heading" variant="headline" color="onHeader" {...SINGLE_LINE}>
              {title}
            </AppText>
          )}
          {Boolean(subtitle) && (
            <AppText variant="caption" color="onHeaderVariant" {...SINGLE_LINE}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  logo: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  titles: { flex: 1, paddingRight: spacing.xs },
});
