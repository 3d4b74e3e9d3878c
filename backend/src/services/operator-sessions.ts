import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Database } from '../core/database';
import { AuthenticationError } from '../core/errors';
import { operators, operatorSessions } from '../models/operator';

const SESSION_DURATION_MS = 12 * 3_600_000;
const TOKEN_BYTE_SIZE = 32;

export interface SessionTokens {
  token: string;
  csrfToken: string;
}

export interface OperatorSession extends SessionTokens {
  email: string;
}

function generateToken(): string {
  return randomBytes(TOKEN_BYTE_SIZE).toString('base64url');
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function createSession(
  database: Database,
  operatorId: string,
): Promise<SessionTokens> {
  const token = generateToken();
  const csrfToken = generateToken();
  const expiresAt = new Date(Date.now() + SESSION_DURATION_MS);
  await database.delete(operatorSessions).where(lt(operatorSessions.expiresAt, new Date()));
  await database
    .insert(operatorSessions)
    .values({ tokenHash: hashToken(token), operatorId, csrfToken, expiresAt });
  return { token, csrfToken };
}

export async function getSession(database: Database, token: string): Promise<OperatorSession> {
  const sessions = await database
    .select({ email: operators.email, csrfToken: operatorSessions.csrfToken })
    .from(operatorSessions)
    .innerJoin(operators, eq(operators.id, operatorSessions.operatorId))
    .where(
      and(
        eq(operatorSessions.tokenHash, hashToken(token)),
        gt(operatorSessions.expiresAt, new Date()),
      ),
    );
  if (sessions.length === 0)
    throw new AuthenticationError('Your session has ended. Try again once you are signed in.');
  return { ...sessions[0], token };
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.delete(operatorSessions).where(eq(operatorSessions.tokenHash, hashToken(token)));
}
