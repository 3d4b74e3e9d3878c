import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { reportFatalError } from '../core/fatal-error';
import { createOperatorCommand } from './commands/create-operator';
import { deleteOperatorCommand } from './commands/delete-operator';
import { exportPlacesCommand } from './commands/export-places';
import { importImagesCommand } from './commands/import-images';
import { importOsmCommand } from './commands/import-osm';
import { importPlacesCommand } from './commands/import-places';
import { listOperatorsCommand } from './commands/list-operators';
import { migrateCommand } from './commands/migrate';

// Node's --env-file-if-exists would add a notice to the output of every command run without the file.
if (existsSync('.env')) process.loadEnvFile();

await new Command('lookabout')
  .description('Manages the town guide in the database at DATABASE_URL.')
  .addCommand(migrateCommand)
  .addCommand(importOsmCommand)
  .addCommand(importPlacesCommand)
  .addCommand(importImagesCommand)
  .addCommand(exportPlacesCommand)
  .addCommand(createOperatorCommand)
  .addCommand(listOperatorsCommand)
  .addCommand(deleteOperatorCommand)
  .parseAsync()
  .catch(reportFatalError);
