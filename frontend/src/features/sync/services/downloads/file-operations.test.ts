import { STALL_TIMEOUT_MS } from '@/services/stall-timeout';
import { createFakeFileStore } from '../../../../../test/fakes/file-store';
import { downloadFile, processInTimeSlices } from './file-operations';

describe('processInTimeSlices', () => {
  it('waits for a timer after an item that used up the time slice', async () => {
    jest.useFakeTimers();
    const events: string[] = [];

    const completion = processInTimeSlices(['first', 'second'], async (item) => {
      events.push(item);
      jest.advanceTimersByTime(10);
      setTimeout(() => events.push('timer'), 0);
    });
    await Promise.all([completion, jest.runAllTimersAsync()]);

    expect(events).toEqual(['first', 'timer', 'second', 'timer']);
  });
});

describe('downloadFile', () => {
  it('fails with "timeout" on a stalled connection', async () => {
    jest.useFakeTimers();
    const files = createFakeFileStore();
    const source = { url: 'https://guide.example/files/a.jpg', byteSize: 1 };
    files.setResponse(source.url, 'stall');

    const download = downloadFile(files, source, 'a.jpg', {
      signal: new AbortController().signal,
      onProgress: jest.fn(),
    });
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    await expect(download).rejects.toMatchObject({ reason: 'timeout' });
  });
});
