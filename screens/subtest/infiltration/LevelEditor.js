import { useErrorMessage } from '../../../components/forms/useErrorMessage';
import { RateCard } from '../../../components/results/RateCard';
import { IconButton } from '../../../components/ui/IconButton';
import { NumberRow } from '../../../components/ui/NumberRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Section } from '../../../components/ui/Section';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { NUMBER_LIMITS } from '../../../domain/limits';
import { useTranslator } from '../../../providers/translator';
import { LevelTimer } from './LevelTimer';
import { TimeInputs } from './TimeInputs';

const SETUP_INPUT_MODES = { depthCm: 'decimal', ringDiameterCm: 'decimal', volumeMl: 'numeric' };

export function LevelEditor({
  form,
  level,
  errorCodes,
  pouredDepthMm,
  levelNumber,
  onChange,
  onRemove,
}) {
  const { t, formatRate } = useTranslator();
  const getErrorMessage = useErrorMessage();
  useAnnouncement(level && `${formatRate(level.rateMmPerH)} mm/h`);

  const title = t('infiltration.level', { number: levelNumber });
  const removeButton = onRemove && (
    <IconButton
      icon="trash-can-outline"
      color="onSurfaceVariant"
      label={t('infiltration.removeLevel', { number: levelNumber })}
      onPress={onRemove}
    />
  );

  return (
    <Section title={title} action={removeButton}>
      <RowGroup>
        {Object.entries(SETUP_INPUT_MODES).map(([name, inputMode]) => (
          <NumberRow
            key={name}
            label={t(`infiltration.inputs.${name}`)}
            hint={name === 'depthCm' && t('infiltration.depthHint')}
            unit={NUMBER_LIMITS[name].unit}
            inputMode={inputMode}
            value={form[name]}
            onChangeText={(text) => onChange({ ...form, [name]: text })}
            errorMessage={getErrorMessage(errorCodes[name], {
              text: form[name],
              limits: NUMBER_LIMITS[name],
            })}
          />
        ))}
        {form.hasTimeInputs ? (
          <TimeInputs
            form={form}
            errorCodes={errorCodes}
            pouredDepthMm={pouredDepthMm}
            onChange={onChange}
          />
        ) : (
          <LevelTimer title={title} form={form} onChange={onChange} />
        )}
      </RowGroup>
      {level && <RateCard level={level} />}
    </Section>
  );
}
