import { onTestFinished } from 'vitest';
import type { Config } from '../src/core/config';
import { createTestApp } from './test-app';
import { createEmptyDatabase, createTestDatabase } from './test-database';

/** `createEmptyDatabase`, dropped when the current test finishes. */
export async function setUpEmptyDatabase() {
  const testDatabase = await createEmptyDatabase();
  onTestFinished(testDatabase.drop);
  return testDatabase;
}

/** `createTestDatabase`, dropped when the current test finishes. */
export async function setUpDatabase() {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  return testDatabase;
}

/** `createTestApp`, closed when the current test finishes. */
export async function setUpApp(overrides: Partial<Config> = {}) {
  const testApp = await createTestApp(overrides);
  onTestFinished(testApp.close);
  return testApp;
}
