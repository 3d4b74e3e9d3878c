import type { Job } from 'graphile-worker';
import type { AppContext } from '../core/app-context';

/** Runs one attempt of `job`. A rejection schedules the next attempt, up to `job.max_attempts`. */
export type JobHandler = (context: AppContext, job: Job) => Promise<void>;
