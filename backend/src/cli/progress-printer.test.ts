import { expect, it, vi } from 'vitest';
import { createProgressPrinter } from './progress-printer';

it('prints one line for each tenth of a stage', () => {
  const printLine = vi.spyOn(console, 'error').mockReturnValue();
  const printProgress = createProgressPrinter();

  for (const completedCount of [0, 5, 20, 39, 200]) {
    printProgress({ stage: 'Drawing the map', completedCount, totalCount: 200 });
  }

  expect(printLine.mock.calls.flat()).toEqual([
    'Drawing the map…',
    'Drawing the map: 10%',
    'Drawing the map: 100%',
  ]);
});
