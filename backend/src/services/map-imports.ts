import type { Bounds, MapImport, MapImportStatus } from '@lookabout/domain';
import type { Database, QueryExecutor } from '../core/database';
import { ConflictError } from '../core/errors';
import { enqueueJob } from '../core/job-queue';
import { mapImports } from '../models/map-import';
import { writeContent } from './content-transaction';
import { getTown } from './town-settings';

/** A running import without a heartbeat for this long was on a server that has stopped. */
const HEARTBEAT_TIMEOUT_MS = 3 * 60_000;

const INITIAL_STATUS: MapImportStatus = {
  state: 'running',
  progress: { stage: 'Waiting to start', completedCount: 0, totalCount: 1 },
};
const INTERRUPTED_STATUS: MapImportStatus = {
  state: 'failed',
  message:
    'The import was interrupted, probably by a restart of the server. Upload the file again.',
};

interface ExtractUpload {
  fileName: string;
  content: Buffer;
  /** Defaults to the extent of the buildings. */
  bounds?: Bounds;
}

export async function findMapImport(executor: QueryExecutor): Promise<MapImport | null> {
  const rows = await executor
    .select({
      fileName: mapImports.fileName,
      status: mapImports.status,
      updatedAt: mapImports.updatedAt,
    })
    .from(mapImports);
  if (rows.length === 0) return null;

  const [{ fileName, status, updatedAt }] = rows;
  const isInterrupted =
    status.state === 'running' && Date.now() - updatedAt.getTime() > HEARTBEAT_TIMEOUT_MS;
  return {
    fileName,
    updatedAt: updatedAt.toISOString(),
    status: isInterrupted ? INTERRUPTED_STATUS : status,
  };
}

export async function assertNoRunningImport(executor: QueryExecutor): Promise<void> {
  if ((await findMapImport(executor))?.status.state === 'running') {
    throw new ConflictError('The map is being imported. Try again when that has finished.');
  }
}

/** Stores `upload` with the job that imports it. The content lock excludes a simultaneous upload. */
export function queueMapImport(database: Database, upload: ExtractUpload): Promise<void> {
  return writeContent(database, async ({ transaction }) => {
    await getTown(transaction);
    await assertNoRunningImport(transaction);

    await transaction.delete(mapImports);
    const [{ importId }] = await transaction
      .insert(mapImports)
      .values({ ...upload, status: INITIAL_STATUS })
      .returning({ importId: mapImports.id });
    await enqueueJob(transaction, {
      name: 'import-osm-upload',
      payload: { importId },
      maxAttempts: 1,
    });
  });
}
