import { OptionSheet } from '../../components/ui/OptionSheet';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';

/** Lists `sites` that are too close together to have a pin each. */
export function SiteChoiceSheet({ sites, onChoose, ...sheetProps }) {
  const translator = useTranslator();
  const options = sites.map((site) => ({
    icon: 'map-marker',
    label: site.fieldName,
    description: joinDetails(site.siteName, translator.formatVerdict(site)),
    onPress: () => onChoose(site),
  }));
  return <OptionSheet title={translator.t('map.chooseSite')} options={options} {...sheetProps} />;
}
