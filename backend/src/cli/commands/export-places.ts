import { EXPORT_FORMATS, type ExportFormat } from '@lookabout/domain';
import { Command, Option } from 'commander';
import { exportPlaces } from '../../services/place-export';
import { withDatabase } from '../with-database';

export const exportPlacesCommand = new Command('export-places')
  .description('write all published places to standard output')
  .addOption(new Option('--format <format>', 'file format').choices(EXPORT_FORMATS).default('csv'))
  .action(async ({ format }: { format: ExportFormat }) => {
    process.stdout.write(await withDatabase((database) => exportPlaces(database, format)));
  });
