import type { Adapters } from '@/adapters';
import { sendQueuedMessages } from '@/features/feedback';
import { runBackgroundSync } from '@/features/sync';
import { migrateDatabase } from '@/services/database/migrations';

/** Resolves to whether the content is up to date. */
export async function runBackgroundTask(adapters: Adapters): Promise<boolean> {
  await migrateDatabase(adapters.sqlite);
  // Messages go first, because the system can end the task during a long download.
  await sendQueuedMessages(adapters);
  return runBackgroundSync(adapters);
}
