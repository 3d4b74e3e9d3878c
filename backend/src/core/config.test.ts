import { expect, it } from 'vitest';
import { TEST_ENVIRONMENT } from '../../test/test-app';
import { parseConfig, parseDatabaseUrl } from './config';

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig(TEST_ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', trustProxy: false });
});

it('treats an empty variable as not set', () => {
  expect(parseConfig({ ...TEST_ENVIRONMENT, PORT: '' }).port).toBe(4000);
});

it('names every missing variable', () => {
  expect(() =>
    parseConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: undefined, SMTP_URL: undefined }),
  ).toThrow('DATABASE_URL is not set.\nSMTP_URL is not set.');
});

it.each([
  ['DATABASE_URL', 'mysql://host/lookabout'],
  ['DATABASE_URL', 'postgres://user:pass#word@host/lookabout'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PUBLIC_BASE_URL', 'guide.example'],
  ['PUBLIC_BASE_URL', 'https://town.example/guide'],
  ['SMTP_URL', 'mail.example:25'],
  ['SMTP_SENDER_ADDRESS', 'guide'],
  ['TRUST_PROXY', 'yes'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...TEST_ENVIRONMENT, [name]: value })).toThrow(`${name} is invalid.`);
});

it('removes the trailing slash of PUBLIC_BASE_URL', () => {
  const config = parseConfig({ ...TEST_ENVIRONMENT, PUBLIC_BASE_URL: 'https://guide.example/' });

  expect(config.publicBaseUrl).toBe('https://guide.example');
});

it.each([
  ['true', true],
  ['false', false],
  ['loopback, 192.0.2.0/24', ['loopback', '192.0.2.0/24']],
])('parses TRUST_PROXY=%s', (value, expected) => {
  expect(parseConfig({ ...TEST_ENVIRONMENT, TRUST_PROXY: value }).trustProxy).toEqual(expected);
});

it('reads DATABASE_URL without any other variable', () => {
  expect(parseDatabaseUrl({ DATABASE_URL: 'postgres:///lookabout' })).toBe('postgres:///lookabout');
});
