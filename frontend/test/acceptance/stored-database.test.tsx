import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes/adapters';
import { launchApp } from '../render-app';

const DUMP_PATH = join(__dirname, '../../src/services/database/fixtures/version-1.sql');

it.each([
  ['List', /Town Museum/],
  ['Favourites', /Free on Sundays/],
  ['More', /content version 42/],
] as const)('opens a version 1 database offline, and %s shows %s', async (tab, expectedText) => {
  const adapters = createFakeAdapters({ connection: 'offline' });
  await adapters.sqlite.execAsync(readFileSync(DUMP_PATH, 'utf8'));

  await launchApp(adapters, { tab });

  expect(screen.getByText(expectedText)).toBeVisible();
});
