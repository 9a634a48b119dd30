import { ChangeBadge } from '../../components/results/ChangeBadge';
import { AppText } from '../../components/ui/AppText';
import { InlineGroup } from '../../components/ui/InlineGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useTranslator } from '../../providers/translator';

/** A value then and now. `earlier` or `later` is null, and so is `change`, if it is unpaired. */
export function ChangeRow({ title, description, earlier, later, change }) {
  const { t } = useTranslator();
  const label = [
    title,
    t('compare.valueChange', {
      earlier: earlier ?? t('compare.notMeasured'),
      later: later ?? t('compare.notMeasured'),
    }),
    change && t(`results.changes.${change.judgement}`),
    description,
  ];
  const value = (
    <InlineGroup>
      <AppText variant="valueSmall" color="onSurfaceVariant">{`${earlier ?? '–'} →`}</AppText>
      <AppText variant="value" color="secondary">
        {later ?? '–'}
      </AppText>
      {change && <ChangeBadge change={change} />}
    </InlineGroup>
  );
  return (
    <ListRow
      accessible
      role="group"
      aria-label={label.filter(Boolean).join(', ')}
      title={title}
      description={description}
      value={value}
    />
  );
}
