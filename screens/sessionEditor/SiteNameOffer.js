import { useController } from 'react-hook-form';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { IconTile } from '../../components/ui/IconTile';
import { getNameKey } from '../../domain/names';
import { suggestSiteName } from '../../domain/sites';
import { useTranslator } from '../../providers/translator';

/** Offers the name of the site among the field's `sessions` that `location` is at. */
export function SiteNameOffer({ control, sessions, location }) {
  const { t } = useTranslator();
  const { field } = useController({ control, name: 'siteName' });
  const siteName = suggestSiteName(sessions, location);
  if (!siteName) return null;

  const isUsed = getNameKey(field.value) === getNameKey(siteName);
  return (
    <CheckboxRow
      leading={<IconTile icon="history" />}
      title={t('location.useSiteName', { siteName })}
      description={t('location.knownSite')}
      isChecked={isUsed}
      onPress={() => field.onChange(isUsed ? '' : siteName)}
    />
  );
}
