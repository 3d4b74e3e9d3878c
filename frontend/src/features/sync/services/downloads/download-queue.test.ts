import { TransferError } from '@/services/transfer-error';
import type { DownloadJob } from '../../types';
import { runDownloadStages } from './download-queue';

function buildJob(byteSize = 1): DownloadJob {
  return { byteSize, run: jest.fn(async ({ onProgress }) => onProgress(byteSize)) };
}

function buildFailingJob(): DownloadJob {
  return {
    byteSize: 1,
    run: jest.fn().mockRejectedValue(new TransferError('timeout', 'Stalled.')),
  };
}

function buildOptions(controller = new AbortController()) {
  return { signal: controller.signal, onProgress: jest.fn() };
}

describe('runDownloadStages', () => {
  it('reports the progress by bytes across all stages', async () => {
    const options = buildOptions();

    await runDownloadStages([[buildJob(100)], [buildJob(300)]], options);

    expect(options.onProgress.mock.calls.flat()).toEqual([0, 25, 100]);
  });

  it('returns the reason of a failure that a success follows', async () => {
    expect(await runDownloadStages([[buildFailingJob()], [buildJob()]], buildOptions())).toBe(
      'timeout',
    );
  });

  it('stops after 8 consecutive failures', async () => {
    const job = buildFailingJob();

    await runDownloadStages(Array(100).fill([job]), buildOptions());

    expect(job.run).toHaveBeenCalledTimes(8);
  });

  it('starts no job after the signal aborts', async () => {
    const job = buildJob();
    const controller = new AbortController();
    controller.abort();

    await runDownloadStages([[job]], buildOptions(controller));

    expect(job.run).not.toHaveBeenCalled();
  });
});
