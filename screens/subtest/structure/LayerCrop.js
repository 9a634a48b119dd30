import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ProfileView } from '../../../components/profile/ProfileView';
import { MeasuredView } from '../../../components/ui/MeasuredView';
import { Touchable } from '../../../components/ui/Touchable';
import { cropToLayer } from '../../../domain/profileLayout';
import { useTranslator } from '../../../providers/translator';
import { radii } from '../../../theme/metrics';

const CROP_ASPECT_RATIO = 2.6;

/** The part of the photo around one layer. Pressing it shows the whole photo. */
export function LayerCrop({ photo, lines, layer }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslator();

  function renderCrop(bounds) {
    const { size, offsetY } = cropToLayer({ photo, lines, layer, bounds });
    return (
      <ProfileView
        photo={photo}
        lines={lines}
        size={size}
        style={[styles.photo, { top: -offsetY }]}
      />
    );
  }

  return (
    <Touchable
      accessibilityHint={t('sessions.viewPhoto')}
      onPress={() => navigation.navigate('Photo', { photo, lines })}
    >
      <MeasuredView style={[styles.window, { backgroundColor: colors.photoBackdrop }]}>
        {renderCrop}
      </MeasuredView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  window: {
    width: '100%',
    aspectRatio: CROP_ASPECT_RATIO,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  photo: { position: 'absolute' },
});
