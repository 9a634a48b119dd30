import { useTranslator } from '../../providers/translator';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

export function SiteButtons({ onNavigate, onTestAgain }) {
  const { t } = useTranslator();
  return (
    <ButtonRow>
      <Button variant="outlined" icon="directions" label={t('map.navigate')} onPress={onNavigate} />
      <Button variant="outlined" icon="shovel" label={t('map.testAgain')} onPress={onTestAgain} />
    </ButtonRow>
  );
}
