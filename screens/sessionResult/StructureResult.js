import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ProfileFrame } from '../../components/profile/ProfileFrame';
import { LayerRow } from '../../components/results/LayerRow';
import { TopsoilRow } from '../../components/results/TopsoilRow';
import { Icon } from '../../components/ui/Icon';
import { RowGroup } from '../../components/ui/RowGroup';
import { Touchable } from '../../components/ui/Touchable';
import { useTranslator } from '../../providers/translator';
import { radii, sizes, spacing } from '../../theme/metrics';

export function StructureResult({ structure }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslator();
  const { photo, lines, layers } = structure;

  return (
    <>
      <Touchable
        accessibilityHint={t('sessions.viewPhoto')}
        onPress={() => navigation.navigate('Photo', { photo, lines, layers })}
      >
        <ProfileFrame photo={photo} lines={lines} layers={layers} />
        <View style={[styles.expandMark, { backgroundColor: colors.backdrop }]}>
          <Icon name="arrow-expand" color="onHeader" size={sizes.iconMedium} />
        </View>
      </Touchable>
      <RowGroup>
        {layers.map((layer) => (
          <LayerRow key={layer.topCm} layer={layer} />
        ))}
        <TopsoilRow score={structure.topsoilScore} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  expandMark: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radii.full,
  },
});
