import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { usePhotoSource } from './usePhotoSource';

/** Fills its parent with a stored photo, or with a notice if the file is missing. */
export function PitPhoto({ fileName, isFullResolution = false }) {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const imageProps = usePhotoSource(fileName);

  if (imageProps) {
    return (
      <Image {...imageProps} allowDownscaling={!isFullResolution} style={StyleSheet.absoluteFill} />
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.missing, { backgroundColor: colors.header }]}>
      <Icon name="image-off-outline" color="onHeaderVariant" />
      <AppText variant="labelSmall" color="onHeaderVariant">
        {t('results.photoMissing')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', gap: spacing.xs, padding: spacing.md },
});
