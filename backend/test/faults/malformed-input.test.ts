import type { InjectOptions, RouteOptions } from 'fastify';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { signInNewOperator } from '../console-client';
import { buildFeedback } from '../feedback-helpers';
import { storeTown } from '../store-content';
import { storePlaces } from '../store-places';
import { createTestApp } from '../test-app';

const PATH_PARAMETER_PATTERN = /:(\w+)(?:\(.*?\))?|\*/g;

/** Valid values by field name, so that a request with one malformed field reaches its handler. */
const VALID_FIELDS = {
  ...buildFeedback(),
  from: '49.41,8.71',
  to: '49.42,8.71',
  id: 'place-1',
  zoom: 12,
  stepFree: false,
};

const MALFORMED_VALUES = Object.entries({
  'a NUL character': 'before\0after',
  'an unpaired surrogate': 'before\ud800after',
  'SQL and pattern syntax': `'";--%_\\(`,
  'a prototype property name': 'constructor',
  'an empty string': '',
  'a long string': 'x'.repeat(10_000),
  'an integer beyond 32 bits': 2 ** 31,
  'an integer beyond 64 bits': 1e20,
  'a negative fraction': -1.5,
  null: null,
  'an array': ['a', 'b'],
  'an object': { toString: 1 },
});

const MALFORMED_BODIES = [
  ['truncated JSON', 'application/json', '{"topic":'],
  ['JSON null', 'application/json', 'null'],
  ['a __proto__ key', 'application/json', '{"__proto__":{"id":1}}'],
  ['deep nesting', 'application/json', '['.repeat(10_000) + ']'.repeat(10_000)],
  ['an oversized body', 'application/json', JSON.stringify('x'.repeat(5_000_000))],
  ['invalid UTF-8', 'application/json', Buffer.from([0x22, 0xff, 0x22])],
  ['an unknown media type', 'application/xml', '<body/>'],
  ['multipart without a boundary', 'multipart/form-data', 'text'],
  [
    'truncated multipart',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntext',
  ],
] as const;

const { app, database, close } = await createTestApp();
const routes: RouteOptions[] = [];
app.addHook('onRoute', (route) => {
  const methods = [route.method]
    .flat()
    .filter((method) => method !== 'HEAD' && method !== 'OPTIONS');
  routes.push(...methods.map((method) => ({ ...route, method })));
});
await app.ready();
await storeTown(database);
await storePlaces(database, {});
afterAll(close);

let requestCount = 0;
let sessionHeaders = await signInNewOperator({ app, database });

// The test of the sign-out route ends the session.
beforeEach(async () => {
  const { statusCode } = await app.inject({ url: '/admin/api/session', headers: sessionHeaders });
  if (statusCode !== 200) sessionHeaders = await signInNewOperator({ app, database });
});

function listSchemaFields(schema: unknown) {
  if (!(schema instanceof z.ZodType)) return [];
  return Object.keys(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties ?? {},
  );
}

function listFields({ url, schema }: RouteOptions) {
  const pathFields = [...url.matchAll(PATH_PARAMETER_PATTERN)].map(([, name = '*']) => name);
  return [
    ...pathFields,
    ...listSchemaFields(schema?.querystring),
    ...listSchemaFields(schema?.body),
  ];
}

function encodeUrlValue(value: unknown) {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

/** Each request has its own client address, so that no rate limit hides a result. */
function sendRequest(
  route: RouteOptions,
  fields: Record<string, unknown>,
  options?: InjectOptions,
) {
  const getValue = (name: string) => ({ [name]: 1, ...VALID_FIELDS, ...fields })[name];
  const path = route.url.replace(PATH_PARAMETER_PATTERN, (_match, name = '*') =>
    encodeUrlValue(getValue(name)),
  );
  const query = listSchemaFields(route.schema?.querystring).map(
    (name) => `${name}=${encodeUrlValue(getValue(name))}`,
  );
  const bodyEntries = listSchemaFields(route.schema?.body).map((name) => [name, getValue(name)]);
  return app.inject({
    method: route.method as InjectOptions['method'],
    url: `${path}?${query.join('&')}`,
    payload: bodyEntries.length > 0 ? Object.fromEntries(bodyEntries) : undefined,
    remoteAddress: `2001:db8:${(++requestCount).toString(16)}::1`,
    ...options,
    headers: { ...sessionHeaders, ...options?.headers },
  });
}

describe.each(routes.filter((route) => listFields(route).length > 0))('$method $url', (route) => {
  it.each(listFields(route))('gives no server error for a malformed %s', async (field) => {
    for (const [description, value] of MALFORMED_VALUES) {
      const { statusCode } = await sendRequest(route, { [field]: value });

      expect.soft(statusCode, description).toBeLessThan(500);
    }
  });

  it.each(listFields(route))('refuses a NUL character in %s', async (field) => {
    const { statusCode } = await sendRequest(route, { [field]: 'before\0after' });

    expect(statusCode).toBe(400);
  });
});

it.each(routes.filter(({ method }) => method !== 'GET'))(
  '$method $url gives no server error for a malformed body',
  async (route) => {
    for (const [description, contentType, payload] of MALFORMED_BODIES) {
      const { statusCode } = await sendRequest(
        route,
        {},
        { payload, headers: { 'Content-Type': contentType } },
      );

      expect.soft(statusCode, description).toBeLessThan(500);
    }
  },
);
