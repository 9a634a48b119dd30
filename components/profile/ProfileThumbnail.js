import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { usePhotoSource } from './usePhotoSource';

/** A pit photo, decoded at its displayed size, beside a strip of its layers' score colours. */
export function ProfileThumbnail({ fileName, layerScores = [] }) {
  const { colors } = useTheme();
  const imageProps = usePhotoSource(fileName);

  return (
    <View aria-hidden style={styles.thumbnail}>
      <View style={[styles.picture, { backgroundColor: colors.surfaceVariant }]}>
        {imageProps ? (
          <Image {...imageProps} enforceEarlyResizing style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="shovel" />
        )}
      </View>
      {layerScores.length > 0 && (
        <View style={styles.strip}>
          {layerScores.map((score, index) => (
            <View
              key={index}
              style={[styles.layer, { backgroundColor: colors[`layerScore${score}`] }]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.xxs,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  strip: { width: spacing.sm, gap: sizes.border },
  layer: { flex: 1 },
});
