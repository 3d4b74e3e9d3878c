import { CSRF_COOKIE_NAME, CSRF_HEADER_NAME } from '@lookabout/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isServedOverHttps, type Config } from '../../../core/config';
import type { Database } from '../../../core/database';
import { ForbiddenError } from '../../../core/errors';
import {
  getSession,
  type OperatorSession,
  type SessionTokens,
} from '../../../services/operator-sessions';
import type { App } from '../../router';

const SESSION_COOKIE_NAME = 'lookabout_session';
const SESSION_DECORATOR_NAME = 'operatorSession';
const COOKIE_OPTIONS = { path: '/admin', sameSite: 'strict' } as const;
const SAFE_METHODS = ['GET', 'HEAD'];

export function setSessionCookies(
  reply: FastifyReply,
  { token, csrfToken }: SessionTokens,
  config: Config,
): void {
  const options = { ...COOKIE_OPTIONS, secure: isServedOverHttps(config) };
  reply
    .setCookie(SESSION_COOKIE_NAME, token, { ...options, httpOnly: true })
    .setCookie(CSRF_COOKIE_NAME, csrfToken, options);
}

export function clearSessionCookies(reply: FastifyReply): void {
  reply
    .clearCookie(SESSION_COOKIE_NAME, COOKIE_OPTIONS)
    .clearCookie(CSRF_COOKIE_NAME, COOKIE_OPTIONS);
}

/** Checks the session and its CSRF token for every route of `app`, before the body is read. */
export function requireSession(app: App, database: Database): void {
  app.decorateRequest(SESSION_DECORATOR_NAME, null);
  app.addHook('onRequest', async (request) => {
    const session = await getSession(database, request.cookies[SESSION_COOKIE_NAME] ?? '');
    const hasCsrfToken = request.headers[CSRF_HEADER_NAME] === session.csrfToken;
    if (!hasCsrfToken && !SAFE_METHODS.includes(request.method)) {
      throw new ForbiddenError(`The ${CSRF_HEADER_NAME} header does not match the session.`);
    }
    request.setDecorator(SESSION_DECORATOR_NAME, session);
  });
}

export function getRequestSession(request: FastifyRequest): OperatorSession {
  return request.getDecorator<OperatorSession>(SESSION_DECORATOR_NAME);
}
