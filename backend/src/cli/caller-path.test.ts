import { resolve } from 'node:path';
import { expect, it, vi } from 'vitest';
import { resolveCallerPath } from './caller-path';

it('resolves a path against the directory in which npm was called', () => {
  vi.stubEnv('INIT_CWD', '/data');

  expect(resolveCallerPath('places.csv')).toBe(resolve('/data/places.csv'));
});
