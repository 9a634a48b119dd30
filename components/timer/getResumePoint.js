import { SUBTEST_ICONS } from '../subtestIcons';
import { TimerStatus } from './TimerStatus';

/** Returns the `subtest` that "Continue test" opens, with its `icon` and `description`. */
export function getResumePoint({ openSubtests, timerStartedAt }, { t }) {
  if (timerStartedAt) {
    return {
      subtest: 'infiltration',
      icon: 'timer-outline',
      description: <TimerStatus timerStartedAt={timerStartedAt} />,
    };
  }
  const [subtest] = openSubtests;
  return { subtest, icon: SUBTEST_ICONS[subtest], description: t(`subtests.names.${subtest}`) };
}
