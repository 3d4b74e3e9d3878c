import type { PackageArchive } from '@lookabout/domain';
import type { SqlConnection } from '@/adapters/sqlite';
import { runStatement, selectRows } from '@/services/database/transaction';
import { useDownloads } from '../../store';
import type { InstalledPart, PackagePart } from '../../types';

/** An archive whose entries are all written to `directoryPath`. */
export interface UnpackedArchive {
  directoryPath: string;
  sha256: string;
  entryPaths: string[];
}

/** The archives that the last stored feed lists. */
export async function selectPublishedArchives(sqlite: SqlConnection): Promise<PackageArchive[]> {
  const [{ json }] = await selectRows<{ json: string }>(
    sqlite,
    'SELECT archives_json AS json FROM town',
  );
  return JSON.parse(json) as PackageArchive[];
}

export async function selectUnpackedArchives(sqlite: SqlConnection): Promise<UnpackedArchive[]> {
  const rows = await selectRows<{ directoryPath: string; sha256: string; json: string }>(
    sqlite,
    'SELECT directory_path AS directoryPath, sha256, entry_paths_json AS json FROM unpacked_archives',
  );
  return rows.map(({ json, ...row }) => ({ ...row, entryPaths: JSON.parse(json) as string[] }));
}

export function insertUnpackedArchive(
  sqlite: SqlConnection,
  part: PackagePart,
  archive: PackageArchive,
  entryPaths: string[],
): Promise<void> {
  return runStatement(
    sqlite,
    `INSERT INTO unpacked_archives (directory_path, sha256, part_name, byte_size, entry_paths_json)
     VALUES (?, ?, ?, ?, ?)`,
    [part.directoryPath, archive.sha256, part.name, archive.byteSize, JSON.stringify(entryPaths)],
  );
}

export async function loadInstalledParts(sqlite: SqlConnection): Promise<void> {
  const installedParts = await selectRows<InstalledPart>(
    sqlite,
    `SELECT part_name AS name, directory_path AS directoryPath, sum(byte_size) AS byteSize
     FROM unpacked_archives WHERE is_installed GROUP BY part_name, directory_path`,
  );
  useDownloads.setState({ installedParts });
}

/** Switches from the part's previous directory to `part.directoryPath`, in one statement. */
export async function markPartInstalled(sqlite: SqlConnection, part: PackagePart): Promise<void> {
  await runStatement(
    sqlite,
    'UPDATE unpacked_archives SET is_installed = (directory_path = ?) WHERE part_name = ?',
    [part.directoryPath, part.name],
  );
  await loadInstalledParts(sqlite);
}

/** Deletes the rows of missing directories. */
export async function retainPackageRecords(
  sqlite: SqlConnection,
  existingPaths: string[],
): Promise<void> {
  await runStatement(
    sqlite,
    'DELETE FROM unpacked_archives WHERE directory_path NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(existingPaths)],
  );
  await loadInstalledParts(sqlite);
}
