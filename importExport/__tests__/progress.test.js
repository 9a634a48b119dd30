import { createProgressReporter } from '../progress';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

test('reports progress once per 50 ms of work, not once per step', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter({ onProgress });

  for (let step = 1; step <= 10; step += 1) {
    jest.advanceTimersByTime(10);
    await Promise.all([reportProgress(step / 10), jest.advanceTimersByTimeAsync(0)]);
  }

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('lets a pending event cancel the task while it yields', async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter({ signal: controller.signal });
  jest.advanceTimersByTime(50);
  setTimeout(() => controller.abort());

  const promise = reportProgress(0.5);
  jest.advanceTimersByTime(0);

  await expect(promise).rejects.toThrow('cancelled');
});
