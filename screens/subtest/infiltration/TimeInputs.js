import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../../components/forms/useErrorMessage';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { CheckboxRow } from '../../../components/ui/CheckboxRow';
import { NumberRow } from '../../../components/ui/NumberRow';
import { startTimer, undoStop } from '../../../domain/infiltrationForm';
import { NUMBER_LIMITS } from '../../../domain/limits';
import { useFeedback } from '../../../providers/feedback';
import { useTranslator } from '../../../providers/translator';
import { spacing } from '../../../theme/metrics';

/** A level's time, typed or from a stopped timer, and the water left after that time. */
export function TimeInputs({ form, errorCodes, pouredDepthMm, onChange }) {
  const { showSnackbar } = useFeedback();
  const { t, formatNumber } = useTranslator();
  const getErrorMessage = useErrorMessage();
  const bindInput = (name) => ({
    value: form[name],
    onChangeText: (text) => onChange({ ...form, [name]: text }),
  });
  const wasTimed = form.stoppedTimerStartedAt !== null;
  const timeError = getErrorMessage(errorCodes.seconds, { limits: NUMBER_LIMITS.seconds });
  const areMinutesInvalid = errorCodes.seconds === 'invalidMinutes';
  // Rounded down, so that the stated maximum is itself valid.
  const waterLimits = { min: 0, max: Math.floor(pouredDepthMm * 10) / 10, unit: 'mm' };

  function restartTimer() {
    onChange(startTimer(form, Date.now()));
    showSnackbar({
      message: t('infiltration.timerRestarted'),
      action: { label: t('common.undo'), onPress: () => onChange(form) },
    });
  }

  return (
    <View>
      <NumberRow
        label={t('infiltration.minutes')}
        unit="min"
        errorMessage={areMinutesInvalid && timeError}
        {...bindInput('minutes')}
      />
      <NumberRow
        label={t('infiltration.seconds')}
        unit="s"
        inputMode="numeric"
        errorMessage={!areMinutesInvalid && timeError}
        {...bindInput('seconds')}
      />
      <CheckboxRow
        title={t('infiltration.stillStanding')}
        isChecked={form.isStillStanding}
        onPress={() => onChange({ ...form, isStillStanding: !form.isStillStanding })}
      />
      {form.isStillStanding && pouredDepthMm !== null && (
        <NumberRow
          label={t('infiltration.inputs.remainingWaterMm')}
          hint={t('infiltration.pouredDepth', { depth: formatNumber(waterLimits.max) })}
          unit="mm"
          errorMessage={getErrorMessage(errorCodes.remainingWaterMm, {
            text: form.remainingWaterMm,
            limits: waterLimits,
          })}
          {...bindInput('remainingWaterMm')}
        />
      )}
      <ButtonRow style={styles.buttons}>
        {wasTimed && (
          <Button
            variant="outlined"
            label={t('infiltration.undoStop')}
            onPress={() => onChange(undoStop(form))}
          />
        )}
        <Button
          variant="outlined"
          label={t(wasTimed ? 'infiltration.restartTimer' : 'infiltration.startTimer')}
          onPress={restartTimer}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
