import { createFakeClock } from '../../../../dev/fake-clock';
import { createProgressReporter } from './progress-reporter';

test('reports at the first call, and then once per 100 ms', async () => {
  const clock = createFakeClock();
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(clock, onProgress);

  for (const fraction of [0, 0.2, 0.4, 0.6, 0.8]) {
    const report = reportProgress(fraction);
    clock.advanceTime(0);
    await report;
    clock.advanceTime(50);
  }

  expect(onProgress.mock.calls).toEqual([[0], [0.4], [0.8]]);
});
