import { describe, expect, it } from 'vitest';
import { setUpApp } from '../test/scoped-fixtures';

it.each(['GET', 'HEAD'] as const)('answers %s /health with 204', async (method) => {
  const { app } = await setUpApp();

  expect((await app.inject({ method, url: '/health' })).statusCode).toBe(204);
});

it('describes the public endpoints in /openapi.json', async () => {
  const { app } = await setUpApp();

  const { paths } = (await app.inject('/openapi.json')).json();

  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/content', '/feedback', '/files/{name}', '/health', '/route']),
  );
});

describe('cross-origin access', () => {
  it('exposes the feed and its decoded length to any origin', async () => {
    const { app } = await setUpApp();

    const { headers } = await app.inject({
      url: '/content',
      headers: { Origin: 'http://other.example' },
    });

    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': expect.stringContaining('X-Uncompressed-Length'),
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('allows the Idempotency-Key header in a preflight', async () => {
    const { app } = await setUpApp();

    const { headers } = await app.inject({
      method: 'OPTIONS',
      url: '/feedback',
      headers: {
        Origin: 'http://other.example',
        'Access-Control-Request-Method': 'POST',
        'Access-Control-Request-Headers': 'idempotency-key',
      },
    });

    expect(headers['access-control-allow-headers']).toBe('idempotency-key');
  });

  it('does not extend to the console API', async () => {
    const { app } = await setUpApp();

    const { headers } = await app.inject({
      url: '/admin/api/places',
      headers: { Origin: 'http://other.example' },
    });

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('security headers', () => {
  it('enforce HTTPS for an https base URL', async () => {
    const { app } = await setUpApp({ publicBaseUrl: 'https://guide.example' });

    const { headers } = await app.inject('/health');

    expect(headers).toHaveProperty('strict-transport-security');
    expect(headers['content-security-policy']).toContain('upgrade-insecure-requests');
  });

  it('allow plain HTTP for an http base URL', async () => {
    const { app } = await setUpApp({ publicBaseUrl: 'http://guide.example' });

    const { headers } = await app.inject('/health');

    expect(headers).not.toHaveProperty('strict-transport-security');
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });
});

describe('the rate limit', () => {
  it.each([
    ['ignores X-Forwarded-For by default', false, 429],
    ['counts each forwarded address of a trusted proxy', ['loopback'], 200],
  ])('%s', async (_case, trustProxy, expectedStatus) => {
    const { app } = await setUpApp({ rateLimitPerMinute: 1, trustProxy });
    await app.inject({ url: '/content', headers: { 'X-Forwarded-For': '192.0.2.1' } });

    const response = await app.inject({
      url: '/content',
      headers: { 'X-Forwarded-For': '192.0.2.2' },
    });

    expect(response.statusCode).toBe(expectedStatus);
  });
});
