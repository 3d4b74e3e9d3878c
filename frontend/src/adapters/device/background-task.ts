import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logError } from '@/services/logger';
import type { BackgroundTaskAdapter } from '../background-task';

const SYNC_TASK_NAME = 'content-sync';

/**
 * Must be called at module scope of the entry file, because a background launch renders no
 * component. `runSync` resolves to whether it succeeded.
 */
export function defineSyncTask(runSync: () => Promise<boolean>): void {
  defineTask(SYNC_TASK_NAME, async () => {
    try {
      return (await runSync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
    } catch (error) {
      logError(`Task "${SYNC_TASK_NAME}"`, error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const deviceBackgroundTask: BackgroundTaskAdapter = {
  registerSyncTask: (minimumIntervalMinutes) =>
    registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: minimumIntervalMinutes }),
};
