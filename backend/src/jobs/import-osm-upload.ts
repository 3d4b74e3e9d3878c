import { z } from 'zod';
import { runMapImport } from '../services/map-import-runner';
import type { JobHandler } from './job-handler';

const payloadSchema = z.object({ importId: z.uuid() });

export const importOsmUploadJob: JobHandler = ({ database }, job) =>
  runMapImport(database, payloadSchema.parse(job.payload).importId);
