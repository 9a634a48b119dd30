import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { showEmptyTimeInputs, startTimer, stopTimer } from '../../../domain/infiltrationForm';
import { joinDetails } from '../../../i18n/formatters';
import { useServices } from '../../../providers/services';
import { useTranslator } from '../../../providers/translator';
import { spacing } from '../../../theme/metrics';
import { RunningClock } from './RunningClock';

/** The timer of a level that has no time yet: idle or running. */
export function LevelTimer({ title, form, onChange }) {
  const { haptics, logError } = useServices();
  const { t } = useTranslator();
  const isRunning = form.timerStartedAt !== null;

  function changeTimer(newForm) {
    haptics.signalImpact().catch(logError);
    onChange(newForm);
  }
  const handleStart = () => changeTimer(startTimer(form, Date.now()));
  const handleStop = () => changeTimer(stopTimer(form, Date.now()));
  const handleStillStanding = () =>
    changeTimer({ ...stopTimer(form, Date.now()), isStillStanding: true });

  return (
    <View style={styles.container}>
      {isRunning ? (
        <RunningClock
          title={joinDetails(title, form.depthCm && `${form.depthCm} cm`)}
          timerStartedAt={form.timerStartedAt}
          onStop={handleStop}
          onRestart={handleStart}
        />
      ) : (
        <Button icon="play" label={t('infiltration.startTimer')} onPress={handleStart} />
      )}
      <ButtonRow>
        {isRunning && (
          <Button
            variant="outlined"
            label={t('infiltration.stillStanding')}
            onPress={handleStillStanding}
          />
        )}
        <Button
          variant="outlined"
          label={t('infiltration.typeTime')}
          onPress={isRunning ? handleStop : () => onChange(showEmptyTimeInputs(form))}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.lg },
});
