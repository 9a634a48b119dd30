import { ScrollContent } from '../../../components/layout/ScrollContent';
import { RateCard } from '../../../components/results/RateCard';
import { Button } from '../../../components/ui/Button';
import { MAX_LEVEL_COUNT } from '../../../domain/limits';
import { useTranslator } from '../../../providers/translator';
import { SubtestFrame } from '../SubtestFrame';
import { useSubtestActions } from '../useSubtestActions';
import { LevelEditor } from './LevelEditor';
import { useLevels } from './useLevels';
import { useTimerKeepAwake } from './useTimerKeepAwake';

export function InfiltrationTest() {
  const { t } = useTranslator();
  const { entries, expandLevel, replaceLevel, addLevel, removeLevel } = useLevels();
  const { saveResult, skipSubtest } = useSubtestActions();
  const isTimerRunning = entries.some(({ form }) => form.timerStartedAt !== null);
  const incompleteIndex = entries.findIndex(({ level }) => level === null);
  const isComplete = incompleteIndex === -1;
  useTimerKeepAwake(isTimerRunning);

  function describeMissingInputs() {
    const inputs = Object.keys(entries[incompleteIndex].errorCodes).map((name) =>
      t(`infiltration.inputs.${name}`).toLowerCase(),
    );
    return t('infiltration.missingInput', {
      number: incompleteIndex + 1,
      inputs: inputs.join(', '),
    });
  }

  function renderEntry(entry, index) {
    const { id } = entry.form;
    if (entry.isCollapsed) {
      const title = t('infiltration.level', { number: index + 1 });
      return (
        <RateCard
          key={id}
          title={title}
          level={entry.level}
          accessibilityHint={t('infiltration.editLevel')}
          onPress={() => expandLevel(id)}
        />
      );
    }
    const onRemove = entries.length > 1 ? () => removeLevel(index) : null;
    return (
      <LevelEditor
        key={id}
        {...entry}
        levelNumber={index + 1}
        onChange={replaceLevel}
        onRemove={onRemove}
      />
    );
  }

  const footer = isTimerRunning ? (
    <Button
      variant="outlined"
      label={t('infiltration.continueWhileRunning')}
      onPress={skipSubtest}
    />
  ) : (
    <Button
      label={t('common.save')}
      disabled={!isComplete}
      onPress={() => saveResult({ result: { levels: entries.map(({ level }) => level) } })}
    />
  );

  return (
    <SubtestFrame>
      <ScrollContent
        hasInputs
        footer={footer}
        footerHint={!isTimerRunning && !isComplete && describeMissingInputs()}
      >
        {entries.map(renderEntry)}
        {entries.length < MAX_LEVEL_COUNT && (
          <Button
            variant="outlined"
            icon="plus"
            label={t('infiltration.addLevel')}
            onPress={addLevel}
          />
        )}
      </ScrollContent>
    </SubtestFrame>
  );
}
