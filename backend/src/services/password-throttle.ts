import { hash } from 'node:crypto';
import { MINUTE_MS } from '@lookabout/domain';
import { inArray, lt, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { TooManyAttemptsError } from '../core/errors';
import { passwordAttempts } from '../models/operator';

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CLIENT = 10;
/** Above the limit of a client, so that a single client cannot lock an operator out. */
const MAX_ATTEMPTS_PER_EMAIL = 30;

export interface PasswordAttempt {
  email: string;
  clientAddress: string;
}

async function countAttempt(database: Database, keyHash: string, maxCount: number): Promise<void> {
  const [{ attemptCount, expiresAt }] = await database
    .insert(passwordAttempts)
    .values({ keyHash, attemptCount: 1, expiresAt: new Date(Date.now() + WINDOW_MS) })
    .onConflictDoUpdate({
      target: passwordAttempts.keyHash,
      set: { attemptCount: sql`${passwordAttempts.attemptCount} + 1` },
    })
    .returning();
  if (attemptCount <= maxCount) return;

  const remainingMinutes = Math.ceil((expiresAt.getTime() - Date.now()) / MINUTE_MS);
  const retryTime = new Intl.RelativeTimeFormat('en').format(remainingMinutes, 'minute');
  throw new TooManyAttemptsError(`Too many wrong passwords. Try again ${retryTime}.`);
}

/**
 * Returns the result of `checkPassword`, or throws after too many failures. The attempt is counted
 * before the check and discounted after a success, so parallel requests cannot exceed a limit.
 */
export async function throttlePasswordCheck(
  database: Database,
  { email, clientAddress }: PasswordAttempt,
  checkPassword: () => Promise<boolean>,
): Promise<boolean> {
  const clientKeyHash = hash('sha256', `client ${clientAddress}`);
  const emailKeyHash = hash('sha256', `email ${email}`);
  await database.delete(passwordAttempts).where(lt(passwordAttempts.expiresAt, new Date()));
  await countAttempt(database, clientKeyHash, MAX_ATTEMPTS_PER_CLIENT);
  await countAttempt(database, emailKeyHash, MAX_ATTEMPTS_PER_EMAIL);
  if (!(await checkPassword())) return false;

  await database
    .update(passwordAttempts)
    .set({ attemptCount: sql`${passwordAttempts.attemptCount} - 1` })
    .where(inArray(passwordAttempts.keyHash, [clientKeyHash, emailKeyHash]));
  return true;
}
