import { useTranslator } from '../../providers/translator';
import { OptionSheet } from '../ui/OptionSheet';
import { useSheet } from '../ui/useSheet';
import { HeaderButton } from './HeaderButton';

/** The header's overflow button, with the sheet of `options` that it opens. */
export function HeaderMenu({ title, options }) {
  const { t } = useTranslator();
  const { openSheet, sheetProps } = useSheet();
  return (
    <>
      <HeaderButton icon="dots-vertical" label={t('common.more')} onPress={openSheet} />
      <OptionSheet title={title} options={options} {...sheetProps} />
    </>
  );
}
