import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { connectDatabase, type Database } from '../src/core/database';
import { migrateDatabase } from '../src/core/migrations';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export interface TestDatabase {
  url: string;
  database: Database;
  drop: () => Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runMaintenanceQuery(statement: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a database without tables on the server of `DATABASE_URL`. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const databaseName = `lookabout_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`create database ${databaseName}`);
  const url = getDatabaseUrl(databaseName);
  const database = connectDatabase(url);

  const drop = async (): Promise<void> => {
    await database.$client.end();
    await runMaintenanceQuery(`drop database ${databaseName} with (force)`);
  };
  return { url, database, drop };
}

/** Creates a migrated database of its own. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const testDatabase = await createEmptyDatabase();
  await migrateDatabase(testDatabase.database);
  return testDatabase;
}
