import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { MapImportStatus, OsmImportResult } from '@lookabout/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../core/database';
import { DomainError } from '../core/errors';
import type { ProgressListener } from '../core/progress';
import { mapImports } from '../models/map-import';
import { importOsmExtract } from './osm-import';
import { getTown } from './town-settings';

const HEARTBEAT_INTERVAL_MS = 1000;

type MapImportRow = typeof mapImports.$inferSelect;

/** Has no effect once the import has ended, so a late heartbeat cannot replace its outcome. */
async function updateRunningImport(
  database: Database,
  importId: string,
  changes: Partial<MapImportRow>,
): Promise<void> {
  await database
    .update(mapImports)
    .set({ ...changes, updatedAt: new Date() })
    .where(and(eq(mapImports.id, importId), isNotNull(mapImports.content)));
}

function recordOutcome(
  database: Database,
  importId: string,
  status: MapImportStatus,
): Promise<void> {
  return updateRunningImport(database, importId, { status, content: null });
}

export function recordUnexpectedFailure(database: Database, importId: string): Promise<void> {
  return recordOutcome(database, importId, {
    state: 'failed',
    message: 'The server could not complete the import. Its log has the cause.',
  });
}

async function importUpload(
  database: Database,
  { fileName, bounds }: MapImportRow,
  content: Buffer,
  onProgress: ProgressListener,
): Promise<OsmImportResult> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'lookabout-extract-'));
  try {
    // The reader's errors quote the name of the file.
    const filePath = join(temporaryDirectory, fileName);
    await writeFile(filePath, content);
    const town = await getTown(database);
    return await importOsmExtract(database, { ...town, filePath, bounds }, onProgress);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

/** Imports a stored upload, and records progress and outcome. Rejects only for an unexpected error. */
export async function runMapImport(database: Database, importId: string): Promise<void> {
  const uploads = await database.select().from(mapImports).where(eq(mapImports.id, importId));
  const upload = uploads.at(0);
  if (!upload?.content) return;

  let runningStatus = upload.status;
  const heartbeatTimer = setInterval(() => {
    // The next heartbeat replaces one that fails.
    updateRunningImport(database, importId, { status: runningStatus }).catch(() => undefined);
  }, HEARTBEAT_INTERVAL_MS);

  try {
    const result = await importUpload(database, upload, upload.content, (progress) => {
      runningStatus = { state: 'running', progress };
    });
    await recordOutcome(database, importId, { state: 'succeeded', result });
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    await recordOutcome(database, importId, { state: 'failed', message: error.message });
  } finally {
    clearInterval(heartbeatTimer);
  }
}
