import { describe, expect, it } from 'vitest';
import { assertReleaseSources } from './bundle-sources';

const RELEASE_SOURCES = [
  '/frontend/index.tsx',
  '/frontend/src/adapters/device/index.ts',
  '/domain/src/index.ts',
  '/node_modules/expo/src/devtools/index.ts',
];

describe('assertReleaseSources', () => {
  it('accepts the app, the domain and libraries', () => {
    expect(() => assertReleaseSources('ios', RELEASE_SOURCES)).not.toThrow();
  });

  it.each([
    '/dev/stand-ins/location.ts',
    '/frontend/test/fakes/clock.ts',
    '/domain/test/builders.ts',
    '/frontend/src/app/App.test.tsx',
  ])('rejects %s', (source) => {
    expect(() => assertReleaseSources('ios', [...RELEASE_SOURCES, source])).toThrow(
      `The ios bundle contains ${source}.`,
    );
  });

  it('rejects paths that do not start at the root of the repository', () => {
    expect(() => assertReleaseSources('ios', ['/index.tsx', '/../dev/paths.ts'])).toThrow(
      'The ios source map lacks /frontend/index.tsx.',
    );
  });
});
