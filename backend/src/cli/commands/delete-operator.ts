import { operatorEmailSchema } from '@lookabout/domain';
import { Command } from 'commander';
import { deleteOperator } from '../../services/operator-accounts';
import { createOptionParser } from '../option-parser';
import { withDatabase } from '../with-database';

export const deleteOperatorCommand = new Command('delete-operator')
  .description('delete a sign-in for the console, and end its sessions')
  .argument('<email>', 'e-mail address of the operator', createOptionParser(operatorEmailSchema))
  .action(async (email: string) => {
    await withDatabase((database) => deleteOperator(database, email));
    console.log(`Deleted ${email}, and signed that operator out everywhere.`);
  });
