import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { App } from '../../App';
import { createTestServices } from './testServices';

/** The time at which every screen test starts: 15 May 2027, 10:00 in Sweden. */
const START_TIME = new Date('2027-05-15T08:00:00Z');
const MEASURED_LAYOUT = { x: 0, y: 0, width: 408, height: 480 };
const SETTLE_STEP_MS = 200;
const SETTLE_STEP_COUNT = 4;

// Installed once per test file, so that `performance.now()` never runs backwards.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
beforeEach(() => jest.setSystemTime(START_TIME));

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets queries, writes and animations finish, and lays out the views that measure themselves. */
export async function waitUntilSettled() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
  for (const view of screen.queryAllByTestId('measuredView')) {
    await act(async () => fireEvent(view, 'layout', { nativeEvent: { layout: MEASURED_LAYOUT } }));
  }
}

/** Acts as the user does. Each action resolves when the app has finished responding to it. */
function createUser() {
  const events = userEvent.setup();
  const runAction = async (actionPromise) => {
    await actionPromise;
    await waitUntilSettled();
  };
  const press = (element) => runAction(events.press(element));

  return {
    press,
    pressButton: (name) => press(screen.getByRole('button', { name })),
    pressRadio: (name) => press(screen.getByRole('radio', { name })),
    pressCheckbox: (name) => press(screen.getByRole('checkbox', { name })),
    pressTab: (name) => press(screen.getByRole('tab', { name })),
    pressAndroidBack: () =>
      runAction(act(async () => DeviceEventEmitter.emit('hardwareBackPress'))),
    /** Replaces the text of the last input that has `label`. */
    fillInput: (label, text) =>
      runAction(events.paste(screen.getAllByLabelText(label).at(-1), text)),
  };
}

/** Starts the whole app on `services` from `createTestServices`. */
export async function startApp(services) {
  render(<App services={services} />);
  await waitUntilSettled();

  async function restartApp() {
    screen.unmount();
    await startApp(services);
  }
  return { user: createUser(), services, restartApp };
}

/** Starts the whole app on new services. `options` are those of `createTestServices`. */
export async function renderApp(options) {
  return startApp(await createTestServices(options));
}
