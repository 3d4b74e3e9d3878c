import type { JobHandler } from './job-handler';

export const importOsmUploadJob: JobHandler = () => Promise.resolve();
