import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GridLines } from '../../components/map/GridLines';
import { useTranslator } from '../../providers/translator';
import { getGroundColors } from '../../theme/mapColors';

/** The empty grey map that stands where the pins are about to appear. */
export function LoadingMap({ size }) {
  const { t } = useTranslator();
  const { fill } = getGroundColors(useTheme());
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ backgroundColor: fill }}
    >
      <GridLines {...size} />
    </View>
  );
}
