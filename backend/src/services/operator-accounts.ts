import type { Credentials, PasswordChange } from '@lookabout/domain';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Database } from '../core/database';
import { AuthenticationError, InvalidInputError, NotFoundError } from '../core/errors';
import { operators, operatorSessions } from '../models/operator';
import { createSession, type SessionTokens } from './operator-sessions';
import { throttlePasswordCheck, type PasswordAttempt } from './password-throttle';

/** Creates the account of `email`, or replaces its password and ends its sessions. */
export async function saveOperator(
  database: Database,
  { email, password }: Credentials,
): Promise<{ isNew: boolean }> {
  const passwordHash = await hashPassword(password);
  return database.transaction(async (transaction) => {
    const existingCount = await transaction.$count(operators, eq(operators.email, email));
    const [{ id }] = await transaction
      .insert(operators)
      .values({ email, passwordHash })
      .onConflictDoUpdate({ target: operators.email, set: { passwordHash } })
      .returning();
    await transaction.delete(operatorSessions).where(eq(operatorSessions.operatorId, id));
    return { isNew: existingCount === 0 };
  });
}

export async function listOperatorEmails(database: Database): Promise<string[]> {
  const rows = await database.select().from(operators).orderBy(operators.email);
  return rows.map(({ email }) => email);
}

/** Also ends the sessions of `email`. */
export async function deleteOperator(database: Database, email: string): Promise<void> {
  const { rowCount } = await database.delete(operators).where(eq(operators.email, email));
  if (rowCount === 0) throw new NotFoundError(`No operator has the address ${email}.`);
}

/** Returns the operator's id, or null for an unknown e-mail address or a wrong `password`. */
async function authenticateOperator(
  database: Database,
  attempt: PasswordAttempt,
  password: string,
): Promise<string | null> {
  const operator = (
    await database.select().from(operators).where(eq(operators.email, attempt.email))
  ).at(0);
  const isValid = await throttlePasswordCheck(database, attempt, async () => {
    if (operator) return verifyPassword(operator.passwordHash, password);
    // Hashing takes as long as verifying, so the response time does not reveal which accounts exist.
    await hashPassword(password);
    return false;
  });
  return operator && isValid ? operator.id : null;
}

export async function signIn(
  database: Database,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<SessionTokens> {
  const operatorId = await authenticateOperator(database, { email, clientAddress }, password);
  if (!operatorId) throw new AuthenticationError('The e-mail address or the password is wrong.');
  return createSession(database, operatorId);
}

/** Ends every session of the operator, and returns a new one. */
export async function changePassword(
  database: Database,
  attempt: PasswordAttempt,
  { currentPassword, newPassword }: PasswordChange,
): Promise<SessionTokens> {
  const operatorId = await authenticateOperator(database, attempt, currentPassword);
  if (!operatorId)
    throw new InvalidInputError('This is not your current password', 'currentPassword');

  await saveOperator(database, { email: attempt.email, password: newPassword });
  return createSession(database, operatorId);
}
