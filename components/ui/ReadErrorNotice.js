import { useTranslator } from '../../providers/translator';
import { Button } from './Button';
import { Notice } from './Notice';

/** Stands where a part of a screen could not be read from the database. */
export function ReadErrorNotice({ onRetry }) {
  const { t } = useTranslator();
  return (
    <Notice isError message={t('errors.readMessage')}>
      <Button variant="outlined" label={t('common.tryAgain')} onPress={onRetry} />
    </Notice>
  );
}
