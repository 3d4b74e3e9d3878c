import pLimit from 'p-limit';
import type { TransferFailure } from '@/services/transfer-error';
import type { DownloadJob } from '../../types';
import { sumByteSizes } from '../byte-size';
import { getFailureReason } from '../failure-reason';

const CONCURRENCY = 4;
/** One broken file must not block the others, and an outage must not cost a request per file. */
const MAX_CONSECUTIVE_FAILURES = 8;

interface QueueOptions {
  signal: AbortSignal;
  onProgress: (percent: number) => void;
}

/** Returns a function that takes a job's received bytes and reports each new whole percentage. */
function createProgressReporter(
  jobs: DownloadJob[],
  onProgress: QueueOptions['onProgress'],
): (job: DownloadJob, receivedByteCount: number) => void {
  const totalByteCount = Math.max(sumByteSizes(jobs), 1);
  const byteCountsByJob = new Map<DownloadJob, number>();
  let completedByteCount = 0;
  let reportedPercent: number | undefined;

  return (job, receivedByteCount) => {
    completedByteCount += receivedByteCount - (byteCountsByJob.get(job) ?? 0);
    byteCountsByJob.set(job, receivedByteCount);
    const percent = Math.min(Math.floor((completedByteCount * 100) / totalByteCount), 100);
    if (percent !== reportedPercent) onProgress(percent);
    reportedPercent = percent;
  };
}

/** Runs the stages in order, and the jobs of a stage concurrently. Returns the first failure. */
export async function runDownloadStages(
  stages: DownloadJob[][],
  { signal, onProgress }: QueueOptions,
): Promise<TransferFailure | null> {
  const reportProgress = createProgressReporter(stages.flat(), onProgress);
  let firstFailure: TransferFailure | null = null;
  let consecutiveFailureCount = 0;

  async function runJob(job: DownloadJob): Promise<void> {
    if (signal.aborted || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) return;
    reportProgress(job, 0);
    try {
      await job.run({ signal, onProgress: (byteCount) => reportProgress(job, byteCount) });
      consecutiveFailureCount = 0;
    } catch (error) {
      firstFailure ??= getFailureReason(error);
      consecutiveFailureCount += 1;
    }
  }

  const limitConcurrency = pLimit(CONCURRENCY);
  for (const jobs of stages) await Promise.all(jobs.map((job) => limitConcurrency(runJob, job)));
  return firstFailure;
}
