import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ProfileFrame } from '../../../components/profile/ProfileFrame';
import { LayerRow } from '../../../components/results/LayerRow';
import { TopsoilRow } from '../../../components/results/TopsoilRow';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Icon } from '../../../components/ui/Icon';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Section } from '../../../components/ui/Section';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { calculateTopsoilScore } from '../../../domain/layerScore';
import { convertToStructureResult, COUNT_NAMES, parseCount } from '../../../domain/structureForm';
import { getLayerEntryStep } from '../../../domain/structureSteps';
import { useTranslator } from '../../../providers/translator';
import { useSubtest } from '../subtestContext';
import { useSubtestActions } from '../useSubtestActions';
import { CountInputs } from './CountInputs';

/** Shown only when every line is valid and every layer is described. */
export function StructureSummaryStep({ onStepChange }) {
  const { t, formatFixed } = useTranslator();
  const { values } = useSubtest();
  const { saveResult } = useSubtestActions();
  const { result, sessionChanges } = convertToStructureResult(values);
  const topsoilScore = calculateTopsoilScore(result.layers);
  const hasInvalidCount = COUNT_NAMES.some((name) => parseCount(name, values[name]).errorCode);
  useAnnouncement(`${t('results.topsoilScore')} ${formatFixed(topsoilScore, 1)}`);

  return (
    <ScrollContent
      hasInputs
      footerHint={hasInvalidCount && t('structure.invalidCounts')}
      footer={
        <Button
          label={t('common.save')}
          disabled={hasInvalidCount}
          onPress={() => saveResult({ result, sessionChanges })}
        />
      }
    >
      <RowGroup>
        {result.layers.map((layer) => (
          <LayerRow
            key={layer.index}
            layer={layer}
            trailing={<Icon name="chevron-right" />}
            onPress={() => onStepChange(getLayerEntryStep(layer))}
          />
        ))}
        <TopsoilRow score={topsoilScore} />
      </RowGroup>
      <Section title={t('structure.counts')}>
        <CountInputs />
      </Section>
      <Section title={t('sessions.photo')}>
        <ButtonRow>
          <Button
            variant="outlined"
            icon="vector-polyline"
            label={t('structure.changeLines')}
            onPress={() => onStepChange('lines')}
          />
          <Button
            variant="outlined"
            icon="camera"
            label={t('structure.changePhoto')}
            onPress={() => onStepChange('photo')}
          />
        </ButtonRow>
        <ProfileFrame {...result} />
      </Section>
    </ScrollContent>
  );
}
