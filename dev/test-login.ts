import type { Database } from '@lookabout/backend/src/core/database';
import { operators } from '@lookabout/backend/src/models/operator';
import { saveOperator } from '@lookabout/backend/src/services/operator-accounts';
import type { Credentials } from '@lookabout/domain';

export const TEST_LOGIN: Credentials = {
  email: 'editor@withenford.example',
  password: 'withenford-guide',
};

/** Adds nothing to a database that has an operator, so a real guide never gets this public password. */
export async function ensureTestLogin(database: Database): Promise<void> {
  if ((await database.$count(operators)) === 0) await saveOperator(database, TEST_LOGIN);
}
