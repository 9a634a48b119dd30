import { IconTile } from '../../components/ui/IconTile';
import { RadioRow } from '../../components/ui/RadioRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useTranslator } from '../../providers/translator';

const FORMAT_ICONS = { pdf: 'file-chart-outline', csv: 'table' };

export function FormatChoices({ value, onChange }) {
  const { t } = useTranslator();
  return (
    <RowGroup role="radiogroup" aria-label={t('reports.format')}>
      {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
        <RadioRow
          key={format}
          isChecked={format === value}
          title={t(`reports.formats.${format}.title`)}
          description={t(`reports.formats.${format}.summary`)}
          leading={<IconTile icon={icon} />}

          onPress={() => onChange(format)}
        />
      ))}
    </RowGroup>
  );
}
