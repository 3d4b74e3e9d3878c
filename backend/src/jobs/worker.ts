import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { aborted } from 'node:util';
import {
  Logger as QueueLogger,
  parseCronItems,
  run,
  type Job,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { AppContext } from '../core/app-context';
import { unlockJobs } from '../core/job-queue';
import { CRON_ITEMS, JOB_HANDLERS } from './registry';

/** More than one, so that a long import does not delay mail. */
const CONCURRENT_JOB_COUNT = 3;
const RESTART_DELAY_MS = 2000;
const LOG_LEVELS = { debug: 'debug', info: 'info', warning: 'warn', error: 'error' } as const;

function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message, details) => {
    const error = details?.error ?? details?.fatalError;
    if (!error) return logger[LOG_LEVELS[level]](message);

    // `message` quotes the error unfiltered, which can contain personal data.
    const job = details?.job as Job | undefined;
    const fields = { err: error, jobName: job?.task_identifier, attemptCount: job?.attempts };
    logger.error(fields, job ? 'Job failed' : 'Job queue error');
  });
}

function getRunnerOptions(context: AppContext, logger: Logger): RunnerOptions {
  const tasks = Object.entries(JOB_HANDLERS).map(([name, handleJob]): [string, Task] => [
    name,
    (_payload, { job }) => handleJob(context, job),
  ]);
  return {
    pgPool: context.database.$client,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(CRON_ITEMS),
    concurrency: CONCURRENT_JOB_COUNT,
    logger: createQueueLogger(logger),
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

async function runUntilAborted(options: RunnerOptions, signal: AbortSignal): Promise<void> {
  const runner = await run(options);
  await Promise.race([runner.promise, aborted(signal, runner).then(() => runner.stop())]);
}

/**
 * Runs jobs until `signal` aborts, and resolves once the running ones have finished. A runner that
 * loses the database during a job stops and leaves that job locked, so it is replaced.
 */
export async function runWorker(
  context: AppContext,
  logger: Logger,
  signal: AbortSignal,
): Promise<void> {
  const workerPoolIds: string[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => workerPoolIds.push(workerPool.id));

  while (!signal.aborted) {
    try {
      await unlockJobs(context.database, workerPoolIds);
      await runUntilAborted({ ...getRunnerOptions(context, logger), events }, signal);
    } catch (error) {
      logger.error({ err: error }, 'Job runner stopped');
    }
    await setTimeout(RESTART_DELAY_MS, undefined, { signal }).catch(() => undefined);
  }
}
