import { Command } from 'commander';
import { importImages } from '../../services/image-import';
import { resolveCallerPath } from '../caller-path';
import { createProgressPrinter } from '../progress-printer';
import { withDatabase } from '../with-database';

export const importImagesCommand = new Command('import-images')
  .description('attach the photos that a CSV file lists to their places')
  .argument(
    '<csv>',
    'columns: file, osm_id or place_id, caption, credit, licence',
    resolveCallerPath,
  )
  .action(async (csvPath: string) => {
    const { addedCount, existingCount, skippedRows, failedRows } = await withDatabase((database) =>
      importImages(database, csvPath, createProgressPrinter()),
    );
    for (const { rowNumber, message } of [...skippedRows, ...failedRows]) {
      console.error(`Row ${rowNumber}: ${message}`);
    }
    console.log(
      `Photos: ${addedCount} added, ${existingCount} already there, ${skippedRows.length} without a place, ${failedRows.length} refused.`,
    );
    if (failedRows.length > 0) process.exitCode = 1;
  });
