import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const LONG_TIMEOUTS = { testTimeout: 300_000, hookTimeout: 600_000 };
const BROWSER_OPTIONS = {
  ...LONG_TIMEOUTS,
  globalSetup: 'dev/test/build-web-apps.ts',
  fileParallelism: false,
  // Gestures depend on timing, which a busy CI machine distorts. Vitest reports each retry.
  retry: process.env.CI ? 1 : 0,
  expect: { poll: { timeout: 60_000 } },
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/src/**/*.test.ts'], ...LONG_TIMEOUTS } },
      {
        test: {
          name: 'backend',
          include: ['backend/{src,test}/**/*.test.ts'],
          ...LONG_TIMEOUTS,
        },
      },
      {
        resolve: { alias: { '@': fileURLToPath(new URL('admin/src', import.meta.url)) } },
        test: { name: 'admin', include: ['admin/src/**/*.test.ts'], ...LONG_TIMEOUTS },
      },
      {
        test: {
          name: 'dev',
          include: ['dev/**/*.test.ts'],
          exclude: ['dev/test/**', '**/node_modules/**'],
          ...LONG_TIMEOUTS,
        },
      },
      { test: { name: 'browser', include: ['dev/test/browser/**/*.test.ts'], ...BROWSER_OPTIONS } },
      {
        resolve: { alias: { '@': fileURLToPath(new URL('frontend/src', import.meta.url)) } },
        test: { name: 'real-data', include: ['dev/test/real-data/*.test.ts'], ...LONG_TIMEOUTS },
      },
      {
        test: {
          name: 'real-data-browser',
          include: ['dev/test/real-data/browser/*.test.ts'],
          ...BROWSER_OPTIONS,
        },
      },
    ],
  },
});
