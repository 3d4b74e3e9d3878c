import { useDownloads } from '../../store';
import type { DownloadStatus, SyncAdapters } from '../../types';
import { getFailureReason } from '../failure-reason';
import { updateFiles } from './update-files';

async function runDownloads(adapters: SyncAdapters, signal: AbortSignal): Promise<void> {
  const status = await updateFiles(adapters, signal).catch((error: unknown): DownloadStatus => ({
    phase: 'failed',
    reason: getFailureReason(error),
  }));
  if (signal.aborted) return;

  useDownloads.setState({ status, activeRun: null });
  if (status.phase === 'complete' || status.phase === 'cleared') {
    useDownloads.setState({ isMeteredAllowed: false });
  }
}

export function stopDownloads(): void {
  useDownloads.getState().activeRun?.controller.abort();
}

/**
 * Joins the active run, or starts one after a stopped run has ended, so that only one run touches
 * the files at a time. It never rejects: the outcome is in `useDownloads`.
 */
export function startDownloads(adapters: SyncAdapters): Promise<void> {
  const { activeRun } = useDownloads.getState();
  if (activeRun && !activeRun.controller.signal.aborted) return activeRun.completion;

  const controller = new AbortController();
  const completion = Promise.resolve(activeRun?.completion).then(() =>
    runDownloads(adapters, controller.signal),
  );
  useDownloads.setState({ activeRun: { controller, completion } });
  return completion;
}
