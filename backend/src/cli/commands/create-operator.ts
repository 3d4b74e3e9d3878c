import { newPasswordSchema, operatorEmailSchema } from '@lookabout/domain';
import { Command } from 'commander';
import { InvalidInputError } from '../../core/errors';
import { saveOperator } from '../../services/operator-accounts';
import { createOptionParser } from '../option-parser';
import { readNewPassword } from '../password-prompt';
import { withDatabase } from '../with-database';

export const createOperatorCommand = new Command('create-operator')
  .description('create a sign-in for the console, or reset its password (prompted, or from stdin)')
  .argument('<email>', 'e-mail address of the operator', createOptionParser(operatorEmailSchema))
  .action(async (email: string) => {
    const { data: password, error } = newPasswordSchema.safeParse(await readNewPassword());
    if (error) throw new InvalidInputError(`The password is invalid. ${error.issues[0].message}.`);

    const { isNew } = await withDatabase((database) => saveOperator(database, { email, password }));
    console.log(
      isNew
        ? `Created ${email}. Sign in at /admin.`
        : `Replaced the password of ${email}, and signed that operator out everywhere.`,
    );
  });
