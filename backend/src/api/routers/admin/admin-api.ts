import cookie from '@fastify/cookie';
import type { Router } from '../../router';
import { accountRouter, signInRouter } from './account';
import { categoriesRouter } from './categories';
import { inboxRouter } from './inbox';
import { photosRouter } from './photos';
import { placeTableRouter } from './place-table';
import { placesRouter } from './places';
import { requireSession } from './session-cookies';
import { spreadsheetsRouter } from './spreadsheets';
import { townRouter } from './town';

const authenticatedApi: Router = async (app, context) => {
  requireSession(app, context.database);
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  await app.register(accountRouter, context);
  await app.register(categoriesRouter, context);
  await app.register(inboxRouter, context);
  await app.register(photosRouter, context);
  await app.register(placeTableRouter, context);
  await app.register(placesRouter, context);
  await app.register(spreadsheetsRouter, context);
  await app.register(townRouter, context);
  // Otherwise /admin/* would answer an unknown endpoint with the console's page.
  app.get('/admin/api/*', (_request, reply) => reply.callNotFound());
};

export const adminApi: Router = async (app, context) => {
  await app.register(cookie);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });

  await app.register(signInRouter, context);
  await app.register(authenticatedApi, context);
};
