import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChips } from '../../components/forms/FormChips';
import { FormTextInput } from '../../components/forms/FormTextInput';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { listDistinctNames } from '../../domain/names';
import { SOIL_MOISTURES } from '../../domain/schemas/records';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';

/** The inputs that a test does not need, behind one row until they are asked for. */
export function OptionalDetails({ control, sessions, isInitiallyOpen }) {
  const { t } = useTranslator();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [siteName, crop] = useWatch({ control, name: ['siteName', 'crop'] });

  if (!isOpen) {
    return (
      <Card hasRows aria-expanded={false} onPress={() => setIsOpen(true)}>
        <ListRow
          leading={<IconTile icon="note-text-outline" />}
          title={t('sessions.details')}
          description={joinDetails(siteName, crop)}
          trailing={<Icon name="chevron-down" />}
        />
      </Card>
    );
  }

  return (
    <Card>
      <FormTextInput
        control={control}
        name="siteName"
        label={t('sessions.siteName')}
        hint={t('sessions.siteNameHint')}
        suggestions={listDistinctNames(sessions.map((session) => session.siteName))}
      />
      <FormChips
        control={control}
        name="soilMoisture"
        label={t('sessions.soilMoisture')}
        options={SOIL_MOISTURES.map((value) => ({
          value,
          label: t(`sessions.soilMoistures.${value}`),
        }))}
      />
      <FormTextInput control={control} name="crop" label={t('fields.crop')} />
      <FormTextInput control={control} name="notes" label={t('common.notes')} multiline />
    </Card>
  );
}
