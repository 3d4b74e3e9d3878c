import { Command } from 'commander';
import { listOperatorEmails } from '../../services/operator-accounts';
import { withDatabase } from '../with-database';

export const listOperatorsCommand = new Command('list-operators')
  .description('print the e-mail addresses that can sign in to the console')
  .action(async () => {
    for (const email of await withDatabase(listOperatorEmails)) console.log(email);
  });
