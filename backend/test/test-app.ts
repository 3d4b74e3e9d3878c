import type { App } from '../src/api/router';
import { buildApp } from '../src/app';
import { parseConfig, type Config } from '../src/core/config';
import type { Database } from '../src/core/database';
import { createTestDatabase } from './test-database';

export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.invalid/lookabout',
  PORT: '0',
  PUBLIC_BASE_URL: 'http://guide.example',
  SMTP_URL: 'smtp://mail.invalid',
  SMTP_SENDER_ADDRESS: 'guide@town.example',
  FEEDBACK_RECIPIENT_ADDRESS: 'office@town.example',
  LOG_LEVEL: 'silent',
};

export interface TestApp {
  app: App;
  database: Database;
  config: Config;
  close: () => Promise<void>;
}

export function buildConfig(overrides: Partial<Config> = {}): Config {
  return { ...parseConfig(TEST_ENVIRONMENT), ...overrides };
}

/** Builds the app on a database of its own, for `app.inject`. It runs no jobs. */
export async function createTestApp(overrides: Partial<Config> = {}): Promise<TestApp> {
  const { url, database, drop } = await createTestDatabase();
  const config = buildConfig({ databaseUrl: url, ...overrides });
  const app = buildApp({ database, config });

  const close = async (): Promise<void> => {
    await app.close();
    await drop();
  };
  return { app, database, config, close };
}
