import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { fitPhotoSize } from '../../domain/photos';
import { radii } from '../../theme/metrics';
import { MeasuredView } from '../ui/MeasuredView';
import { ProfileView } from './ProfileView';

const MIN_ASPECT_RATIO = 2 / 3;

/** A `ProfileView` as wide as its parent. A very tall photo is letterboxed, never cropped. */
export function ProfileFrame({ photo, ...profileProps }) {
  const { colors } = useTheme();
  const aspectRatio = Math.max(photo.width / photo.height, MIN_ASPECT_RATIO);
  return (
    <MeasuredView style={[styles.frame, { aspectRatio, backgroundColor: colors.photoBackdrop }]}>
      {(bounds) => (
        <ProfileView photo={photo} size={fitPhotoSize(photo, bounds)} {...profileProps} />
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignItems: 'center', borderRadius: radii.card, overflow: 'hidden' },
});
