export interface BackgroundTaskAdapter {
  /** Asks the system to run the sync task, at most once per `minimumIntervalMinutes`. */
  registerSyncTask: (minimumIntervalMinutes: number) => Promise<void>;
}
