import { StyleSheet, View } from 'react-native';
import { useElapsedSeconds } from '../../../components/timer/useElapsedSeconds';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { formatDuration } from '../../../i18n/formatters';
import { useTranslator } from '../../../providers/translator';

/** The only component that renders on each tick. */
export function RunningClock({ title, timerStartedAt, onStop, onRestart }) {
  const { t } = useTranslator();
  const seconds = useElapsedSeconds(timerStartedAt);

  if (seconds === null) {
    return (
      <>
        <Notice isError message={t('infiltration.timerInvalid')} />
        <Button icon="restart" label={t('infiltration.restartTimer')} onPress={onRestart} />
      </>
    );
  }

  return (
    <>
      <View style={styles.clock}>
        <AppText variant="valueSmall" color="onSurfaceVariant">
          {title}
        </AppText>
        <AppText role="timer" variant="valueHuge" color="secondary" maxFontSizeMultiplier={1}>
          {formatDuration(seconds)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.note}>
          {t('infiltration.keepsRunning')}
        </AppText>
      </View>
      <Button icon="stop" label={t('infiltration.stopTimer')} onPress={onStop} />
    </>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center' },
  note: { textAlign: 'center' },
});
