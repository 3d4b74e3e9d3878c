import type { JobHandler } from './job-handler';

export const renewSpecialHoursJob: JobHandler = () => Promise.resolve();
