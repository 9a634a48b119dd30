import { TransferMessage } from '../../components/transfer/TransferMessage';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { formatFileSize } from '../../i18n/transferFormatters';
import { useTranslator } from '../../providers/translator';

/** A finished export. The share sheet does not tell whether it was saved, so it can be reopened. */
export function ExportedFile({ file, isSharing, onShare, onSaved }) {
  const translator = useTranslator();
  const { t } = translator;
  const { fileName, byteCount, missingPictureCount } = file;

  return (
    <TransferMessage
      title={t('transfer.exportedTitle')}
      message={t('transfer.exportedMessage')}
      details={
        <>
          <RowGroup accessible>
            <ListRow title={fileName} detail={formatFileSize(byteCount, translator)} />
          </RowGroup>
          {missingPictureCount > 0 && (
            <Notice message={t('transfer.missingPictures', { count: missingPictureCount })} />
          )}
        </>
      }
    >
      <ButtonRow>
        <Button
          variant="outlined"
          icon="share-variant"
          label={t('transfer.shareAgain')}
          isLoading={isSharing}
          onPress={() => onShare(file)}
        />
        <Button label={t('transfer.confirmSaved')} onPress={onSaved} />
      </ButtonRow>
    </TransferMessage>
  );
}
