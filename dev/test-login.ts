import type { Database } from '@lookabout/backend/src/core/database';
import {
  listOperatorEmails,
  saveOperator,
} from '@lookabout/backend/src/services/operator-accounts';
import type { Credentials } from '@lookabout/domain';

export const TEST_LOGIN: Credentials = {
  email: 'editor@withenford.example',
  password: 'withenford-guide',
};

/** Adds nothing to a database that has an operator. */
export async function ensureTestLogin(database: Database): Promise<void> {
  if ((await listOperatorEmails(database)).length === 0) await saveOperator(database, TEST_LOGIN);
}

export async function describeLogin(database: Database): Promise<string> {
  const emails = await listOperatorEmails(database);
  if (emails.length === 0) return 'nobody yet (npm run -s cli -- create-operator <address>)';
  return emails.includes(TEST_LOGIN.email)
    ? `${TEST_LOGIN.email}, password ${TEST_LOGIN.password}`
    : `${emails.join(', ')} (create-operator resets a password)`;
}
