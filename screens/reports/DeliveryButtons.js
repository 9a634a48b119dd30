import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { useTranslator } from '../../providers/translator';

/** `onPress` receives the channel: 'share' or 'mail'. */
export function DeliveryButtons({ disabled, onPress }) {
  const { t } = useTranslator();
  return (
    <ButtonRow>
      <Button
        variant="outlined"
        icon="export-variant"
        label={t('reports.share')}
        disabled={disabled}
        onPress={() => onPress('share')}
      />
      <Button
        icon="email-outline"
        label={t('reports.sendByMail')}
        disabled={disabled}
        onPress={() => onPress('mail')}
      />
    </ButtonRow>
  );
}
