import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { HeaderButton } from '../../components/layout/HeaderButton';
import { Screen } from '../../components/layout/Screen';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { ProfileView } from '../../components/profile/ProfileView';
import { MeasuredView } from '../../components/ui/MeasuredView';
import { fitPhotoSize } from '../../domain/photos';
import { useTranslator } from '../../providers/translator';
import { ZoomArea } from './ZoomArea';

export function PhotoScreen({ route }) {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const bottomInset = useBottomInset();
  const [areLinesVisible, setAreLinesVisible] = useState(true);
  const { photo, lines, layers } = route.params;
  const overlay = areLinesVisible ? { lines, layers } : { lines: [] };

  const linesButton = (
    <HeaderButton
      icon={areLinesVisible ? 'layers-off-outline' : 'layers-outline'}
      label={t(areLinesVisible ? 'sessions.hideLines' : 'sessions.showLines')}
      onPress={() => setAreLinesVisible(!areLinesVisible)}
    />
  );

  function renderPhoto(bounds) {
    const size = fitPhotoSize(photo, bounds);
    return (
      <ZoomArea bounds={bounds} contentSize={size}>
        <ProfileView photo={photo} size={size} isFullResolution {...overlay} />
      </ZoomArea>
    );
  }

  return (
    <Screen title={t('sessions.photo')} actions={linesButton}>
      <View
        style={[styles.fill, { backgroundColor: colors.photoBackdrop, paddingBottom: bottomInset }]}
      >
        <MeasuredView style={styles.fill}>{renderPhoto}</MeasuredView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
