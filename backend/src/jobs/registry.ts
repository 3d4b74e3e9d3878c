import type { CronItem } from 'graphile-worker';
import type { JobName } from '../core/job-queue';
import { importOsmUploadJob } from './import-osm-upload';
import type { JobHandler } from './job-handler';
import { relayFeedbackJob } from './relay-feedback';
import { renewSpecialHoursJob } from './renew-special-hours';
import { unlockAbandonedJobsJob } from './unlock-abandoned-jobs';

/** A run that was due while no server was up is made at the next start, within this period. */
const BACKFILL_PERIOD_MS = 86_400_000;

export const JOB_HANDLERS: Record<JobName, JobHandler> = {
  'import-osm-upload': importOsmUploadJob,
  'relay-feedback': relayFeedbackJob,
  'renew-special-hours': renewSpecialHoursJob,
  'unlock-abandoned-jobs': unlockAbandonedJobsJob,
};

/** Times are in UTC. Of several server instances, one runs each job. */
export const CRON_ITEMS: (CronItem & { task: JobName })[] = [
  {
    task: 'renew-special-hours',
    match: '0 3 * * *',
    options: { backfillPeriod: BACKFILL_PERIOD_MS },
  },
  { task: 'unlock-abandoned-jobs', match: '*/5 * * * *' },
];
