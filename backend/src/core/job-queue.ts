import { sql } from 'drizzle-orm';
import type { QueryExecutor } from './database';

/** No attempt of a retryable job takes this long while its process runs. */
const MAX_ATTEMPT_DURATION = '10 minutes';

/** `jobs/registry.ts` has a handler for each name. */
export type JobName =
  'relay-feedback' | 'renew-special-hours' | 'import-osm-upload' | 'unlock-abandoned-jobs';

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

/** Releases the jobs of processes that were killed during an attempt. */
export async function unlockAbandonedJobs(executor: QueryExecutor): Promise<void> {
  const { rows } = await executor.execute<{ locked_by: string }>(sql`
    select locked_by from graphile_worker.jobs
    where max_attempts > 1 and locked_at < now() - ${MAX_ATTEMPT_DURATION}::interval`);
  await unlockJobs(
    executor,
    rows.map((row) => row.locked_by),
  );
}
