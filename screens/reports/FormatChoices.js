import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SelectionMark } from '../../components/ui/SelectionMark';
import { useTranslator } from '../../providers/translator';

const FORMAT_ICONS = { pdf: 'file-chart-outline', csv: 'table' };

export function FormatChoices({ value, onChange }) {
  const { t } = useTranslator();
  return (
    <RowGroup role="radiogroup" aria-label={t('reports.format')}>
      {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
        <ListRow
          key={format}
          role="radio"
          aria-checked={format === value}
          title={t(`reports.formats.${format}.title`)}
          description={t(`reports.formats.${format}.summary`)}
          leading={<IconTile icon={icon} />}
          trailing={<SelectionMark type="radio" isChecked={format === value} />}
          onPress={() => onChange(format)}
        />
      ))}
    </RowGroup>
  );
}
