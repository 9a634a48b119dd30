import { Button } from '../../../components/ui/Button';
import { useTranslator } from '../../../providers/translator';

const SOURCES = [
  { source: 'camera', icon: 'camera', labelKey: 'structure.takePhoto' },
  { source: 'gallery', icon: 'image-outline', labelKey: 'structure.choosePhoto' },
];

/** The camera and gallery buttons for a `usePitPhotoPicker`. `mainSource` gets the filled one. */
export function PhotoSourceButtons({ picker, mainSource }) {
  const { t } = useTranslator();
  if (picker.status === 'storing') {
    return <Button isLoading label={t('structure.preparingPhoto')} />;
  }

  return SOURCES.map(({ source, icon, labelKey }) => (
    <Button
      key={source}
      variant={source === mainSource ? 'filled' : 'outlined'}
      icon={icon}
      label={t(labelKey)}
      disabled={picker.status === 'picking'}
      onPress={() => picker.pickPhoto(source)}
    />
  ));
}
