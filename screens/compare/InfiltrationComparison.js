import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { joinTransition } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { ChangeRow } from './ChangeRow';

export function InfiltrationComparison({ levelPairs }) {
  const { t, formatLevelDepth, formatRate } = useTranslator();

  function renderPair({ earlier, later, change }, index) {
    const levels = [earlier, later].filter(Boolean);
    return (
      <ChangeRow
        key={index}
        title={joinTransition(levels.map((level) => formatLevelDepth(level.depthCm)))}
        description={levels.some((level) => level.replicateCount > 1) && t('compare.meanOf')}
        earlier={earlier && formatRate(earlier.rateMmPerH)}
        later={later && formatRate(later.rateMmPerH)}
        change={change}
      />
    );
  }

  return (
    <Section title={t('results.infiltration')} suffix="mm/h">
      <RowGroup>{levelPairs.map(renderPair)}</RowGroup>
    </Section>
  );
}
