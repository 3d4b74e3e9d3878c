import { credentialsSchema, passwordChangeSchema, type OperatorAccount } from '@lookabout/domain';
import { changePassword, signIn } from '../../../services/operator-accounts';
import { deleteSession } from '../../../services/operator-sessions';
import type { Router } from '../../router';
import { clearSessionCookies, getRequestSession, setSessionCookies } from './session-cookies';

/** Needs no CSRF token: a page of another origin cannot send a JSON body. */
export const signInRouter: Router = (app, { database, config }) => {
  app.post(
    '/admin/api/session',
    { schema: { body: credentialsSchema } },
    async ({ body, ip }, reply): Promise<OperatorAccount> => {
      setSessionCookies(reply, await signIn(database, body, ip), config);
      return { email: body.email };
    },
  );
};

export const accountRouter: Router = (app, { database, config }) => {
  app.get('/admin/api/session', (request): OperatorAccount => ({
    email: getRequestSession(request).email,
  }));

  app.delete('/admin/api/session', async (request, reply) => {
    await deleteSession(database, getRequestSession(request).token);
    clearSessionCookies(reply);
  });

  app.put(
    '/admin/api/password',
    { schema: { body: passwordChangeSchema } },
    async (request, reply) => {
      const attempt = { email: getRequestSession(request).email, clientAddress: request.ip };
      setSessionCookies(reply, await changePassword(database, attempt, request.body), config);
    },
  );
};
