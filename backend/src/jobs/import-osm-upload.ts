import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { z } from 'zod';
import { recordUnexpectedFailure } from '../services/map-import-runner';
import type { JobHandler } from './job-handler';

const ENTRY_PATH = fileURLToPath(new URL('map-import-process.ts', import.meta.url));

const payloadSchema = z.object({ importId: z.uuid() });

/** In a child process, the import can neither block requests nor exhaust the server's heap. */
export const importOsmUploadJob: JobHandler = async ({ database, config }, job) => {
  const { importId } = payloadSchema.parse(job.payload);
  try {
    await promisify(execFile)(process.execPath, ['--import', 'tsx', ENTRY_PATH, importId], {
      env: { ...process.env, DATABASE_URL: config.databaseUrl },
    });
  } catch (error) {
    await recordUnexpectedFailure(database, importId);
    throw error;
  }
};
