import { View } from 'react-native';
import { useTranslator } from '../../providers/translator';
import { DepthLabel } from './DepthLabel';
import { PitPhoto } from './PitPhoto';
import { ProfileOverlay } from './ProfileOverlay';

/** A pit photo at `size` with its labelled `lines`, and with the scores of `layers` if given. */
export function ProfileView({ photo, lines, layers, size, isFullResolution, style }) {
  const { t, formatDepth } = useTranslator();
  const depths = lines.map((line) => formatDepth(line.depthCm)).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('results.photo', { count: lines.length, depths })}
      style={[size, style]}
    >
      <PitPhoto fileName={photo.fileName} isFullResolution={isFullResolution} />
      <ProfileOverlay
        lines={lines}
        layers={layers}
        size={size}
        renderLabel={(line) => <DepthLabel text={formatDepth(line.depthCm)} />}
      />
    </View>
  );
}
