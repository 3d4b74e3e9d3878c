import { Command } from 'commander';
import { withDatabase } from '../with-database';

export const migrateCommand = new Command('migrate')
  .description('create or update the database tables')
  .action(() => withDatabase(() => console.log('The database is up to date.')));
