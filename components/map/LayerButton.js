import { useTranslator } from '../../providers/translator';
import { OptionSheet } from '../ui/OptionSheet';
import { useSheet } from '../ui/useSheet';
import { MapButton } from './MapButton';

const LAYER_ICONS = { satellite: 'satellite-variant', standard: 'map-outline', grey: 'grid' };

export function LayerButton({ visibleLayer, onChoose }) {
  const { t } = useTranslator();
  const { openSheet, sheetProps } = useSheet();
  const options = Object.entries(LAYER_ICONS).map(([layer, icon]) => ({
    icon,
    label: t(`map.layers.${layer}`),
    isSelected: layer === visibleLayer,
    onPress: () => onChoose(layer),
  }));
  return (
    <>
      <MapButton icon="layers-outline" label={t('map.layer')} onPress={openSheet} />
      <OptionSheet title={t('map.layer')} options={options} {...sheetProps} />
    </>
  );
}
