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
const UNEXPECTED_FAILURE_MESSAGE =
  'The server could not complete the import. Its log has the cause.';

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
  const upload = (await database.select().from(mapImports).where(eq(mapImports.id, importId))).at(
    0,
  );
  if (!upload?.content) return;

  let runningStatus = upload.status;
  const heartbeatTimer = setInterval(() => {
    // The next heartbeat replaces one that fails.
    updateRunningImport(database, importId, { status: runningStatus }).catch(() => undefined);
  }, HEARTBEAT_INTERVAL_MS);
  const recordOutcome = (status: MapImportStatus): Promise<void> =>
    updateRunningImport(database, importId, { status, content: null });

  try {
    const result = await importUpload(database, upload, upload.content, (progress) => {
      runningStatus = { state: 'running', progress };
    });
    await recordOutcome({ state: 'succeeded', result });
  } catch (error) {
    const isExpected = error instanceof DomainError;
    await recordOutcome({
      state: 'failed',
      message: isExpected ? error.message : UNEXPECTED_FAILURE_MESSAGE,
    });
    if (!isExpected) throw error;
  } finally {
    clearInterval(heartbeatTimer);
  }
}
