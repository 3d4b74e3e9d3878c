import { expect, it, onTestFinished, vi } from 'vitest';
import { forEachInTimeSlices } from './time-slices';

it('runs pending callbacks after each time slice', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  const events = [];
  setImmediate(() => events.push('callback'));

  await forEachInTimeSlices(['first', 'second', 'third'], (item) => {
    events.push(item);
    vi.advanceTimersByTime(6);
  });

  expect(events).toEqual(['first', 'second', 'callback', 'third']);
});
