import { describeActionItem } from '../../domain/descriptions';
import { useTranslator } from '../../providers/translator';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

/** An action item's title and note, with its target season or the month in which it was done. */
export function ActionItemText({ item, ...rowProps }) {
  const translator = useTranslator();
  const { formatMonth, formatTargetSeason } = translator;
  const time = item.done
    ? item.doneAt && formatMonth(item.doneAt)
    : item.targetSeason && formatTargetSeason(item.targetSeason);

  return (
    <ListRow
      title={describeActionItem(item, translator)}
      description={item.note}
      value={
        time && (
          <AppText variant="detail" color="onSurfaceVariant">
            {time}
          </AppText>
        )
      }
      {...rowProps}
    />
  );
}
