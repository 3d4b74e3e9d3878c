import { useDownloads } from '../../store';
import type { DownloadStatus, SyncAdapters } from '../../types';
import { getFailureReason } from '../failure-reason';
import { updateFiles } from './update-files';

/** Aborts when the connection changes, so that a run from Wi-Fi does not continue on mobile data. */
async function updateFilesOnCurrentConnection(
  adapters: SyncAdapters,
  controller: AbortController,
): Promise<DownloadStatus> {
  const connection = await adapters.network.getState();
  const unsubscribe = adapters.network.watchState(({ isOnline, isMetered }) => {
    if (isOnline !== connection.isOnline || isMetered !== connection.isMetered) controller.abort();
  });
  return updateFiles(adapters, connection, controller.signal).finally(unsubscribe);
}

async function runDownloads(adapters: SyncAdapters, controller: AbortController): Promise<void> {
  const status = await updateFilesOnCurrentConnection(adapters, controller).catch(
    (error: unknown): DownloadStatus => ({ phase: 'failed', reason: getFailureReason(error) }),
  );
  if (controller.signal.aborted) return;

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
    runDownloads(adapters, controller),
  );
  useDownloads.setState({ activeRun: { controller, completion } });
  return completion;
}
