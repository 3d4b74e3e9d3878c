import { unlockAbandonedJobs } from '../core/job-queue';
import type { JobHandler } from './job-handler';

export const unlockAbandonedJobsJob: JobHandler = ({ database }) => unlockAbandonedJobs(database);
