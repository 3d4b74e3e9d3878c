import { sql } from 'drizzle-orm';
import type { QueryExecutor } from './database';

/** `jobs/registry.ts` has a handler for each name. */
export type JobName = 'relay-feedback' | 'renew-special-hours' | 'import-osm-upload';

interface JobRequest {
  name: JobName;
  payload: Record<string, unknown>;
  /** The delay after attempt n is e^n seconds, and at most 6 hours. */
  maxAttempts: number;
  /** A waiting job with the same key is replaced, and runs at once. */
  key?: string;
}

/** When `executor` is a transaction, the job exists only if that transaction commits. */
export async function enqueueJob(
  executor: QueryExecutor,
  { name, payload, maxAttempts, key }: JobRequest,
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts}, job_key => ${key ?? null}
    )`);
}

/** Releases the jobs that stopped worker pools still hold. The queue itself does so only after 4 hours. */
export async function unlockJobs(executor: QueryExecutor, workerPoolIds: string[]): Promise<void> {
  await executor.execute(
    sql`select graphile_worker.force_unlock_workers(${sql.param(workerPoolIds)})`,
  );
}
