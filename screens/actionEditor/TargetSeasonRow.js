import { useController } from 'react-hook-form';
import { Icon } from '../../components/ui/Icon';
import { LinkRow } from '../../components/ui/LinkRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { useSheet } from '../../components/ui/useSheet';
import { getLocalDate, listTargetSeasons } from '../../domain/dates';
import { useTranslator } from '../../providers/translator';

/** Six years, which covers a crop rotation. */
const OFFERED_SEASON_COUNT = 24;

export function TargetSeasonRow({ control }) {
  const { t, formatTargetSeason } = useTranslator();
  const { field } = useController({ control, name: 'targetSeason' });
  const { openSheet, sheetProps } = useSheet();
  const formatOption = (season) => (season ? formatTargetSeason(season) : t('actions.noSeason'));

  const options = [null, ...listTargetSeasons(getLocalDate(), OFFERED_SEASON_COUNT)].map(
    (season) => ({
      label: formatOption(season),
      isSelected: season === field.value,
      onPress: () => field.onChange(season),
    }),
  );

  return (
    <>
      <LinkRow
        icon="calendar-clock"
        title={t('actions.targetSeason')}
        description={formatOption(field.value)}
        trailing={<Icon name="chevron-down" />}
        onPress={openSheet}
      />
      <OptionSheet title={t('actions.targetSeason')} options={options} {...sheetProps} />
    </>
  );
}
