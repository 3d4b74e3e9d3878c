import { buildPlace } from '@lookabout/domain/test';
import type { InjectOptions, LightMyRequestResponse, RouteOptions } from 'fastify';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { uploadBodySchema } from '../../src/schemas/admin-requests';
import { signInNewOperator } from '../console-client';
import { buildFeedback } from '../feedback-helpers';
import { storeTown } from '../store-content';
import { storePlaces } from '../store-places';
import { createTestApp } from '../test-app';

const PATH_PARAMETER_PATTERN = /:(\w+)(?:\(.*?\))?|\*/g;
/** A UUID, which the routes of feedback messages require of their `id`. */
const PLACE_ID = '5f0c1a52-7f3e-4c1b-9d54-0a6c2f1e8b37';

/** Valid values by field name, so that a request with one malformed field reaches its handler. */
const VALID_FIELDS = {
  ...buildFeedback(),
  ...buildPlace(),
  openingHours: [],
  specialHours: [],
  baseFieldsHash: 'outdated',
  baseFields: {},
  placeIds: [PLACE_ID],
  changes: {},
  photoIds: [],
  parentId: null,
  timeZone: 'Europe/Berlin',
  countryCode: 'DE',
  operatorPhone: null,
  operatorEmail: null,
  operatorWebsite: null,
  bounds: '8.70,49.40,8.72,49.42',
  format: 'csv',
  fileName: 'places.csv',
  '*': 'index.css',
  open: 'now',
  email: 'eve@town.example',
  newPassword: 'another long password',
  repeatedPassword: 'another long password',
  from: '49.41,8.71',
  to: '49.42,8.71',
  id: PLACE_ID,
  zoom: 12,
  stepFree: false,
};

const UPLOAD_OPTIONS = {
  payload: 'name,lat,lon\nOld Mill,49.41,8.71',
  headers: { 'Content-Type': 'application/octet-stream' },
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

const HANDLER_HEADER = 'x-reached-handler';

const { app, database, close } = await createTestApp();
app.addHook('preHandler', async (_request, reply) => void reply.header(HANDLER_HEADER, 'true'));
const routes: RouteOptions[] = [];
app.addHook('onRoute', (route) => {
  const methods = [route.method]
    .flat()
    .filter((method) => method !== 'HEAD' && method !== 'OPTIONS');
  routes.push(...methods.map((method) => ({ ...route, method })));
});
await app.ready();
await storeTown(database);
await storePlaces(database, { id: PLACE_ID });
afterAll(close);

let requestCount = 0;
let sessionHeaders = await signInNewOperator({ app, database });

// Other tests end the session and reach the limit of wrong passwords.
beforeEach(async () => {
  await database.$client.query('delete from password_attempts');
  const { statusCode } = await app.inject({ url: '/admin/api/session', headers: sessionHeaders });
  if (statusCode !== 200) sessionHeaders = await signInNewOperator({ app, database });
});

function listSchemaFields(schema: unknown) {
  if (!(schema instanceof z.ZodType)) return [];
  return Object.keys(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties ?? {},
  );
}

/** The body of a form edit has its input in the property `fields`. */
function listFormFields(schema: unknown) {
  return schema instanceof z.ZodObject ? listSchemaFields(schema.shape.fields) : [];
}

function listFields({ url, schema }: RouteOptions) {
  const pathFields = [...url.matchAll(PATH_PARAMETER_PATTERN)].map(([, name = '*']) => name);
  return [
    ...pathFields,
    ...listSchemaFields(schema?.querystring),
    ...listSchemaFields(schema?.body),
    ...listFormFields(schema?.body),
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
  const values: Record<string, unknown> = { ...VALID_FIELDS, ...fields };
  const getValue = (name: string) => (name in values ? values[name] : '1');
  const formEntries = listFormFields(route.schema?.body).map((name) => [name, getValue(name)]);
  if (!('fields' in values)) values.fields = Object.fromEntries(formEntries);

  const path = route.url.replace(PATH_PARAMETER_PATTERN, (_match, name = '*') =>
    encodeUrlValue(getValue(name)),
  );
  const query = listSchemaFields(route.schema?.querystring).map(
    (name) => `${name}=${encodeUrlValue(getValue(name))}`,
  );
  const bodyEntries = listSchemaFields(route.schema?.body).map((name) => [name, getValue(name)]);
  const bodyOptions = options ?? (route.schema?.body === uploadBodySchema ? UPLOAD_OPTIONS : {});
  return app.inject({
    method: route.method as InjectOptions['method'],
    url: `${path}?${query.join('&')}`,
    payload: bodyEntries.length > 0 ? Object.fromEntries(bodyEntries) : undefined,
    remoteAddress: `2001:db8:${(++requestCount).toString(16)}::1`,
    ...bodyOptions,
    headers: { ...sessionHeaders, ...bodyOptions.headers },
  });
}

/** A web page answers with HTML, and the error of an upload names the file. */
function isFieldError({ schema }: RouteOptions, { statusCode, headers }: LightMyRequestResponse) {
  const isJson = String(headers['content-type']).includes('json');
  return statusCode === 400 && isJson && schema?.body !== uploadBodySchema;
}

describe.each(routes.filter((route) => listFields(route).length > 0))('$method $url', (route) => {
  it('reaches its handler with valid fields', async () => {
    const response = await sendRequest(route, {});

    expect(response.headers, response.body).toHaveProperty(HANDLER_HEADER);
  });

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

  it.each(listFields(route))('names a field when it refuses a malformed %s', async (field) => {
    for (const [description, value] of MALFORMED_VALUES) {
      const response = await sendRequest(route, { [field]: value });
      if (!isFieldError(route, response)) continue;

      expect.soft(response.json(), description).toHaveProperty('field');
    }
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
