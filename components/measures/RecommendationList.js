import { findMeasure } from '../../content/measures';
import { describeFinding } from '../../domain/descriptions';
import { useTranslator } from '../../providers/translator';
import { sizes } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SplitRow } from '../ui/SplitRow';
import { MeasureDrawing } from './MeasureDrawing';

/** Recommended measures, each with its finding. `onOpen` and `onAdd` receive the measure key. */
export function RecommendationList({ title, recommendations, listedKeys, onOpen, onAdd }) {
  const translator = useTranslator();
  const { t, localizeText } = translator;
  if (recommendations.length === 0) return null;

  function renderRow({ measureKey, finding }) {
    const { title: measureTitle, group } = findMeasure(measureKey);
    const measure = localizeText(measureTitle);
    const isListed = listedKeys.includes(measureKey);
    const addButton = (
      <IconButton
        icon={isListed ? 'playlist-check' : 'plus-circle'}
        iconSize={sizes.iconLarge}
        label={t(isListed ? 'actions.listed' : 'actions.addMeasure', { measure })}
        disabled={isListed}
        onPress={() => onAdd(measureKey)}
      />
    );
    return (
      <SplitRow key={measureKey} after={addButton}>
        <ListRow
          title={measure}
          description={describeFinding(finding, translator)}
          leading={<MeasureDrawing group={group} size={sizes.tile} />}
          onPress={() => onOpen(measureKey)}
        />
      </SplitRow>
    );
  }

  return (
    <Section title={recommendations[0].isMaintenance ? t('actions.maintenance') : title}>
      <RowGroup>{recommendations.map(renderRow)}</RowGroup>
    </Section>
  );
}
