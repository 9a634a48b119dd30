import { formatDuration } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { useElapsedSeconds } from './useElapsedSeconds';

/** The live text "timer running 12:48". It must be rendered inside a Text. */
export function TimerStatus({ timerStartedAt }) {
  const { t } = useTranslator();
  const seconds = useElapsedSeconds(timerStartedAt);
  if (seconds === null) return t('sessions.timerNeedsCheck');
  return t('sessions.timerRunning', { time: formatDuration(seconds) });
}
