import { CSRF_HEADER_NAME } from '@lookabout/domain';
import type { InjectOptions } from 'fastify';
import { afterAll, expect, it } from 'vitest';
import { CREDENTIALS, signInNewOperator } from '../../../../test/console-client';
import { createTestApp } from '../../../../test/test-app';

const { app, database, close } = await createTestApp();
const routes: { method: InjectOptions['method']; url: string }[] = [];
app.addHook('onRoute', ({ method, url }) => {
  if (url.startsWith('/admin/api/'))
    routes.push({ method: method as InjectOptions['method'], url });
});
const sessionHeaders = await signInNewOperator({ app, database });
afterAll(close);

const writingRoutes = routes
  .filter(({ method }) => method !== 'GET' && method !== 'HEAD')
  .filter(({ method, url }) => `${method} ${url}` !== 'POST /admin/api/session');

it('enumerates the routes', () => {
  expect(writingRoutes).toContainEqual({ method: 'PUT', url: '/admin/api/places/:id' });
});

it.each(routes)('answers $method $url with 401 without a session', async (route) => {
  const response = await app.inject({ ...route, payload: { ...CREDENTIALS, password: 'wrong' } });

  expect(response.statusCode).toBe(401);
});

it.each(writingRoutes)('answers $method $url with 403 without the CSRF token', async (route) => {
  const response = await app.inject({ ...route, headers: { cookie: sessionHeaders.cookie } });

  expect(response.statusCode).toBe(403);
});

it('refuses a wrong CSRF token', async () => {
  const headers = { ...sessionHeaders, [CSRF_HEADER_NAME]: 'wrong' };

  const response = await app.inject({ method: 'DELETE', url: '/admin/api/session', headers });

  expect(response.statusCode).toBe(403);
});

it('forbids caching of its responses', async () => {
  const response = await app.inject({ url: '/admin/api/feedback', headers: sessionHeaders });

  expect(response.headers['cache-control']).toBe('no-store');
});

it('answers an unknown endpoint with 404', async () => {
  const response = await app.inject({ url: '/admin/api/unknown', headers: sessionHeaders });

  expect(response.statusCode).toBe(404);
});

it('is absent from /openapi.json', async () => {
  expect((await app.inject('/openapi.json')).body).not.toContain('/admin');
});
